import ColorField from "../ColorField";

/** The color of the session's "border" or "watermark" `group`. */
export default function SettingsColorField({ label, group, edit }) {
  const { session, liveSession, commitSettings } = edit;

  function previewColor(color) {
    "worklet";
    const current = liveSession.get();
    liveSession.set({ ...current, [group]: { ...current[group], color } });
  }

  return (
    <ColorField
      label={label}
      color={session[group].color}
      onPreview={previewColor}
      onChange={(color) => commitSettings(group, { color })}
    />
  );
}

import { getLockedRatio } from "../../utils/aspectRatio";
import { selectPadMode } from "../../utils/sessionEdits";
import AppText from "../AppText";
import Chip from "../Chip";
import ChipRow from "../ChipRow";
import ColorField from "../ColorField";

const MODE_LABELS = {
  none: "Fill",
  blur: "Fit with blur",
  solid: "Fit with colour",
};

export default function PaddingPanel({ edit }) {
  const { session, picture, liveSession, commitSession } = edit;
  const needsPreset =
    session.padMode !== "none" &&
    !getLockedRatio(session) &&
    session.extraSizes.length === 0;

  function previewColor(padColor) {
    "worklet";
    liveSession.set({ ...liveSession.get(), padColor });
  }

  return (
    <>
      <ChipRow label="Padding">
        {Object.entries(MODE_LABELS).map(([padMode, label]) => (
          <Chip
            key={padMode}
            label={label}
            isSelected={padMode === session.padMode}
            onPress={() =>
              commitSession(
                selectPadMode(session, padMode, picture.saliencyMap),
              )
            }
          />
        ))}
      </ChipRow>
      {needsPreset && (
        <AppText variant="caption" tone="textMuted">
          Choose a preset to see the padding.
        </AppText>
      )}
      {session.padMode === "solid" && (
        <ColorField
          label="Background colour"
          color={session.padColor}
          onPreview={previewColor}
          onChange={(padColor) => commitSession({ ...session, padColor })}
        />
      )}
    </>
  );
}

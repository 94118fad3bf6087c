import Chip from "./Chip";
import ChipRow from "./ChipRow";
import ColorField from "./ColorField";

const MODE_LABELS = {
  none: "Fill",
  blur: "Fit with blur",
  solid: "Fit with colour",
};

export default function PaddingControls({
  session,
  onSelectMode,
  onPreviewColor,
  onSelectColor,
}) {
  return (
    <>
      <ChipRow label="Padding">
        {Object.entries(MODE_LABELS).map(([padMode, label]) => (
          <Chip
            key={padMode}
            label={label}
            isSelected={padMode === session.padMode}
            onPress={() => onSelectMode(padMode)}
          />
        ))}
      </ChipRow>
      {session.padMode === "solid" && (
        <ColorField
          label="Background colour"
          color={session.padColor}
          onPreview={onPreviewColor}
          onChange={onSelectColor}
        />
      )}
    </>
  );
}

import { View } from "react-native";
import useProGate from "../hooks/useProGate";
import { formatSize } from "../utils/outputSize";
import {
  formatRatio,
  getPresetLabel,
  getPresetName,
  PRESET_GROUPS,
} from "../utils/presets";
import PresetCard from "./PresetCard";
import styles from "./PresetList.styles";
import Section from "./Section";

const BASIC_CARDS = {
  original: { detail: "As taken", aspectRatio: 4 / 3 },
  free: { detail: "Any shape", aspectRatio: 4 / 3, isDashed: true },
  custom: { detail: "Your ratio", aspectRatio: 2 },
};

/**
 * Every preset, grouped by platform: as a wrapping grid, or on one line for a horizontal scroller.
 * `role` is "radio" or "checkbox". `basicIds` chooses which of Original, Free and Custom come first.
 */
export default function PresetList({
  selectedIds,
  onSelect,
  role = "radio",
  basicIds = ["original"],
  isHorizontal = false,
  onGroupLayout,
}) {
  const getGateProps = useProGate();
  const cardsStyle = [styles.cards, !isHorizontal && styles.wrappedCards];
  const cardStyle = !isHorizontal && styles.gridCard;

  return (
    <View
      role={role === "radio" ? "radiogroup" : "group"}
      aria-label="Sizes"
      style={[styles.list, isHorizontal && styles.horizontalList]}
    >
      {basicIds.length > 0 && (
        <Section title="Any platform">
          <View style={cardsStyle}>
            {basicIds.map((id) => (
              <PresetCard
                key={id}
                role={role}
                label={getPresetName(id)}
                name={getPresetName(id)}
                isSelected={selectedIds.includes(id)}
                onPress={() => onSelect(id)}
                style={cardStyle}
                {...BASIC_CARDS[id]}
              />
            ))}
          </View>
        </Section>
      )}
      {PRESET_GROUPS.map(({ platform, presets }) => (
        <Section
          key={platform}
          title={platform}
          onLayout={(event) =>
            onGroupLayout?.(platform, event.nativeEvent.layout)
          }
        >
          <View style={cardsStyle}>
            {presets.map((preset) => {
              const isSelected = selectedIds.includes(preset.id);
              return (
                <PresetCard
                  key={preset.id}
                  role={role}
                  label={getPresetLabel(preset)}
                  name={`${preset.name} ${formatRatio(preset)}`}
                  detail={formatSize({
                    width: preset.targetWidth,
                    height: preset.targetHeight,
                  })}
                  aspectRatio={preset.ratioW / preset.ratioH}
                  isRound={preset.kind === "avatar"}
                  isSelected={isSelected}
                  style={cardStyle}
                  {...getGateProps(preset.pro && !isSelected, () =>
                    onSelect(preset.id),
                  )}
                />
              );
            })}
          </View>
        </Section>
      ))}
    </View>
  );
}

import { View } from "react-native";
import useIsLargeText from "../hooks/useIsLargeText";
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

export const BASIC_GROUP = "Basic";

const BASIC_CARDS = {
  original: { detail: "As taken", aspectRatio: 4 / 3 },
  free: { detail: "Any shape", aspectRatio: 4 / 3, isDashed: true },
  custom: { detail: "Your ratio", aspectRatio: 2 },
};

function describeBasicCard(id) {
  return {
    id,
    label: getPresetName(id),
    name: getPresetName(id),
    ...BASIC_CARDS[id],
  };
}

function describePresetCard(preset) {
  return {
    id: preset.id,
    requiresPro: preset.pro,
    label: getPresetLabel(preset),
    platform: preset.platform,
    name: `${preset.name} ${formatRatio(preset)}`,
    detail: formatSize({
      width: preset.targetWidth,
      height: preset.targetHeight,
    }),
    aspectRatio: preset.ratioW / preset.ratioH,
    isRound: preset.kind === "avatar",
  };
}

/**
 * Every preset, grouped by platform: as a grid under headings, or on one line for a horizontal scroller.
 * `role` is "radio" or "checkbox". `basicIds` chooses which of Original, Free and Custom come first.
 */
export default function PresetList({
  selectedIds,
  onSelect,
  role = "radio",
  basicIds = [],
  isHorizontal = false,
  onGroupLayout,
}) {
  const getGateProps = useProGate();
  const columnStyle = useIsLargeText() ? styles.halfWidth : styles.thirdWidth;

  function renderCard({ id, requiresPro = false, platform, ...card }) {
    const isSelected = selectedIds.includes(id);
    return (
      <PresetCard
        key={id}
        role={role}
        platform={isHorizontal ? platform : null}
        isSelected={isSelected}
        style={!isHorizontal && [styles.gridCard, columnStyle]}
        {...card}
        {...getGateProps(requiresPro && !isSelected, () => onSelect(id))}
      />
    );
  }

  function renderGroup(name, cards) {
    return isHorizontal ? (
      <View
        key={name}
        role="group"
        aria-label={name}
        style={styles.cards}
        onLayout={(event) => onGroupLayout(name, event.nativeEvent.layout)}
      >
        {cards.map(renderCard)}
      </View>
    ) : (
      <Section key={name} title={name}>
        <View style={[styles.cards, styles.wrappedCards]}>
          {cards.map(renderCard)}
        </View>
      </Section>
    );
  }

  return (
    <View
      role={role === "radio" ? "radiogroup" : "group"}
      aria-label="Sizes"
      style={[styles.list, isHorizontal && styles.horizontalList]}
    >
      {basicIds.length > 0 &&
        renderGroup(BASIC_GROUP, basicIds.map(describeBasicCard))}
      {PRESET_GROUPS.map(({ platform, presets }) =>
        renderGroup(platform, presets.map(describePresetCard)),
      )}
    </View>
  );
}

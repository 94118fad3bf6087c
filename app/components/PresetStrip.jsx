import { useRef, useState } from "react";
import { ScrollView } from "react-native";
import AppText from "./AppText";
import ChipRow from "./ChipRow";
import Choice from "./Choice";
import PresetList, { BASIC_GROUP } from "./PresetList";
import { findPreset, PRESET_GROUPS } from "../utils/presets";
import styles from "./PresetStrip.styles";

const GROUP_NAMES = [
  BASIC_GROUP,
  ...PRESET_GROUPS.map((group) => group.platform),
];
// A group counts as the current one from this far before its first card.
const GROUP_LEAD_DISTANCE = 120;

/** Every preset on one scrolling line, under an index of platforms that jumps along it. */
export default function PresetStrip({ presetId, basicIds, onSelect }) {
  const scrollerRef = useRef(null);
  const groupOffsets = useRef({});
  const [currentGroup, setCurrentGroup] = useState(
    findPreset(presetId)?.platform ?? BASIC_GROUP,
  );

  function scrollToGroup(name) {
    scrollerRef.current.scrollTo({
      x: groupOffsets.current[name],
      animated: false,
    });
  }

  function recordGroupOffset(name, { x }) {
    const isFirstLayout = !(name in groupOffsets.current);
    groupOffsets.current[name] = x;
    if (isFirstLayout && name === currentGroup) scrollToGroup(name);
  }

  function trackCurrentGroup(event) {
    const position =
      Math.max(0, event.nativeEvent.contentOffset.x) + GROUP_LEAD_DISTANCE;
    setCurrentGroup(
      GROUP_NAMES.findLast((name) => groupOffsets.current[name] <= position),
    );
  }

  return (
    <>
      <ChipRow
        role="group"
        label="Platforms"
        style={styles.fullBleed}
        contentStyle={styles.index}
      >
        {GROUP_NAMES.map((name) => (
          <Choice
            key={name}
            role="button"
            label={`Go to ${name}`}
            onPress={() => scrollToGroup(name)}
            style={styles.indexEntry}
          >
            <AppText
              variant="label"
              tone={name === currentGroup ? "accent" : "textMuted"}
            >
              {name}
            </AppText>
          </Choice>
        ))}
      </ChipRow>
      <ScrollView
        ref={scrollerRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={100}
        onScroll={trackCurrentGroup}
        style={styles.fullBleed}
        contentContainerStyle={styles.strip}
      >
        <PresetList
          isHorizontal
          basicIds={basicIds}
          selectedIds={[presetId]}
          onSelect={onSelect}
          onGroupLayout={recordGroupOffset}
        />
      </ScrollView>
    </>
  );
}

import { difference } from "es-toolkit";
import { useRef, useState } from "react";
import { View } from "react-native";
import Chip from "../../../components/Chip";
import ChipRow from "../../../components/ChipRow";
import PresetList from "../../../components/PresetList";
import Section from "../../../components/Section";
import { useAppStore } from "../../../context/AppContext";
import { findPreset } from "../../../utils/presets";
import {
  applySizeSet,
  listOutputSessions,
  listPresetIds,
  toggleExtraSize,
} from "../../../utils/sizeSets";
import styles from "./SizeSet.styles";
import SizeTile from "./SizeTile";

/** The sizes that one save writes, and the checklist that adds to them. `onListOpen` gets the offset to scroll to. */
export default function SizeSet({
  edit: { picture, session, commitSession },
  onAdjust,
  onListOpen,
}) {
  const [isListOpen, setIsListOpen] = useState(false);
  const sectionY = useRef(0);
  const lastPresetIds = useAppStore(
    "preferences",
    (state) => state.lastSizeSet,
  );
  const presetIds = listPresetIds(session);
  const canRepeat = difference(lastPresetIds, presetIds).some(findPreset);

  return (
    <Section
      title="Sizes"
      onLayout={(event) => {
        sectionY.current = event.nativeEvent.layout.y;
      }}
    >
      <ChipRow role="group" label="Sizes to save">
        {listOutputSessions(session).map((output) => (
          <SizeTile
            key={output.presetId}
            picture={picture}
            session={output}
            onPress={() => onAdjust(output)}
          />
        ))}
      </ChipRow>
      <View style={styles.actions}>
        <Chip
          role="button"
          icon={isListOpen ? "chevron-up-outline" : "add-outline"}
          label="More sizes"
          aria-expanded={isListOpen}
          isSelected={isListOpen}
          onPress={() => setIsListOpen(!isListOpen)}
        />
        {canRepeat && (
          <Chip
            role="button"
            icon="repeat-outline"
            label={`Last set · ${lastPresetIds.length} sizes`}
            onPress={() =>
              commitSession(
                applySizeSet(session, lastPresetIds, picture.saliencyMap),
              )
            }
          />
        )}
      </View>
      {isListOpen && (
        <View onLayout={() => onListOpen(sectionY.current)}>
          <PresetList
            role="checkbox"
            selectedIds={presetIds}
            onSelect={(presetId) =>
              commitSession(
                toggleExtraSize(session, presetId, picture.saliencyMap),
              )
            }
          />
        </View>
      )}
    </Section>
  );
}

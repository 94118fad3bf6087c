import { difference, xor } from "es-toolkit";
import AppText from "../../../components/AppText";
import Chip from "../../../components/Chip";
import PresetList from "../../../components/PresetList";
import { useAppStore } from "../../../context/AppContext";

export default function BatchSizesPanel() {
  const { settings, updateSettings } = useAppStore("batch");
  const lastPresetIds = useAppStore(
    "preferences",
    (state) => state.lastSizeSet,
  );
  const presetIds = [settings.presetId, ...settings.extraPresetIds];

  function selectSizes([presetId = "original", ...extraPresetIds]) {
    updateSettings({ presetId, extraPresetIds });
  }

  return (
    <>
      <AppText variant="caption" tone="textMuted">
        Every photo is also saved in each size you tick.
      </AppText>
      {difference(lastPresetIds, presetIds).length > 0 && (
        <Chip
          role="button"
          icon="repeat-outline"
          label={`Last set · ${lastPresetIds.length} sizes`}
          onPress={() => selectSizes(lastPresetIds)}
        />
      )}
      <PresetList
        role="checkbox"
        selectedIds={presetIds}
        onSelect={(presetId) => selectSizes(xor(presetIds, [presetId]))}
      />
    </>
  );
}

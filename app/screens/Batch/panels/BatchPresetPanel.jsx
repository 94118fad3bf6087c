import PaddingPanel from "../../../components/panels/PaddingPanel";
import PresetList from "../../../components/PresetList";
import { useAppStore } from "../../../context/AppContext";

export default function BatchPresetPanel({ edit }) {
  const { settings, updateSettings } = useAppStore("batch");
  return (
    <>
      <PaddingPanel edit={edit} />
      <PresetList
        selectedIds={[settings.presetId]}
        onSelect={(presetId) => updateSettings({ presetId })}
      />
    </>
  );
}

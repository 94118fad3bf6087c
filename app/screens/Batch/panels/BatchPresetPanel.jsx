import { View } from "react-native";
import PaddingPanel from "../../../components/panels/PaddingPanel";
import PresetList from "../../../components/PresetList";
import PresetStrip from "../../../components/PresetStrip";
import { useAppStore } from "../../../context/AppContext";
import useIsTablet from "../../../hooks/useIsTablet";

const BASIC_IDS = ["original"];

export default function BatchPresetPanel({ edit }) {
  const { settings, updateSettings } = useAppStore("batch");
  const isTablet = useIsTablet();
  const listProps = {
    basicIds: BASIC_IDS,
    onSelect: (presetId) => updateSettings({ presetId }),
  };

  return isTablet ? (
    <>
      <PaddingPanel edit={edit} />
      <PresetList selectedIds={[settings.presetId]} {...listProps} />
    </>
  ) : (
    <View>
      <PresetStrip presetId={settings.presetId} {...listProps} />
      <PaddingPanel edit={edit} />
    </View>
  );
}

import { useWindowDimensions, View } from "react-native";
import PaddingPanel from "../../../components/panels/PaddingPanel";
import PresetList from "../../../components/PresetList";
import PresetStrip from "../../../components/PresetStrip";
import { useAppStore } from "../../../context/AppContext";
import useIsTablet from "../../../hooks/useIsTablet";

const BASIC_IDS = ["original"];

export default function BatchPresetPanel({ edit }) {
  const { settings, updateSettings } = useAppStore("batch");
  const { width, height } = useWindowDimensions();
  const isTallSidebar = useIsTablet() && width > height;
  const listProps = {
    basicIds: BASIC_IDS,
    onSelect: (presetId) => updateSettings({ presetId }),
  };

  return isTallSidebar ? (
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

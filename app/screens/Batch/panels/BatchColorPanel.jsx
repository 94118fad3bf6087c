import ColorPanel from "../../../components/panels/ColorPanel";
import FeatureSwitch from "../../../components/panels/FeatureSwitch";
import { useAppStore } from "../../../context/AppContext";

export default function BatchColorPanel({ edit }) {
  const { settings, updateSettings } = useAppStore("batch");
  return (
    <>
      <FeatureSwitch
        edit={edit}
        label="Apply colour"
        value={settings.isColorEnabled}
        onValueChange={(isColorEnabled) => updateSettings({ isColorEnabled })}
      />
      <ColorPanel edit={edit} />
    </>
  );
}

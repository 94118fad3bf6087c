import RememberLocationSwitch from "../../components/RememberLocationSwitch";
import SettingsGroup from "./SettingsGroup";
import rowStyles from "./SettingsRow.styles";

export default function LocationSettings() {
  return (
    <SettingsGroup title="Keep location">
      <RememberLocationSwitch style={rowStyles.row} />
    </SettingsGroup>
  );
}

import SwitchRow from "../../components/SwitchRow";
import { useAppStore } from "../../context/AppContext";
import SettingsGroup from "./SettingsGroup";
import rowStyles from "./SettingsRow.styles";

export default function LocationSettings() {
  const keepLocation = useAppStore(
    "preferences",
    (state) => state.keepLocation,
  );
  const updatePreferences = useAppStore(
    "preferences",
    (state) => state.updatePreferences,
  );

  return (
    <SettingsGroup title="Keep location">
      <SwitchRow
        label="Remember for new photos"
        description={
          keepLocation
            ? "Full-size saves of new photos will say where they were taken."
            : "Location is removed unless you keep it for a photo."
        }
        value={keepLocation}
        onValueChange={(value) => updatePreferences({ keepLocation: value })}
        style={rowStyles.row}
      />
    </SettingsGroup>
  );
}

import { useAppStore } from "../context/AppContext";
import SwitchRow from "./SwitchRow";

export default function RememberLocationSwitch({ style }) {
  const { keepLocation, updatePreferences } = useAppStore("preferences");
  return (
    <SwitchRow
      label="Remember for new photos"
      description={
        keepLocation
          ? "Full-size saves of new photos will say where they were taken."
          : "Location is removed unless you keep it for a photo."
      }
      value={keepLocation}
      onValueChange={(value) => updatePreferences({ keepLocation: value })}
      style={style}
    />
  );
}

import { useServices } from "../context/AppContext";
import Touchable from "./Touchable";

const STATE_PROP_BY_ROLE = {
  radio: "aria-checked",
  checkbox: "aria-checked",
  switch: "aria-checked",
  tab: "aria-selected",
};

/** A selectable control: reports `isSelected` in the way that its role requires, and ticks when pressed. */
export default function Choice({
  role = "radio",
  label,
  isSelected = false,
  isLocked = false,
  onPress,
  ...props
}) {
  const { system } = useServices();
  const stateProp = STATE_PROP_BY_ROLE[role];

  function handlePress() {
    system.playHapticTick();
    onPress();
  }

  // Pressable handles Space only for role="button".
  function handleKeyDown(event) {
    if (event.nativeEvent.key !== " ") return;
    event.preventDefault();
    handlePress();
  }

  return (
    <Touchable
      role={role}
      label={isLocked ? `${label}, needs Pro` : label}
      onPress={handlePress}
      {...(stateProp && { [stateProp]: isSelected, onKeyDown: handleKeyDown })}
      {...props}
    />
  );
}

import { Pressable } from "react-native";
import styles from "./Touchable.styles";

/** The base of every custom control: a named touch target that dims while pressed. */
export default function Touchable({
  label,
  role = "button",
  disabled,
  style,
  ...props
}) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

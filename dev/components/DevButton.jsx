import { Pressable, Text } from "react-native";
import styles from "./devStyles";

export default function DevButton({ label, isHighlighted = false, ...props }) {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        styles.button,
        isHighlighted && styles.buttonHighlighted,
        pressed && styles.buttonPressed,
      ]}
      {...props}
    >
      <Text
        style={[
          styles.buttonLabel,
          isHighlighted && styles.buttonLabelHighlighted,
        ]}
      >
        {label}
      </Text>
    </Pressable>
  );
}

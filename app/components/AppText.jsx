import { Text } from "react-native";
import { colors, typography } from "../theme";

/** `variant` is a key of the theme's typography, and `tone` a key of its colors. */
export default function AppText({
  variant = "body",
  tone = "text",
  style,
  ...props
}) {
  return (
    <Text
      style={[typography[variant], { color: colors[tone] }, style]}
      {...props}
    />
  );
}

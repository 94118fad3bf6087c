import { StyleSheet } from "react-native";
import { radii, sizes, spacing, typography } from "../theme";

export default StyleSheet.create({
  button: { borderRadius: radii.pill },
  content: { minHeight: 50 },
  compactContent: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
  },
  label: typography.heading,
});

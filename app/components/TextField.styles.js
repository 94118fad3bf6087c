import { StyleSheet } from "react-native";
import { colors, fontFamilies, radii, sizes, spacing } from "../theme";

export default StyleSheet.create({
  field: { gap: spacing.xs },
  labelRow: { flexDirection: "row", justifyContent: "space-between" },
  input: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.outline,
    outlineWidth: 0,
    outlineStyle: "solid",
    backgroundColor: colors.surfaceRaised,
    color: colors.text,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
  },
  focusedInput: { borderColor: colors.accent },
});

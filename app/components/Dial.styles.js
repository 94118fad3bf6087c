import { StyleSheet } from "react-native";
import { colors, radii, sizes, spacing, typography } from "../theme";

export default StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
  },
  labels: { pointerEvents: "none" },
  readout: { ...typography.value, padding: 0, color: colors.text },
  changedReadout: { color: colors.accent },
  touchArea: { ...StyleSheet.absoluteFill, borderRadius: radii.sm },
});

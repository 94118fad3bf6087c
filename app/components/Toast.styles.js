import { StyleSheet } from "react-native";
import { colors, radii, sizes, spacing } from "../theme";

// Below the header, where it covers no control.
const TOP_OFFSET = 58;

export default StyleSheet.create({
  layer: {
    ...StyleSheet.absoluteFill,
    alignItems: "center",
    paddingTop: TOP_OFFSET,
    paddingHorizontal: spacing.sm,
    pointerEvents: "box-none",
  },
  toast: {
    maxWidth: "100%",
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    paddingHorizontal: spacing.xs,
    borderRadius: radii.lg,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceRaised,
  },
  message: { flexGrow: 1, flexShrink: 1, padding: spacing.md },
  actions: { flexDirection: "row" },
  actionContent: { minHeight: sizes.touchTarget },
});

import { StyleSheet } from "react-native";
import { colors, radii, spacing } from "../../../theme";

export default StyleSheet.create({
  summary: { gap: 2 },
  headline: {
    minHeight: 20,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
  },
  badge: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.sm,
    backgroundColor: colors.accentSurface,
    overflow: "hidden",
  },
});

import { StyleSheet } from "react-native";
import { colors, radii, spacing } from "../../theme";

export const TILE_PADDING = 6;

export default StyleSheet.create({
  tile: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.sm,
    backgroundColor: colors.surfaceRaised,
  },
  name: { paddingHorizontal: spacing.sm, textAlign: "center" },
  badge: {
    position: "absolute",
    top: 3,
    left: 3,
    flexDirection: "row",
    alignItems: "center",
    gap: 3,
    paddingVertical: 3,
    paddingLeft: 6,
    paddingRight: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.background,
  },
});

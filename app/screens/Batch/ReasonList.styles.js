import { StyleSheet } from "react-native";
import { colors, radii, spacing } from "../../theme";

export const THUMBNAIL_SIDE = 44;

export default StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.surfaceRaised,
  },
  thumbnail: {
    width: THUMBNAIL_SIDE,
    height: THUMBNAIL_SIDE,
    alignItems: "center",
    justifyContent: "center",
  },
});

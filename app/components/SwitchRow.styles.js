import { StyleSheet } from "react-native";
import { colors, radii, spacing } from "../theme";

export default StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  track: {
    width: 44,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
  activeTrack: { alignItems: "flex-end", backgroundColor: colors.accent },
  thumb: {
    width: 20,
    height: 20,
    borderRadius: radii.pill,
    backgroundColor: colors.textMuted,
  },
  activeThumb: { backgroundColor: colors.onAccent },
});

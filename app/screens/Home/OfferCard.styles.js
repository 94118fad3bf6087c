import { StyleSheet } from "react-native";
import { colors, radii, spacing } from "../../theme";

export default StyleSheet.create({
  card: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.md,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  summary: {
    flexGrow: 20,
    flexBasis: 240,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
  },
  thumbnail: { width: 56, height: 56, justifyContent: "center" },
  icon: { alignSelf: "center" },
  actions: { flexGrow: 1, flexDirection: "row", gap: spacing.sm },
  action: { flexGrow: 1 },
  resumeAction: { backgroundColor: colors.accentSurface },
});

import { StyleSheet } from "react-native";
import { colors, radii, spacing } from "../theme";

export default StyleSheet.create({
  card: {
    minWidth: 88,
    alignItems: "center",
    justifyContent: "center",
    padding: spacing.sm,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.surfaceRaised,
    backgroundColor: colors.surfaceRaised,
  },
  selectedCard: {
    borderColor: colors.accent,
    backgroundColor: colors.accentSurface,
  },
  glyph: { marginBottom: spacing.xs },
  name: { fontSize: 12, textAlign: "center" },
  detail: { fontVariant: ["tabular-nums"], textAlign: "center" },
  badge: { position: "absolute", top: 5, right: 6 },
});

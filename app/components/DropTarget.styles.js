import { StyleSheet } from "react-native";
import { colors, radii, spacing } from "../theme";

export default StyleSheet.create({
  overlay: {
    ...StyleSheet.absoluteFill,
    backgroundColor: colors.scrim,
    pointerEvents: "none",
  },
  outline: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    margin: spacing.sm,
    borderRadius: radii.lg,
    borderWidth: 2,
    borderStyle: "dashed",
    borderColor: colors.accent,
  },
  card: {
    maxWidth: 270,
    alignItems: "center",
    gap: spacing.sm,
    padding: spacing.xl,
    borderRadius: radii.lg,
    backgroundColor: colors.surfaceRaised,
  },
  hint: { textAlign: "center" },
});

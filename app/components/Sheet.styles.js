import { StyleSheet } from "react-native";
import { colors, radii, sizes, spacing } from "../theme";

export default StyleSheet.create({
  layer: {
    ...StyleSheet.absoluteFill,
    alignItems: "center",
    justifyContent: "flex-end",
  },
  centeredLayer: { justifyContent: "center" },
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  sheet: {
    width: "100%",
    maxWidth: sizes.contentMaxWidth,
    maxHeight: 820,
    flexShrink: 1,
    marginTop: spacing.xl,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
    backgroundColor: colors.surface,
    overflow: "hidden",
  },
  centeredSheet: {
    marginTop: spacing.sm,
    marginBottom: spacing.sm,
    borderRadius: radii.lg,
  },
  fullHeight: { flexGrow: 1 },
  header: {
    flexDirection: "row",
    alignItems: "center",
    padding: spacing.sm,
    paddingLeft: spacing.lg,
  },
  title: { flex: 1 },
  content: {
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.outline,
  },
});

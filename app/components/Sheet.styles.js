import { StyleSheet } from "react-native";
import { colors, radii, sizes, spacing } from "../theme";

export default StyleSheet.create({
  bottomWrapper: {
    justifyContent: "flex-end",
    marginBottom: 0,
    paddingTop: spacing.xl,
  },
  centeredWrapper: { alignItems: "center", paddingVertical: spacing.sm },
  container: {
    width: "100%",
    maxWidth: sizes.contentMaxWidth,
    maxHeight: 820,
    flexShrink: 1,
  },
  fullHeight: { flex: 1 },
  sheet: {
    flexGrow: 1,
    flexShrink: 1,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
    backgroundColor: colors.surface,
    overflow: "hidden",
  },
  centeredSheet: { borderRadius: radii.lg },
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

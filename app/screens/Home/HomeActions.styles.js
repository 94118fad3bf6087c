import { StyleSheet } from "react-native";
import { sizes, spacing } from "../../theme";

export default StyleSheet.create({
  bar: {
    width: "100%",
    maxWidth: sizes.contentMaxWidth,
    alignSelf: "center",
    flexDirection: "row",
    flexWrap: "wrap",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  primaryAction: { flexGrow: 4 },
  secondaryAction: { flexGrow: 1 },
  sidebar: {
    width: 264,
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xl,
  },
  spaciousSidebar: {
    width: 400,
    gap: spacing.md,
    paddingHorizontal: 48,
    paddingBottom: 64,
  },
  introduction: { gap: spacing.md, marginBottom: spacing.lg },
  largeHeadline: { fontSize: 40, lineHeight: 44, letterSpacing: -1.4 },
});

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
    width: 356,
    gap: spacing.md,
    paddingRight: 40,
    paddingBottom: 80,
  },
  introduction: { gap: spacing.md, marginBottom: spacing.lg },
  largeHeadline: { fontSize: 40, lineHeight: 44, letterSpacing: -1.4 },
});

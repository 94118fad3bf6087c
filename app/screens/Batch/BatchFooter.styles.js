import { StyleSheet } from "react-native";
import { sizes, spacing } from "../../theme";

export default StyleSheet.create({
  footer: {
    width: "100%",
    maxWidth: sizes.contentMaxWidth,
    alignSelf: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingTop: 10,
    paddingBottom: spacing.md,
  },
  shrinkingFooter: { flexShrink: 1 },
  details: { flexGrow: 0 },
  detailsContent: { gap: spacing.xs },
  tiers: { flexDirection: "row", flexWrap: "wrap", columnGap: 6 },
  actionRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.md,
  },
  formats: { flexDirection: "row", gap: 6 },
  growingItem: { flexGrow: 1 },
});

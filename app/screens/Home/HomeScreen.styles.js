import { StyleSheet } from "react-native";
import { colors, spacing } from "../../theme";

export default StyleSheet.create({
  tabletScreen: { paddingTop: spacing.md, paddingHorizontal: spacing.lg },
  body: { flex: 1 },
  landscapeBody: { flexDirection: "row-reverse" },
  scroller: { flex: 1 },
  dividedScroller: {
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.outline,
  },
  content: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
});

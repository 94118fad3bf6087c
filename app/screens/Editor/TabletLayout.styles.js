import { StyleSheet } from "react-native";
import { colors, spacing } from "../../theme";

export default StyleSheet.create({
  stage: { flex: 56, flexDirection: "row" },
  sidebar: {
    width: "33.4%",
    // Room for Preview's six tabs.
    minWidth: 310,
    maxWidth: 420,
    borderLeftWidth: StyleSheet.hairlineWidth,
    borderColor: colors.outline,
  },
  columns: {
    flex: 44,
    flexDirection: "row",
    gap: StyleSheet.hairlineWidth,
    paddingTop: StyleSheet.hairlineWidth,
    backgroundColor: colors.outline,
  },
  column: { flex: 1, backgroundColor: colors.background },
  columnContent: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
});

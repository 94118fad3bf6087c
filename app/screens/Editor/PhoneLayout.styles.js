import { StyleSheet } from "react-native";
import { colors, spacing } from "../../theme";

const topDivider = {
  borderTopWidth: StyleSheet.hairlineWidth,
  borderColor: colors.outline,
};
const leftDivider = {
  borderLeftWidth: StyleSheet.hairlineWidth,
  borderColor: colors.outline,
};

export default StyleSheet.create({
  column: { flex: 1 },
  row: { flex: 1, flexDirection: "row" },
  bottomPanel: { ...topDivider, flexGrow: 0, flexShrink: 0, maxHeight: "44%" },
  sidePanel: {
    ...leftDivider,
    flexGrow: 0,
    flexShrink: 0,
    width: "44%",
    maxWidth: 360,
  },
  panelContent: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  bottomToolbar: {
    ...topDivider,
    flexDirection: "row",
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
  sideToolbar: { ...leftDivider, paddingHorizontal: spacing.sm },
});

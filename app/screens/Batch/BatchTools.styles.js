import { StyleSheet } from "react-native";
import { colors, spacing } from "../../theme";

const bottomDivider = {
  borderBottomWidth: StyleSheet.hairlineWidth,
  borderColor: colors.outline,
};

export default StyleSheet.create({
  openTools: { flexShrink: 1 },
  sidebar: {
    flexGrow: 1,
    flexDirection: "column-reverse",
    justifyContent: "flex-end",
  },
  bottomPanel: { ...bottomDivider, flexGrow: 0, maxHeight: 380 },
  sidePanel: bottomDivider,
  panelContent: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  toolbar: {
    ...bottomDivider,
    flexDirection: "row",
    paddingHorizontal: spacing.xs,
    paddingVertical: 6,
  },
});

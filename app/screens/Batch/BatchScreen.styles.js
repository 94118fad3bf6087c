import { StyleSheet } from "react-native";
import { colors } from "../../theme";

export default StyleSheet.create({
  column: { flex: 1 },
  row: { flex: 1, flexDirection: "row" },
  bottomControls: {
    maxHeight: "68%",
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.outline,
  },
  sideControls: {
    width: "45%",
    maxWidth: 400,
    justifyContent: "flex-end",
    borderLeftWidth: StyleSheet.hairlineWidth,
    borderColor: colors.outline,
  },
});

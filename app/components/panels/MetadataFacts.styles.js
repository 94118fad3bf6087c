import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export default StyleSheet.create({
  table: { gap: spacing.xs, paddingBottom: spacing.xs },
  row: { flexDirection: "row", gap: spacing.sm },
  name: { minWidth: 64 },
  value: { flex: 1 },
});

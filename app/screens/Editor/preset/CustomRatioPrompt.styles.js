import { StyleSheet } from "react-native";
import { spacing } from "../../../theme";

export default StyleSheet.create({
  fields: { flexDirection: "row", gap: spacing.md },
  field: { flex: 1 },
});

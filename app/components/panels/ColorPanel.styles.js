import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export default StyleSheet.create({
  footer: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  hint: { flex: 1 },
});

import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export default StyleSheet.create({
  panel: { gap: spacing.sm },
  choiceRow: { flexDirection: "row", gap: 6 },
});

import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export default StyleSheet.create({
  section: { gap: spacing.sm, paddingBottom: spacing.xl },
  block: { flexDirection: "row", gap: spacing.sm },
  text: { flex: 1 },
});

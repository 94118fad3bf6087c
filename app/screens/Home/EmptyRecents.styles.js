import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export default StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
  },
  illustration: { width: "100%", marginBottom: spacing.md },
  text: { maxWidth: 330, textAlign: "center" },
});

import { StyleSheet } from "react-native";
import { spacing } from "../theme";

export default StyleSheet.create({
  controls: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  doneButton: { flexGrow: 1 },
});

import { StyleSheet } from "react-native";
import { sizes, spacing } from "../../theme";

export default StyleSheet.create({
  content: {
    alignSelf: "center",
    width: "100%",
    maxWidth: sizes.contentMaxWidth,
    gap: spacing.xl,
    padding: spacing.lg,
  },
  version: { textAlign: "center" },
});

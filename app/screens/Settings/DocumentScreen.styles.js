import { StyleSheet } from "react-native";
import { sizes, spacing } from "../../theme";

export default StyleSheet.create({
  content: {
    alignSelf: "center",
    width: "100%",
    maxWidth: sizes.contentMaxWidth,
    padding: spacing.lg,
  },
});

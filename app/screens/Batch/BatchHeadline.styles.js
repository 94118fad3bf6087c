import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export default StyleSheet.create({
  headline: { maxWidth: "60%", paddingRight: spacing.sm },
});

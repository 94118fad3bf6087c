import { StyleSheet } from "react-native";
import { spacing } from "../theme";

export default StyleSheet.create({
  section: { gap: spacing.sm },
  title: { letterSpacing: 0.9, textTransform: "uppercase" },
});

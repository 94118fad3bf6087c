import { StyleSheet } from "react-native";
import { sizes, spacing } from "../../theme";

export default StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingTop: 6,
    paddingBottom: 2,
    paddingLeft: spacing.xs,
    paddingRight: spacing.md,
  },
  closeButton: { marginRight: "auto" },
  saveContent: { minHeight: sizes.touchTarget },
});

import { StyleSheet } from "react-native";
import { sizes, spacing } from "../../theme";

export default StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignSelf: "center",
    width: "100%",
    maxWidth: sizes.contentMaxWidth,
    padding: spacing.xs,
  },
  barTab: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 3,
    paddingVertical: spacing.xs,
  },
  rail: { justifyContent: "center", paddingLeft: spacing.lg },
  railTab: { flexDirection: "row", alignItems: "center", gap: spacing.md },
});

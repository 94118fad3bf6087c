import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export default StyleSheet.create({
  area: { flex: 1 },
  bar: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  summary: { flex: 1 },
  toggle: { alignItems: "center", justifyContent: "center" },
});

import { StyleSheet } from "react-native";
import { colors, spacing } from "../theme";

export default StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    padding: spacing.xs,
    paddingRight: spacing.sm,
  },
  title: { flex: 1 },
});

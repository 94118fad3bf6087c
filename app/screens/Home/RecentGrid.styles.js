import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export const COLUMN_GAP = spacing.md;

export default StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    marginBottom: spacing.xs,
  },
  title: { flex: 1 },
  clearButton: { justifyContent: "center", paddingLeft: spacing.lg },
  grid: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: COLUMN_GAP,
    rowGap: spacing.lg,
  },
});

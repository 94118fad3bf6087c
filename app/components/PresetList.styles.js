import { StyleSheet } from "react-native";
import { spacing } from "../theme";

export default StyleSheet.create({
  list: { gap: spacing.lg },
  horizontalList: { flexDirection: "row" },
  cards: { flexDirection: "row", gap: 6 },
  wrappedCards: { flexWrap: "wrap" },
  gridCard: {
    flexBasis: "30%",
    flexGrow: 1,
    minWidth: 0,
    maxWidth: "32.4%",
    paddingHorizontal: 2,
  },
});

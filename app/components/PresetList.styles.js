import { StyleSheet } from "react-native";
import { spacing } from "../theme";

export default StyleSheet.create({
  list: { gap: spacing.lg },
  horizontalList: { flexDirection: "row" },
  cards: { flexDirection: "row", gap: 6 },
  wrappedCards: { flexWrap: "wrap" },
  gridCard: { flexGrow: 1, minWidth: 0, paddingHorizontal: 2 },
  thirdWidth: { flexBasis: "30%", maxWidth: "32.4%" },
  halfWidth: { flexBasis: "45%", maxWidth: "49.2%" },
});

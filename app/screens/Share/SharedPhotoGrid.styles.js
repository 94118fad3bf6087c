import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export const TILE_GAP = spacing.sm;

export default StyleSheet.create({
  scroller: { flex: 1 },
  grid: {
    flexGrow: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "center",
    justifyContent: "center",
    gap: TILE_GAP,
  },
});

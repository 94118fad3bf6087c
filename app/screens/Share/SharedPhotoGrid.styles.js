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
    gap: TILE_GAP,
  },
  singlePhoto: { flexGrow: 1, alignItems: "center", justifyContent: "center" },
});

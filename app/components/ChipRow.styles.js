import { StyleSheet } from "react-native";

export default StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  content: { flexGrow: 1 },
  row: { flexGrow: 1, flexDirection: "row", alignItems: "center", gap: 6 },
});

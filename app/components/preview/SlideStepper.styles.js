import { StyleSheet } from "react-native";

export default StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  position: { flexShrink: 1, textAlign: "center" },
});

import { StyleSheet } from "react-native";

export default StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap", columnGap: 6 },
});

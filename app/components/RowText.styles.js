import { StyleSheet } from "react-native";

export default StyleSheet.create({
  column: { flex: 1, gap: 2 },
});

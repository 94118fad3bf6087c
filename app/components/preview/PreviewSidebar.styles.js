import { StyleSheet } from "react-native";

export default StyleSheet.create({
  sidebar: { flex: 1 },
});

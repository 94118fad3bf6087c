import { StyleSheet } from "react-native";

export default StyleSheet.create({
  workspace: { flex: 1 },
  progressSlot: { height: 3 },
});

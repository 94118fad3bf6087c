import { StyleSheet } from "react-native";

export default StyleSheet.create({
  overlay: { position: "absolute", overflow: "hidden", pointerEvents: "none" },
});

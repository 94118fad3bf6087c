import { StyleSheet } from "react-native";

export default StyleSheet.create({
  overlay: { overflow: "hidden", pointerEvents: "none" },
});

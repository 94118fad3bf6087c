import { StyleSheet } from "react-native";

export default StyleSheet.create({
  stage: { ...StyleSheet.absoluteFill },
  frame: { position: "absolute", flexDirection: "row", pointerEvents: "none" },
});

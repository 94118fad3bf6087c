import { StyleSheet } from "react-native";
import { radii } from "../theme";

export default StyleSheet.create({
  button: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
});

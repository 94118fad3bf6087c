import { StyleSheet } from "react-native";
import { radii } from "../../../theme";

export default StyleSheet.create({
  bar: { height: 3, borderRadius: radii.pill },
});

import { StyleSheet } from "react-native";
import { radii } from "../../theme";

export default StyleSheet.create({
  card: { gap: 1, overflow: "hidden", borderRadius: radii.md },
});

import { StyleSheet } from "react-native";
import { colors } from "../../theme";

export default StyleSheet.create({
  canvas: { flex: 1, overflow: "hidden", backgroundColor: colors.background },
});

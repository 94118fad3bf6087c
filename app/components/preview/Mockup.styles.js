import { StyleSheet } from "react-native";
import { colors, radii } from "../../theme";

export default StyleSheet.create({
  screen: { overflow: "hidden", backgroundColor: colors.surface },
  overlay: { position: "absolute", pointerEvents: "none" },
  bezel: { borderWidth: 1, borderColor: colors.outline },
  avatar: {
    position: "absolute",
    overflow: "hidden",
    borderRadius: radii.pill,
  },
});

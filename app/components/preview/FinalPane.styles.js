import { StyleSheet } from "react-native";
import { colors } from "../../theme";

export default StyleSheet.create({
  slideDivider: {
    position: "absolute",
    height: "100%",
    width: 1,
    backgroundColor: colors.background,
  },
  // Without it, a black border would vanish into the screen's background.
  outline: {
    position: "absolute",
    inset: -1,
    borderWidth: 1,
    borderColor: colors.outline,
    pointerEvents: "none",
  },
});

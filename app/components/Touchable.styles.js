import { StyleSheet } from "react-native";
import { sizes } from "../theme";

export default StyleSheet.create({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.35 },
});

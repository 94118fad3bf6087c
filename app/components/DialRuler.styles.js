import { StyleSheet } from "react-native";
import { colors, radii } from "../theme";

export default StyleSheet.create({
  window: {
    flex: 1,
    height: 36,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.sm,
    backgroundColor: colors.surface,
    overflow: "hidden",
  },
  strip: { position: "absolute", top: 0, left: "50%" },
  needle: {
    width: 2,
    height: 26,
    borderRadius: 1,
    backgroundColor: colors.accent,
  },
});

import { StyleSheet } from "react-native";
import { colors } from "../../theme";

export default StyleSheet.create({
  media: {
    position: "absolute",
    alignItems: "center",
    justifyContent: "center",
    flexDirection: "row",
    overflow: "hidden",
    backgroundColor: colors.background,
  },
});

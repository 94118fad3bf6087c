import { StyleSheet } from "react-native";
import { colors, radii, spacing } from "../../../theme";

export default StyleSheet.create({
  tile: {
    alignItems: "center",
    padding: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.surfaceRaised,
  },
  name: { marginTop: 6 },
});

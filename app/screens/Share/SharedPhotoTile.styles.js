import { StyleSheet } from "react-native";
import { colors, radii } from "../../theme";

const centered = { alignItems: "center", justifyContent: "center" };

export default StyleSheet.create({
  tile: {
    ...centered,
    overflow: "hidden",
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  removeButton: { ...centered, position: "absolute", top: 0, right: 0 },
  removeBadge: {
    ...centered,
    width: 26,
    height: 26,
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
  },
});

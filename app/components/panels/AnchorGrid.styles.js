import { StyleSheet } from "react-native";
import { colors, radii } from "../../theme";

export default StyleSheet.create({
  grid: {
    flexDirection: "row",
    flexWrap: "wrap",
    borderRadius: radii.md,
    backgroundColor: colors.surfaceRaised,
  },
  cell: { width: "33.3%", alignItems: "center", justifyContent: "center" },
  marker: {
    width: 6,
    height: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.textMuted,
  },
  selectedMarker: { width: 30, backgroundColor: colors.accent },
});

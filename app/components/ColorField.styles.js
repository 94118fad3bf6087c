import { StyleSheet } from "react-native";
import { colors, radii } from "../theme";

export default StyleSheet.create({
  row: { flexDirection: "row" },
  swatches: { flexShrink: 1 },
  swatchRow: { gap: 0 },
  target: { justifyContent: "center" },
  ring: {
    width: 36,
    height: 36,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: "transparent",
  },
  selectedRing: { borderColor: colors.accent },
  swatch: {
    width: 28,
    height: 28,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: "rgba(255, 255, 255, 0.28)",
  },
});

import { StyleSheet } from "react-native";
import { radii, spacing } from "../theme";

export default StyleSheet.create({
  picker: { gap: spacing.md, paddingVertical: spacing.sm },
  shadePanel: { height: 110, borderRadius: radii.md },
  hueSlider: { borderRadius: radii.pill },
});

import { View } from "react-native";
import Choice from "../Choice";
import styles from "./AnchorGrid.styles";

const ANCHOR_LABELS = [
  "Top left",
  "Top centre",
  "Top right",
  "Middle left",
  "Centre",
  "Middle right",
  "Bottom left",
  "Bottom centre",
  "Bottom right",
];

export default function AnchorGrid({ anchor, onSelect }) {
  return (
    <View role="radiogroup" aria-label="Position" style={styles.grid}>
      {ANCHOR_LABELS.map((label, index) => (
        <Choice
          key={label}
          label={label}
          isSelected={index === anchor}
          onPress={() => onSelect(index)}
          style={styles.cell}
        >
          <View
            style={[styles.marker, index === anchor && styles.selectedMarker]}
          />
        </Choice>
      ))}
    </View>
  );
}

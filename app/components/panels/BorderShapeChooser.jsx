import { View } from "react-native";
import { Rect } from "react-native-svg";
import { colors } from "../../theme";
import GlyphChoice from "../GlyphChoice";
import styles from "./Panel.styles";

const SHAPES = [
  { label: "Thin", thicknessPct: 2, radiusPct: 0, glyphInset: 1.5 },
  { label: "Mat", thicknessPct: 8, radiusPct: 0, glyphInset: 4.5 },
  { label: "Soft", thicknessPct: 4, radiusPct: 6, glyphInset: 2.5 },
  { label: "Round", thicknessPct: 4, radiusPct: 50, glyphInset: 2.5 },
];

export default function BorderShapeChooser({ border, onChange }) {
  return (
    <View role="radiogroup" aria-label="Frame shape" style={styles.choiceRow}>
      {SHAPES.map(({ label, thicknessPct, radiusPct, glyphInset }) => (
        <GlyphChoice
          key={label}
          label={label}
          isSelected={
            border.enabled &&
            border.thicknessPct === thicknessPct &&
            border.radiusPct === radiusPct
          }
          onPress={() => onChange({ enabled: true, thicknessPct, radiusPct })}
        >
          <Rect x={2} y={2} width={20} height={20} fill="currentColor" />
          <Rect
            x={2 + glyphInset}
            y={2 + glyphInset}
            width={20 - 2 * glyphInset}
            height={20 - 2 * glyphInset}
            rx={Math.min(radiusPct / 2, 10 - glyphInset)}
            fill={colors.surfaceRaised}
          />
        </GlyphChoice>
      ))}
    </View>
  );
}

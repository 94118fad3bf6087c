import Svg, { Path } from "react-native-svg";
import Choice from "../../components/Choice";
import styles from "../../components/IconButton.styles";
import { colors, sizes } from "../../theme";

// Ionicons has no mirror or quarter-turn glyph.
const GLYPH_PATHS = {
  rotate:
    "M5 10h8a2 2 0 0 1 2 2v7a2 2 0 0 1-2 2H5a2 2 0 0 1-2-2v-7a2 2 0 0 1 2-2ZM11 4h3a6 6 0 0 1 6 6v2M17.5 9.5 20 12l2.5-2.5",
  flipH: "M12 3v18M8.5 7v11H2ZM15.5 7v11H22Z",
  flipV: "M3 12h18M7 8.5h11V2ZM7 15.5h11V22Z",
};

export default function TransformButton({
  label,
  glyph,
  isActive = false,
  onPress,
}) {
  return (
    <Choice
      role="button"
      label={isActive ? `${label}, active` : label}
      onPress={onPress}
      style={styles.button}
    >
      <Svg width={sizes.icon} height={sizes.icon} viewBox="0 0 24 24">
        <Path
          d={GLYPH_PATHS[glyph]}
          fill="none"
          stroke={isActive ? colors.accent : colors.text}
          strokeWidth={1.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </Choice>
  );
}

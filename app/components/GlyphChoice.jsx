import Svg from "react-native-svg";
import { colors } from "../theme";
import AppText from "./AppText";
import Choice from "./Choice";
import styles from "./GlyphChoice.styles";

/** A choice shown as a small drawing. `children` are SVG shapes on a 24 × 24 grid, in "currentColor". */
export default function GlyphChoice({ label, isSelected, children, ...props }) {
  const tone = isSelected ? "accent" : "text";
  return (
    <Choice
      label={label}
      isSelected={isSelected}
      style={[styles.choice, isSelected && styles.selectedChoice]}
      {...props}
    >
      <Svg width={24} height={24} viewBox="0 0 24 24" color={colors[tone]}>
        {children}
      </Svg>
      <AppText variant="micro" tone={tone} style={styles.label}>
        {label}
      </AppText>
    </Choice>
  );
}

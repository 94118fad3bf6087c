import Svg, { Rect } from "react-native-svg";
import { colors } from "../theme";
import { fitRectInside } from "../utils/math";
import AppText from "./AppText";
import Choice from "./Choice";
import Icon from "./Icon";
import styles from "./PresetCard.styles";

const GLYPH_BOUNDS = { x: 1, y: 1, width: 40, height: 26 };

export default function PresetCard({
  platform,
  name,
  detail,
  aspectRatio,
  isRound,
  isDashed,
  isSelected,
  isLocked,
  style,
  ...props
}) {
  const tone = isSelected ? "accent" : "text";
  const glyph = fitRectInside(aspectRatio, GLYPH_BOUNDS);

  return (
    <Choice
      isSelected={isSelected}
      isLocked={isLocked}
      style={[styles.card, isSelected && styles.selectedCard, style]}
      {...props}
    >
      <Svg
        style={styles.glyph}
        width={GLYPH_BOUNDS.width + 2}
        height={GLYPH_BOUNDS.height + 2}
      >
        <Rect
          {...glyph}
          rx={isRound ? glyph.width / 2 : 3}
          fill="none"
          stroke={colors[tone]}
          strokeWidth={1.4}
          strokeDasharray={isDashed ? "4 3" : undefined}
        />
      </Svg>
      {platform && (
        <AppText variant="micro" tone="textMuted">
          {platform}
        </AppText>
      )}
      <AppText variant="micro" tone={tone} style={styles.name}>
        {name}
      </AppText>
      <AppText variant="micro" tone="textMuted" style={styles.detail}>
        {detail}
      </AppText>
      {isLocked && (
        <Icon
          name="lock-closed-outline"
          size={13}
          tone="textMuted"
          style={styles.badge}
        />
      )}
      {isSelected && props.role === "checkbox" && (
        <Icon
          name="checkmark-circle"
          size={15}
          tone="accent"
          style={styles.badge}
        />
      )}
    </Choice>
  );
}

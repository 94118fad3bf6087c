import Svg, { Rect } from "react-native-svg";
import { colors } from "../../theme";
import { isBorderActive } from "../../utils/session";

const SIDE = 18;
// At true scale a border would be under a pixel wide here.
const MIN_BORDER_WIDTH = 2.5;

/** A miniature of a style's border. */
export default function StyleSwatch({ border }) {
  const isActive = isBorderActive(border);
  const inset = isActive
    ? MIN_BORDER_WIDTH + (SIDE * border.thicknessPct) / 100
    : 0;
  const captionHeight = isActive && border.showCaption ? MIN_BORDER_WIDTH : 0;

  return (
    <Svg aria-hidden width={SIDE} height={SIDE}>
      <Rect
        x={0.5}
        y={0.5}
        width={SIDE - 1}
        height={SIDE - 1}
        rx={2}
        fill={border.color}
        stroke={colors.outlineStrong}
      />
      <Rect
        x={inset}
        y={inset}
        width={SIDE - 2 * inset}
        height={SIDE - 2 * inset - captionHeight}
        rx={isActive ? Math.sqrt(border.radiusPct) : 2}
        fill={colors.outlineStrong}
      />
    </Svg>
  );
}

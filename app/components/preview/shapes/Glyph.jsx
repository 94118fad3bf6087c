import { Path } from "react-native-svg";
import { colors } from "../../../theme";
import { GLYPH_PATHS } from "./glyphPaths";

const GRID_SIZE = 24;

/** An icon centered on (x, y). `tone` is a key of the theme's colors. */
export default function Glyph({
  name,
  x,
  y,
  size = GRID_SIZE,
  tone = "textMuted",
}) {
  return (
    <Path
      d={GLYPH_PATHS[name]}
      transform={`translate(${x - size / 2} ${y - size / 2}) scale(${size / GRID_SIZE})`}
      fill="none"
      stroke={colors[tone]}
      strokeWidth={1.7}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

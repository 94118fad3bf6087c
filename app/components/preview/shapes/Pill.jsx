import { Rect } from "react-native-svg";
import { colors } from "../../../theme";

/** A placeholder for a line of text or a button. It starts at x and is centered on y. */
export default function Pill({
  x,
  y,
  width,
  height = 8,
  tone = "outline",
  ...props
}) {
  return (
    <Rect
      x={x}
      y={y - height / 2}
      width={width}
      height={height}
      rx={height / 2}
      fill={colors[tone]}
      {...props}
    />
  );
}

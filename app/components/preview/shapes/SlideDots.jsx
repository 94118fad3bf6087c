import { range } from "es-toolkit";
import { Circle } from "react-native-svg";
import { colors } from "../../../theme";
import { getBottom, getCenter } from "../../../utils/mockups/rects";
import Pill from "./Pill";

const DOT_PITCH = 11;

export default function SlideDots({ mediaRect, slideIndex, slideCount }) {
  const rowWidth = (slideCount - 1) * DOT_PITCH;
  const left = getCenter(mediaRect).x - rowWidth / 2;
  const y = getBottom(mediaRect) - 18;
  return (
    <>
      <Pill
        x={left - 10}
        y={y}
        width={rowWidth + 20}
        height={18}
        tone="scrim"
      />
      {range(slideCount).map((index) => (
        <Circle
          key={index}
          cx={left + index * DOT_PITCH}
          cy={y}
          r={3}
          fill={index === slideIndex ? colors.text : colors.outlineStrong}
        />
      ))}
    </>
  );
}

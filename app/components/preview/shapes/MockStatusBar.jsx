import { Rect } from "react-native-svg";
import { colors } from "../../../theme";
import Pill from "./Pill";

const SIGNAL_BAR_HEIGHTS = [4, 6, 8.5, 11];

export default function MockStatusBar() {
  return (
    <>
      <Pill x={36} y={22} width={34} height={10} tone="outlineStrong" />
      {SIGNAL_BAR_HEIGHTS.map((height, index) => (
        <Rect
          key={height}
          x={304 + index * 5}
          y={27.5 - height}
          width={3}
          height={height}
          rx={1}
          fill={colors.outlineStrong}
        />
      ))}
      <Pill
        x={331}
        y={22}
        width={22}
        height={11}
        rx={3.5}
        tone="outlineStrong"
      />
      <Pill x={354} y={22} width={2} height={4} tone="outlineStrong" />
    </>
  );
}

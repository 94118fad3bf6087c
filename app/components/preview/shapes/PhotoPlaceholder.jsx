import { useId } from "react";
import { Circle, ClipPath, Defs, G, Path, Rect } from "react-native-svg";
import { colors } from "../../../theme";

const GRID_SIZE = 100;

// Grey landscapes, so that the user's picture is the only color on the screen.
const SCENES = [
  {
    sun: { x: 0.74, y: 0.28 },
    ridges: ["M0 72 30 44 58 70 74 58 100 78", "M0 88Q34 72 62 84T100 86"],
  },
  {
    sun: { x: 0.3, y: 0.36 },
    ridges: ["M0 70Q26 58 52 66T100 56", "M0 78Q40 76 66 86T100 90"],
  },
  {
    sun: { x: 0.22, y: 0.24 },
    ridges: ["M0 76 22 62 38 70 68 38 100 70", "M0 92Q48 90 70 81T100 76"],
  },
  {
    sun: { x: 0.56, y: 0.42 },
    ridges: ["M0 54Q24 56 48 68T100 66", "M0 84Q30 90 58 82T100 82"],
  },
];

/** Stands for somebody else's picture. `sceneIndex` varies the drawing between neighbors. */
export default function PhotoPlaceholder({ rect, radius = 0, sceneIndex = 0 }) {
  const clipId = useId();
  const { x, y, width, height } = rect;
  const { sun, ridges } = SCENES[sceneIndex % SCENES.length];
  const transform = `translate(${x} ${y}) scale(${width / GRID_SIZE} ${height / GRID_SIZE})`;

  return (
    <>
      <Defs>
        <ClipPath id={clipId}>
          <Rect {...rect} rx={radius} />
        </ClipPath>
      </Defs>
      <Rect {...rect} rx={radius} fill={colors.surfaceRaised} />
      <G clipPath={`url(#${clipId})`} fill={colors.outline} fillOpacity={0.5}>
        <Circle
          cx={x + sun.x * width}
          cy={y + sun.y * height}
          r={Math.min(width, height) * 0.085}
        />
        {ridges.map((ridge) => (
          <Path
            key={ridge}
            d={`${ridge}V${GRID_SIZE}H0z`}
            transform={transform}
          />
        ))}
      </G>
    </>
  );
}

import {
  Circle,
  ClipPath,
  Defs,
  G,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from "react-native-svg";

const SCENE_SIDE = 200;

/** A drawn landscape that covers the given rounded rectangle, as a centered crop would. `id` is unique in its SVG. */
export default function DuskScene({ id, x, y, width, height, radius }) {
  const side = Math.max(width, height);
  const transform = `translate(${x + (width - side) / 2} ${y + (height - side) / 2}) scale(${side / SCENE_SIDE})`;

  return (
    <>
      <Defs>
        <ClipPath id={`${id}-crop`}>
          <Rect x={x} y={y} width={width} height={height} rx={radius} />
        </ClipPath>
        <LinearGradient id={`${id}-sky`} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor="#2c2450" />
          <Stop offset="0.38" stopColor="#a4506b" />
          <Stop offset="0.68" stopColor="#ff9466" />
          <Stop offset="1" stopColor="#ffd9a3" />
        </LinearGradient>
        <LinearGradient id={`${id}-lake`} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor="#e9866a" />
          <Stop offset="0.4" stopColor="#74405f" />
          <Stop offset="1" stopColor="#1f1a38" />
        </LinearGradient>
      </Defs>
      <G clipPath={`url(#${id}-crop)`}>
        <G transform={transform}>
          <Rect width={200} height={133} fill={`url(#${id}-sky)`} />
          <Circle cx={106} cy={92} r={38} fill="#ffe9c7" opacity={0.1} />
          <Circle cx={106} cy={92} r={27} fill="#ffe9c7" opacity={0.16} />
          <Circle cx={106} cy={92} r={17} fill="#fff3dc" />
          <Path
            d="M0 96l20-12 14 7 24-21 20 24 10 4 18 16 20-11 10 3 28-26 16 14 20-6v45H0z"
            fill="#b9606c"
          />
          <Path
            d="M0 88l16 13 14-3 28 19 12-2 34 17 26-9 18-13 14 4 38-19v38H0z"
            fill="#713f5f"
          />
          <Rect y={132} width={200} height={68} fill={`url(#${id}-lake)`} />
          <Path
            d="M0 132h100l-32 8-12-1-28 11-28 6zM200 132h-90l36 10 16-1 38 12z"
            fill="#3a2747"
            opacity={0.45}
          />
          <Path
            d="M0 112l22 8 14 1 34 12H0zM200 116l-26 8-30 9h56z"
            fill="#35233f"
          />
          <Path
            d="M92 138h28M96 144h20M90 150h14M109 150h12M99 157h14M103 165h7"
            stroke="#ffe9c7"
            strokeWidth={1.6}
            strokeLinecap="round"
            opacity={0.75}
          />
        </G>
      </G>
    </>
  );
}

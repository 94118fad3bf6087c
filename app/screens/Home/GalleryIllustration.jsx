import Svg, { Path, Rect, Text } from "react-native-svg";
import DuskScene from "../../components/DuskScene";
import { colors, fontFamilies } from "../../theme";

const RATIO_LABELS = [
  { text: "9:16", x: 41, y: 204 },
  { text: "4:5", x: 176, y: 224 },
  { text: "16:9", x: 314, y: 204 },
];

/** One landscape, cropped four ways: a story, a framed and signed post, an avatar and a thumbnail. */
export default function GalleryIllustration() {
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox="0 0 358 230">
      <DuskScene id="story" x={2} y={47} width={78} height={139} radius={8} />
      <DuskScene
        id="avatar"
        x={276}
        y={47}
        width={76}
        height={76}
        radius={38}
      />
      <DuskScene
        id="thumbnail"
        x={272}
        y={139}
        width={84}
        height={47}
        radius={6}
      />

      <Rect x={101} y={17} width={150} height={188} rx={3} fill={colors.text} />
      <DuskScene id="post" x={112} y={28} width={128} height={166} radius={1} />
      <Path
        d="M197 185c3-5 5-11 6-10s-1 9 0 9 4-8 5-7-1 7 1 7 3-4 5-4-1 4 1 4 4-7 4-7-1 7 2 7 3-3 5-3 2 3 7 1"
        fill="none"
        stroke={colors.text}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path
        d="M93 25V9h16M243 9h16v16M259 197v16h-16M109 213H93v-16"
        fill="none"
        stroke={colors.accent}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />

      {RATIO_LABELS.map(({ text, x, y }) => (
        <Text
          key={text}
          x={x}
          y={y}
          fill={colors.textMuted}
          fontFamily={fontFamilies.medium}
          fontSize={10}
          textAnchor="middle"
        >
          {text}
        </Text>
      ))}
    </Svg>
  );
}

import { getCenter, getRight } from "../../../utils/mockups/rects";
import EdgeShade from "../shapes/EdgeShade";
import GlyphRow from "../shapes/GlyphRow";
import Pill from "../shapes/Pill";

const SEGMENT_LEFTS = [8, 134, 260];
const SEGMENT_WIDTH = 122;
const HEADER_ICONS = { more: 326, close: 365 };

export default function StoryTemplate({ layout: { avatarRect, mediaRect } }) {
  const progressY = mediaRect.y + 11;
  const headerY = getCenter(avatarRect).y;
  const nameLeft = getRight(avatarRect) + 10;
  return (
    <>
      <EdgeShade rect={mediaRect} bottomOpacity={0} />
      {SEGMENT_LEFTS.map((x) => (
        <Pill
          key={x}
          x={x}
          y={progressY}
          width={SEGMENT_WIDTH}
          height={2.5}
          tone="text"
          opacity={0.4}
        />
      ))}
      <Pill
        x={SEGMENT_LEFTS[0]}
        y={progressY}
        width={78}
        height={2.5}
        tone="text"
      />
      <Pill x={nameLeft} y={headerY} width={88} height={10} tone="text" />
      <Pill
        x={nameLeft + 96}
        y={headerY}
        width={22}
        height={10}
        tone="text"
        opacity={0.55}
      />
      <GlyphRow positions={HEADER_ICONS} y={headerY} size={26} tone="text" />
    </>
  );
}

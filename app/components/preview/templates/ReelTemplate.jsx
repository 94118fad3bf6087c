import { G } from "react-native-svg";
import { colors } from "../../../theme";
import { getBottom, getRight } from "../../../utils/mockups/rects";
import EdgeShade from "../shapes/EdgeShade";
import Glyph from "../shapes/Glyph";
import Pill from "../shapes/Pill";

const RAIL_X = 361;
const RAIL_PITCH = 60;

export default function ReelTemplate({
  mockup,
  layout: { avatarRect, mediaRect },
}) {
  const headerY = mediaRect.y + 28;
  const bottom = getBottom(mediaRect);
  const railTop = bottom - 40 - mockup.actionRail.length * RAIL_PITCH;
  const nameLeft = mockup.isAvatarOnRail ? 14 : getRight(avatarRect) + 10;
  return (
    <>
      <EdgeShade rect={mediaRect} bottomOpacity={0.55} />
      <Pill x={14} y={headerY} width={64} height={12} tone="text" />
      <Glyph name="search" x={RAIL_X} y={headerY} tone="text" />
      {mockup.actionRail.map((name, index) => (
        <G
          key={name}
          transform={`translate(${RAIL_X} ${railTop + index * RAIL_PITCH})`}
        >
          <Glyph name={name} x={0} y={0} size={29} tone="text" />
          <Pill
            x={-11}
            y={24}
            width={22}
            height={6}
            tone="text"
            opacity={0.8}
          />
        </G>
      ))}
      <Pill
        x={RAIL_X - 14}
        y={bottom - 32}
        width={28}
        height={28}
        rx={8}
        stroke={colors.text}
        strokeWidth={2}
      />
      <Pill x={nameLeft} y={bottom - 78} width={104} height={10} tone="text" />
      <Pill x={14} y={bottom - 44} width={264} tone="text" opacity={0.65} />
      <Pill x={14} y={bottom - 26} width={168} tone="text" opacity={0.65} />
    </>
  );
}

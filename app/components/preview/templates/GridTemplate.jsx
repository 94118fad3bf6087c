import { getBottom, getCenter } from "../../../utils/mockups/rects";
import Glyph from "../shapes/Glyph";
import GlyphRow from "../shapes/GlyphRow";
import MockTopBar from "../shapes/MockTopBar";
import Pill from "../shapes/Pill";
import ProfileCounts from "../shapes/ProfileCounts";
import TileGrid from "../shapes/TileGrid";

const INACTIVE_TABS = { play: 195, person: 325 };

export default function GridTemplate({ layout: { avatarRect, mediaRect } }) {
  const nameY = getBottom(avatarRect) + 18;
  const tabsY = mediaRect.y - 22;
  return (
    <>
      <MockTopBar icons={["plus", "menu"]} />
      <ProfileCounts x={246} y={getCenter(avatarRect).y} />
      <Pill x={16} y={nameY} width={112} height={10} tone="outlineStrong" />
      <Pill x={16} y={nameY + 18} width={236} />
      <Pill
        x={16}
        y={nameY + 54}
        width={176}
        height={32}
        rx={9}
        tone="surfaceRaised"
      />
      <Pill
        x={198}
        y={nameY + 54}
        width={176}
        height={32}
        rx={9}
        tone="surfaceRaised"
      />
      <Pill x={72} y={nameY + 54} width={64} />
      <Pill x={254} y={nameY + 54} width={64} />
      <Glyph name="grid" x={65} y={tabsY} size={22} />
      <GlyphRow
        positions={INACTIVE_TABS}
        y={tabsY}
        size={22}
        tone="outlineStrong"
      />
      <Pill
        x={37}
        y={mediaRect.y - 2.5}
        width={56}
        height={2}
        tone="textMuted"
      />
      <TileGrid firstTile={mediaRect} />
    </>
  );
}

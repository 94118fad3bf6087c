import { getBottom, getCenter } from "../../../utils/mockups/rects";
import Glyph from "../shapes/Glyph";
import GlyphRow from "../shapes/GlyphRow";
import MockTopBar from "../shapes/MockTopBar";
import Pill from "../shapes/Pill";
import ProfileCounts from "../shapes/ProfileCounts";
import TileGrid from "../shapes/TileGrid";

const INACTIVE_TABS = { repost: 146, bookmark: 244, heart: 341 };

export default function CenteredGridTemplate({
  layout: { avatarRect, mediaRect },
}) {
  const centerX = getCenter(avatarRect).x;
  const nameY = getBottom(avatarRect) + 17;
  const tabsY = mediaRect.y - 22;
  return (
    <>
      <MockTopBar hasBackButton icons={["bell", "forward"]} />
      <Pill
        x={centerX - 52}
        y={nameY}
        width={104}
        height={10}
        tone="outlineStrong"
      />
      <ProfileCounts x={centerX} y={nameY + 35} />
      <Pill
        x={centerX - 72}
        y={nameY + 80}
        width={144}
        height={32}
        rx={9}
        tone="surfaceRaised"
      />
      <Pill x={centerX - 28} y={nameY + 80} width={56} />
      <Glyph name="grid" x={49} y={tabsY} size={21} />
      <GlyphRow
        positions={INACTIVE_TABS}
        y={tabsY}
        size={21}
        tone="outlineStrong"
      />
      <Pill
        x={25}
        y={mediaRect.y - 2.5}
        width={48}
        height={2}
        tone="textMuted"
      />
      <TileGrid firstTile={mediaRect} hasViewCounts />
    </>
  );
}

import { getBottom, getRight } from "../../../utils/mockups/rects";
import Divider from "../shapes/Divider";
import Glyph from "../shapes/Glyph";
import GlyphRow from "../shapes/GlyphRow";
import MockTopBar from "../shapes/MockTopBar";
import NameBars from "../shapes/NameBars";
import Pill from "../shapes/Pill";
import PlaceholderPosts from "../shapes/PlaceholderPosts";

const TEXT_MARGIN = 14;

export default function FeedTemplate({ mockup, layout }) {
  const { avatarRect, mediaRect, mediaRadius } = layout;
  const authorY = mediaRect.y - 27;
  const actionsY = getBottom(mediaRect) + 24;
  const textLeft = Math.max(mediaRect.x, TEXT_MARGIN);
  return (
    <>
      <MockTopBar icons={["search", "comment"]} />
      <NameBars x={getRight(avatarRect) + 10} y={authorY} />
      <Glyph name="more" x={365} y={authorY} size={22} />
      <GlyphRow positions={mockup.actionRow} y={actionsY} />
      <Pill x={textLeft} y={actionsY + 31} width={188} />
      <Divider y={actionsY + 52} />
      <PlaceholderPosts
        top={actionsY + 54}
        x={mediaRect.x}
        width={mediaRect.width}
        radius={mediaRadius}
      />
    </>
  );
}

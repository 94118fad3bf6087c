import { G, Rect } from "react-native-svg";
import { colors } from "../../../theme";
import { getCenter, getRight } from "../../../utils/mockups/rects";
import AvatarPlaceholder from "../shapes/AvatarPlaceholder";
import Glyph from "../shapes/Glyph";
import MockTopBar from "../shapes/MockTopBar";
import NameBars from "../shapes/NameBars";
import PhotoPlaceholder from "../shapes/PhotoPlaceholder";
import Pill from "../shapes/Pill";

const TITLE_WIDTHS = [252, 208, 232];
const DETAILS_HEIGHT = 76;

export default function WatchTemplate({ layout }) {
  const { avatarRect, badgeRect, mediaRect } = layout;
  const titleY = getCenter(avatarRect).y;
  const videoPitch = mediaRect.height + DETAILS_HEIGHT;
  return (
    <>
      <MockTopBar icons={["bell", "search"]} />
      {TITLE_WIDTHS.map((titleWidth, index) => (
        <G key={index} transform={`translate(0 ${index * videoPitch})`}>
          {index > 0 && (
            <>
              <PhotoPlaceholder rect={mediaRect} sceneIndex={index} />
              <AvatarPlaceholder rect={avatarRect} />
            </>
          )}
          <Rect {...badgeRect} rx={5} fill={colors.background} opacity={0.8} />
          <Pill
            x={badgeRect.x + 8}
            y={getCenter(badgeRect).y}
            width={badgeRect.width - 16}
            height={6}
            tone="textMuted"
          />
          <NameBars
            x={getRight(avatarRect) + 12}
            y={titleY}
            width={titleWidth}
          />
          <Glyph name="more" x={365} y={titleY - 8} size={22} />
        </G>
      ))}
    </>
  );
}

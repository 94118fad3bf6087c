import { Circle } from "react-native-svg";
import { colors } from "../../../theme";
import { getBottom, getCenter } from "../../../utils/mockups/rects";
import MockTopBar from "../shapes/MockTopBar";
import NameBars from "../shapes/NameBars";
import Pill from "../shapes/Pill";
import PlaceholderPosts from "../shapes/PlaceholderPosts";
import ProfileTabs from "../shapes/ProfileTabs";

const AVATAR_RING_WIDTH = 3;

export default function HeaderTemplate({ layout: { avatarRect, mediaRect } }) {
  const avatarCenter = getCenter(avatarRect);
  const buttonY = getBottom(mediaRect) + 28;
  const nameY = getBottom(avatarRect) + 28;
  return (
    <>
      <MockTopBar hasBackButton icons={["search", "more"]} />
      <Circle
        cx={avatarCenter.x}
        cy={avatarCenter.y}
        r={avatarRect.width / 2 + AVATAR_RING_WIDTH}
        fill={colors.surface}
      />
      <Pill x={280} y={buttonY} width={96} height={32} tone="surfaceRaised" />
      <Pill x={304} y={buttonY} width={48} tone="outlineStrong" />
      <NameBars x={14} y={nameY} width={148} />
      <Pill x={14} y={nameY + 36} width={336} />
      <Pill x={14} y={nameY + 53} width={218} />
      <ProfileTabs bottom={nameY + 110} />
      <PlaceholderPosts top={nameY + 112} x={64} width={312} radius={14} />
    </>
  );
}

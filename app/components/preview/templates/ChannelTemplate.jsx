import { range } from "es-toolkit";
import { G } from "react-native-svg";
import { getBottom, getCenter, getRight } from "../../../utils/mockups/rects";
import MockTopBar from "../shapes/MockTopBar";
import NameBars from "../shapes/NameBars";
import PhotoPlaceholder from "../shapes/PhotoPlaceholder";
import Pill from "../shapes/Pill";
import ProfileTabs from "../shapes/ProfileTabs";

const VIDEO_COUNT = 4;
const VIDEO_PITCH = 102;
const VIDEO_THUMBNAIL = { x: 14, y: 14, width: 160, height: 90 };

export default function ChannelTemplate({ layout: { avatarRect } }) {
  const buttonY = getBottom(avatarRect) + 30;
  const listTop = buttonY + 62;
  return (
    <>
      <MockTopBar hasBackButton icons={["search", "more"]} />
      <NameBars
        x={getRight(avatarRect) + 14}
        y={getCenter(avatarRect).y}
        width={164}
      />
      <Pill x={14} y={buttonY} width={362} height={34} tone="surfaceRaised" />
      <Pill x={159} y={buttonY} width={72} tone="outlineStrong" />
      <ProfileTabs bottom={listTop} />
      {range(VIDEO_COUNT).map((index) => (
        <G
          key={index}
          transform={`translate(0 ${listTop + index * VIDEO_PITCH})`}
        >
          <PhotoPlaceholder
            rect={VIDEO_THUMBNAIL}
            radius={9}
            sceneIndex={index}
          />
          <NameBars x={188} y={34} width={156} />
        </G>
      ))}
    </>
  );
}

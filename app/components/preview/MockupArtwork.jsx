import Svg from "react-native-svg";
import { SCREEN_WIDTH, TAB_BAR_HEIGHT } from "../../utils/mockups/mockupScreen";
import AvatarPlaceholder from "./shapes/AvatarPlaceholder";
import MockBottomBar from "./shapes/MockBottomBar";
import MockStatusBar from "./shapes/MockStatusBar";
import CenteredGridTemplate from "./templates/CenteredGridTemplate";
import ChannelTemplate from "./templates/ChannelTemplate";
import FeedTemplate from "./templates/FeedTemplate";
import GridTemplate from "./templates/GridTemplate";
import HeaderTemplate from "./templates/HeaderTemplate";
import MasonryTemplate from "./templates/MasonryTemplate";
import ReelTemplate from "./templates/ReelTemplate";
import StoryTemplate from "./templates/StoryTemplate";
import WatchTemplate from "./templates/WatchTemplate";

const TEMPLATES = {
  grid: GridTemplate,
  centeredGrid: CenteredGridTemplate,
  header: HeaderTemplate,
  channel: ChannelTemplate,
  fullWidthFeed: FeedTemplate,
  gutterFeed: FeedTemplate,
  story: StoryTemplate,
  reel: ReelTemplate,
  masonry: MasonryTemplate,
  watch: WatchTemplate,
};

/**
 * Everything in a mockup but the user's pictures. It is transparent over `layout.mediaRect`.
 * `children` are SVG elements drawn under the platform's interface.
 */
export default function MockupArtwork({ mockup, layout, screen, children }) {
  const Template = TEMPLATES[mockup.template];
  return (
    <Svg
      width={SCREEN_WIDTH * screen.scale}
      height={screen.height * screen.scale}
      viewBox={`0 0 ${SCREEN_WIDTH} ${screen.height}`}
    >
      {children}
      <MockStatusBar />
      <Template mockup={mockup} layout={layout} />
      <AvatarPlaceholder rect={layout.avatarRect} />
      <MockBottomBar
        top={screen.height - TAB_BAR_HEIGHT}
        hasReplyField={mockup.template === "story"}
      />
    </Svg>
  );
}

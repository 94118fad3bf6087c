import { View } from "react-native";
import {
  SCREEN_WIDTH,
  fitMockupScreen,
} from "../../utils/mockups/mockupScreen";
import { getScaledBox } from "../../utils/mockups/rects";
import styles from "./Mockup.styles";
import MockupArtwork from "./MockupArtwork";
import MockupPicture from "./MockupPicture";
import OutputPicture from "./OutputPicture";
import PhotoPlaceholder from "./shapes/PhotoPlaceholder";
import SlideDots from "./shapes/SlideDots";

const SCREEN_RADIUS = 38;

/** A platform's screen in three layers: the user's picture, the SVG interface, the user's avatar. */
export default function Mockup({
  edit,
  mockup,
  layout,
  mediaSession,
  avatarSession,
  pagerProps,
  availableSize,
}) {
  const screen = fitMockupScreen(layout, availableSize);
  const { scale } = screen;
  const avatarBox = getScaledBox(layout.avatarRect, scale);
  const screenStyle = {
    width: SCREEN_WIDTH * scale,
    height: screen.height * scale,
    borderRadius: SCREEN_RADIUS * scale,
  };

  return (
    <View style={[styles.screen, screenStyle]}>
      {mediaSession && (
        <MockupPicture
          edit={edit}
          session={mediaSession}
          layout={layout}
          scale={scale}
          pagerProps={pagerProps}
        />
      )}
      <View aria-hidden style={styles.overlay}>
        <MockupArtwork mockup={mockup} layout={layout} screen={screen}>
          {!mediaSession && (
            <PhotoPlaceholder
              rect={layout.mediaRect}
              radius={layout.mediaRadius}
            />
          )}
          {pagerProps && (
            <SlideDots
              mediaRect={layout.mediaRect}
              slideIndex={pagerProps.slideIndex}
              slideCount={pagerProps.slideCount}
            />
          )}
        </MockupArtwork>
      </View>
      {avatarSession && (
        <View style={[styles.avatar, avatarBox]}>
          <OutputPicture
            edit={edit}
            session={avatarSession}
            label="Your avatar"
            visibleRect={{ x: 0, y: 0, w: 1 / avatarSession.slideCount, h: 1 }}
            width={avatarBox.width}
            height={avatarBox.height}
          />
        </View>
      )}
      <View style={[styles.overlay, styles.bezel, screenStyle]} />
    </View>
  );
}

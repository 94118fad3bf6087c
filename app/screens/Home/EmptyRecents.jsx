import { useWindowDimensions, View } from "react-native";
import AppText from "../../components/AppText";
import styles from "./EmptyRecents.styles";
import GalleryIllustration from "./GalleryIllustration";

const ILLUSTRATION_HEIGHT_FRACTION = 0.46;
const MAX_ILLUSTRATION_HEIGHT_TO_WIDTH = 0.66;

export default function EmptyRecents() {
  const windowSize = useWindowDimensions();
  const height = Math.min(
    windowSize.height * ILLUSTRATION_HEIGHT_FRACTION,
    windowSize.width * MAX_ILLUSTRATION_HEIGHT_TO_WIDTH,
  );

  return (
    <View style={styles.container}>
      <View style={[styles.illustration, { height }]}>
        <GalleryIllustration />
      </View>
      <AppText
        role="heading"
        aria-level={2}
        variant="title"
        style={styles.text}
      >
        No recent edits yet
      </AppText>
      <AppText tone="textMuted" style={styles.text}>
        Open a photo to crop, frame and watermark it. What you save waits here,
        ready to change.
      </AppText>
    </View>
  );
}

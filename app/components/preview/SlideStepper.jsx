import { View } from "react-native";
import useAnnouncement from "../../hooks/useAnnouncement";
import AppText from "../AppText";
import IconButton from "../IconButton";
import styles from "./SlideStepper.styles";

/** The alternative to swiping a carousel. */
export default function SlideStepper({
  slideIndex,
  slideCount,
  onSelectSlide,
}) {
  const position = `Slide ${slideIndex + 1} of ${slideCount}`;
  useAnnouncement(position);

  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-back-outline"
        label="Previous slide"
        disabled={slideIndex === 0}
        onPress={() => onSelectSlide(slideIndex - 1)}
      />
      <AppText variant="value" style={styles.position}>
        {position}
      </AppText>
      <IconButton
        icon="chevron-forward-outline"
        label="Next slide"
        disabled={slideIndex === slideCount - 1}
        onPress={() => onSelectSlide(slideIndex + 1)}
      />
    </View>
  );
}

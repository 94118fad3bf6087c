import { View } from "react-native";
import IconButton from "../../../components/IconButton";
import RowText from "../../../components/RowText";
import { MAX_SLIDE_COUNT } from "../../../utils/session";
import styles from "./CarouselStepper.styles";

export default function CarouselStepper({ slideCount, onChange }) {
  return (
    <View aria-live="polite" style={styles.row}>
      <RowText
        label="Carousel"
        description={
          slideCount > 1
            ? `${slideCount} slides that join up`
            : "Split into slides"
        }
        tone={slideCount > 1 ? "accent" : "text"}
      />
      <IconButton
        icon="remove-circle-outline"
        label="Fewer slides"
        disabled={slideCount === 1}
        onPress={() => onChange(slideCount - 1)}
      />
      <IconButton
        icon="add-circle-outline"
        label="More slides"
        disabled={slideCount === MAX_SLIDE_COUNT}
        onPress={() => onChange(slideCount + 1)}
      />
    </View>
  );
}

import { View } from "react-native";
import useLayoutSize from "../../hooks/useLayoutSize";
import styles from "./CropCanvas.styles";
import CropStage from "./CropStage";

// Below this size, as under an open keyboard, there is no room for a frame.
const MIN_SIDE = 56;

/** The photo under its crop frame. It fills the space that its parent leaves. */
export default function CropCanvas(props) {
  const [size, onLayout] = useLayoutSize();
  return (
    <View testID="crop-canvas" onLayout={onLayout} style={styles.canvas}>
      {size && Math.min(size.width, size.height) >= MIN_SIDE && (
        <CropStage width={size.width} height={size.height} {...props} />
      )}
    </View>
  );
}

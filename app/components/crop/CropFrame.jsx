import { View } from "react-native";
import Animated, { useAnimatedProps } from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";
import { colors } from "../../theme";
import styles from "./CropFrame.styles";
import {
  buildGridPath,
  buildHandlesPath,
  buildOutlinePath,
} from "./framePaths";

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** The outline, a carousel's cuts, the thirds grid during a gesture, and Free's handles. */
export default function CropFrame({
  liveFrame,
  activeGestureCount,
  session,
  width,
  height,
}) {
  const { slideCount, presetId } = session;
  const guideProps = useAnimatedProps(() => {
    const frameRect = liveFrame.get();
    const thirdsPath =
      activeGestureCount.get() > 0 ? buildGridPath(frameRect, 3, 3) : "";
    return {
      d:
        buildOutlinePath(frameRect) +
        buildGridPath(frameRect, slideCount, 1) +
        thirdsPath,
    };
  });
  const handleProps = useAnimatedProps(() => ({
    d: buildHandlesPath(liveFrame.get()),
  }));

  return (
    <View style={styles.overlay}>
      <Svg width={width} height={height} fill="none" stroke={colors.text}>
        <AnimatedPath animatedProps={guideProps} strokeOpacity={0.55} />
        {presetId === "free" && (
          <AnimatedPath animatedProps={handleProps} strokeWidth={3} />
        )}
      </Svg>
    </View>
  );
}

import { range } from "es-toolkit";
import { View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import Svg, { Circle, Path } from "react-native-svg";
import { getRulerOffset, TICK_SPACING } from "../hooks/useDialGesture";
import { colors } from "../theme";
import styles from "./DialRuler.styles";

const HEIGHT = 36;
const END_PADDING = 3;
const TICKS_PER_MAJOR = 5;

function buildTickPath(tickIndices, length) {
  return tickIndices
    .map(
      (index) => `M${index * TICK_SPACING} ${(HEIGHT - length) / 2}v${length}`,
    )
    .join("");
}

/** A strip of ticks that slides under a fixed needle. `liveValue` is a shared value. */
export default function DialRuler({ dial, liveValue }) {
  const startOffset = Math.round(getRulerOffset(dial, dial.min));
  const endOffset = Math.round(getRulerOffset(dial, dial.max));
  const tickIndices = range(
    startOffset / TICK_SPACING,
    endOffset / TICK_SPACING + 1,
  );
  const majorIndices = tickIndices.filter(
    (index) => index % TICKS_PER_MAJOR === 0,
  );
  const left = startOffset - END_PADDING;
  const width = endOffset + END_PADDING - left;
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: left - getRulerOffset(dial, liveValue.get()) }],
  }));

  return (
    <View style={styles.window}>
      <Animated.View style={[styles.strip, { width }, slideStyle]}>
        <Svg
          width={width}
          height={HEIGHT}
          viewBox={`${left} 0 ${width} ${HEIGHT}`}
        >
          <Path
            d={buildTickPath(tickIndices, 8)}
            stroke={colors.outlineStrong}
          />
          <Path
            d={buildTickPath(majorIndices, 14)}
            stroke={colors.textMuted}
            strokeWidth={1.5}
          />
          <Circle
            cx={getRulerOffset(dial, dial.defaultValue)}
            cy={6}
            r={1.75}
            fill={colors.text}
          />
        </Svg>
      </Animated.View>
      <View style={styles.needle} />
    </View>
  );
}

import { TextInput, useWindowDimensions, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, {
  useAnimatedProps,
  useDerivedValue,
} from "react-native-reanimated";
import useDialGesture from "../hooks/useDialGesture";
import { createActionProps } from "../utils/accessibleActions";
import {
  formatDialValue,
  getDialValue,
  setDialValue,
  snapDialValue,
} from "../utils/dialCatalog";
import AppText from "./AppText";
import styles from "./Dial.styles";
import DialRuler from "./DialRuler";

// A TextInput is the only text that Reanimated can change without a React render.
const AnimatedTextInput = Animated.createAnimatedComponent(TextInput);

const LABEL_WIDTH = 84;
const MAX_FONT_SCALE = 2;

/** The slider for one value of `edit`. `dial` is an entry of DIALS. */
export default function Dial({ dial, edit }) {
  const { session, liveSession, commitSession } = edit;
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const gesture = useDialGesture(dial, edit);
  const value = getDialValue(dial, session);
  const liveValue = useDerivedValue(() =>
    getDialValue(dial, liveSession.get()),
  );
  const readoutProps = useAnimatedProps(() => ({
    text: formatDialValue(dial, liveValue.get()),
  }));

  function commitValue(nextValue) {
    commitSession(setDialValue(dial, session, snapDialValue(dial, nextValue)));
  }

  const actionProps = createActionProps([
    {
      name: "increment",
      keys: ["ArrowRight", "ArrowUp"],
      run: () => commitValue(value + dial.step),
    },
    {
      name: "decrement",
      keys: ["ArrowLeft", "ArrowDown"],
      run: () => commitValue(value - dial.step),
    },
    {
      name: "reset",
      label: "Reset",
      keys: ["0"],
      run: () => commitValue(dial.defaultValue),
    },
  ]);

  return (
    <View style={styles.row}>
      <View aria-hidden style={styles.labels}>
        <AppText
          variant="caption"
          tone="textMuted"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {dial.label}
        </AppText>
        <AnimatedTextInput
          readOnly
          tabIndex={-1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          defaultValue={formatDialValue(dial, value)}
          animatedProps={readoutProps}
          style={[
            styles.readout,
            { width: LABEL_WIDTH * fontScale },
            value !== dial.defaultValue && styles.changedReadout,
          ]}
        />
      </View>
      <DialRuler dial={dial} liveValue={liveValue} />
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          // iOS derives the adjustable trait from this prop, and not from role="slider".
          accessibilityRole="adjustable"
          aria-label={dial.label}
          aria-valuemin={dial.min}
          aria-valuemax={dial.max}
          aria-valuenow={value}
          aria-valuetext={formatDialValue(dial, value)}
          style={styles.touchArea}
          {...actionProps}
        />
      </GestureDetector>
    </View>
  );
}

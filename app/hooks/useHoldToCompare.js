import { Gesture } from "react-native-gesture-handler";
import { useDerivedValue, useSharedValue } from "react-native-reanimated";
import {
  DEFAULT_BORDER,
  DEFAULT_WATERMARK,
  NEUTRAL_COLOR,
} from "../utils/session";

const UNSTYLED = {
  border: DEFAULT_BORDER,
  watermark: DEFAULT_WATERMARK,
  color: NEUTRAL_COLOR,
};

/** While a finger rests on the photo, `shownSession` has no color change, border or watermark. */
export default function useHoldToCompare(liveSession, activeGestureCount) {
  const isHeld = useSharedValue(false);

  const gesture = Gesture.LongPress()
    .minDuration(350)
    .onStart(() => {
      "worklet";
      isHeld.set(true);
    })
    .onFinalize(() => {
      "worklet";
      isHeld.set(false);
    });

  const shownSession = useDerivedValue(() =>
    isHeld.get() && activeGestureCount.get() === 0
      ? { ...liveSession.get(), ...UNSTYLED }
      : liveSession.get(),
  );

  return { gesture, shownSession };
}

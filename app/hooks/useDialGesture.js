import { Gesture } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { useServices } from "../context/AppContext";
import {
  getDialValue,
  setDialValue,
  snapDialValue,
} from "../utils/dialCatalog";
import { clamp } from "../utils/math";

export const TICK_SPACING = 9;
// The finger travels this far on each side of 0 before the value changes.
const DETENT_RADIUS = 6;

/** The distance in points from the ruler's zero to `value`. */
export function getRulerOffset(dial, value) {
  "worklet";
  return (value / dial.step / dial.stepsPerTick) * TICK_SPACING;
}

function convertValueToTravel(dial, value) {
  "worklet";
  return getRulerOffset(dial, value) + Math.sign(value) * DETENT_RADIUS;
}

function convertTravelToValue(dial, travel) {
  "worklet";
  const offset =
    Math.sign(travel) * Math.max(0, Math.abs(travel) - DETENT_RADIUS);
  return snapDialValue(dial, offset / getRulerOffset(dial, 1));
}

function getTickIndex(dial, value) {
  "worklet";
  return Math.round(getRulerOffset(dial, value) / TICK_SPACING);
}

/** Dragging moves the ruler and the live picture on the UI thread; a double tap resets the value. */
export default function useDialGesture(dial, { liveSession, commitSession }) {
  const { playHapticTick } = useServices().system;
  const startSession = useSharedValue(null);
  const travel = useSharedValue(0);

  const drag = Gesture.Pan()
    .activeOffsetX([-4, 4])
    .failOffsetY([-12, 12])
    .onStart(() => {
      "worklet";
      startSession.set(liveSession.get());
      travel.set(
        convertValueToTravel(dial, getDialValue(dial, liveSession.get())),
      );
    })
    .onChange(({ changeX }) => {
      "worklet";
      travel.set(
        clamp(
          travel.get() - changeX,
          convertValueToTravel(dial, dial.min),
          convertValueToTravel(dial, dial.max),
        ),
      );
      const value = convertTravelToValue(dial, travel.get());
      const previousValue = getDialValue(dial, liveSession.get());
      if (value === previousValue) return;
      liveSession.set(setDialValue(dial, startSession.get(), value));
      if (getTickIndex(dial, value) !== getTickIndex(dial, previousValue))
        scheduleOnRN(playHapticTick);
    })
    .onEnd(() => {
      "worklet";
      scheduleOnRN(commitSession, liveSession.get());
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(() => {
      "worklet";
      scheduleOnRN(
        commitSession,
        setDialValue(dial, liveSession.get(), dial.defaultValue),
      );
      scheduleOnRN(playHapticTick);
    });

  return Gesture.Race(drag, doubleTap);
}

import { Gesture } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { useServices } from "../context/AppContext";
import { panCrop, twistCrop, zoomCrop } from "../utils/cropGestures";
import { dragHandle, findHandle } from "../utils/cropHandles";

/** Pan, pinch, twist and Free's handles, on the UI thread. `onEnd(session)` runs once, when the last of them ends. */
export default function useCropGestures({
  liveSession,
  restingFrame,
  onEnd,
  allowsTwist,
}) {
  const { playHapticTick } = useServices().system;
  const activeCount = useSharedValue(0);
  const handleDrag = useSharedValue(null);
  const draggedFrame = useSharedValue(null);
  const appliedTurns = useSharedValue(0);

  function startGesture() {
    "worklet";
    activeCount.set(activeCount.get() + 1);
  }

  function endGesture() {
    "worklet";
    activeCount.set(activeCount.get() - 1);
    if (activeCount.get() > 0) return;
    draggedFrame.set(null);
    scheduleOnRN(onEnd, liveSession.get());
  }

  const pan = Gesture.Pan()
    .averageTouches(true)
    .minDistance(3)
    .onBegin(({ x, y }) => {
      "worklet";
      const session = liveSession.get();
      const frameRect = restingFrame.get();
      const handle =
        session.presetId === "free" ? findHandle(frameRect, { x, y }) : null;
      handleDrag.set(handle && { session, frameRect, handle, x, y });
    })
    .onStart(startGesture)
    .onChange(({ x, y, changeX, changeY, numberOfPointers }) => {
      "worklet";
      // A pinch can begin with one finger on a handle.
      if (numberOfPointers > 1 && !draggedFrame.get()) handleDrag.set(null);
      const start = handleDrag.get();
      if (start) {
        const dragged = dragHandle(
          start.session,
          start.frameRect,
          start.handle,
          { x: x - start.x, y: y - start.y },
        );
        draggedFrame.set(dragged.frameRect);
        liveSession.set(dragged.session);
      } else {
        liveSession.set(
          panCrop(liveSession.get(), restingFrame.get(), {
            x: changeX,
            y: changeY,
          }),
        );
      }
    })
    .onEnd(endGesture);

  const pinch = Gesture.Pinch()
    .onStart(startGesture)
    .onChange(({ focalX, focalY, scaleChange }) => {
      "worklet";
      if (draggedFrame.get()) return;
      liveSession.set(
        zoomCrop(
          liveSession.get(),
          restingFrame.get(),
          { x: focalX, y: focalY },
          scaleChange,
        ),
      );
    })
    .onEnd(endGesture);

  const twist = Gesture.Rotation()
    .enabled(allowsTwist)
    .onStart(() => {
      "worklet";
      appliedTurns.set(0);
      startGesture();
    })
    .onUpdate(({ rotation }) => {
      "worklet";
      const quarterTurns = Math.round(rotation / (Math.PI / 2));
      if (quarterTurns === appliedTurns.get() || draggedFrame.get()) return;
      liveSession.set(
        twistCrop(liveSession.get(), quarterTurns - appliedTurns.get()),
      );
      appliedTurns.set(quarterTurns);
      scheduleOnRN(playHapticTick);
    })
    .onEnd(endGesture);

  return { gestures: [pan, pinch, twist], activeCount, draggedFrame };
}

import { range } from "es-toolkit";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useDerivedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import useCropGestures from "../../hooks/useCropGestures";
import useHoldToCompare from "../../hooks/useHoldToCompare";
import useWheelZoom from "../../hooks/useWheelZoom";
import { createActionProps } from "../../utils/accessibleActions";
import { fitRectInside, roundRect } from "../../utils/math";
import { finishCropGesture } from "../../utils/orientationEdits";
import { getCanvasRatio } from "../../utils/outputSize";
import { resetCrop } from "../../utils/sessionEdits";
import LivePicture from "../LivePicture";
import SafeZoneOverlay from "../SafeZoneOverlay";
import { listCropActions } from "./cropActions";
import CropFrame from "./CropFrame";
import styles from "./CropStage.styles";

const FRAME_MARGIN = 12;
// Leaves room to grab a handle and pull it outward.
const FREE_FRAME_MARGIN = 26;

function getRestingFrame(session, width, height) {
  "worklet";
  const margin = session.presetId === "free" ? FREE_FRAME_MARGIN : FRAME_MARGIN;
  const bounds = {
    x: margin,
    y: margin,
    width: width - 2 * margin,
    height: height - 2 * margin,
  };
  return roundRect(fitRectInside(getCanvasRatio(session), bounds));
}

export default function CropStage({
  edit,
  width,
  height,
  showsSafeZones,
  allowsTwist = true,
}) {
  const { picture, session, liveSession, commitSession } = edit;

  function commitCrop(movedSession) {
    const finished = finishCropGesture(
      session,
      movedSession,
      picture.saliencyMap,
    );
    // Also needed when nothing changed, because the store then sends no update.
    liveSession.set(finished);
    commitSession(finished);
  }

  function commitReset() {
    commitSession(resetCrop(session, picture.saliencyMap));
  }

  const restingFrame = useDerivedValue(() =>
    getRestingFrame(liveSession.get(), width, height),
  );
  const gestureOptions = { liveSession, restingFrame, onEnd: commitCrop };
  const { gestures, activeCount, draggedFrame } = useCropGestures({
    ...gestureOptions,
    allowsTwist,
  });
  const zoomByWheel = useWheelZoom(gestureOptions);
  const { gesture: hold, shownSession } = useHoldToCompare(
    liveSession,
    activeCount,
  );
  const liveFrame = useDerivedValue(
    () => draggedFrame.get() ?? restingFrame.get(),
  );
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(20)
    .onStart(() => {
      "worklet";
      scheduleOnRN(commitReset);
    });

  const frameRect = getRestingFrame(session, width, height);
  const actions = listCropActions({
    session,
    frameRect,
    onMove: commitCrop,
    onReset: commitReset,
  });

  return (
    <GestureDetector
      gesture={Gesture.Simultaneous(...gestures, hold, doubleTap)}
    >
      <View
        accessible
        role="img"
        aria-label="Crop area"
        accessibilityHint="Drag to move the photo, pinch to zoom, double-tap to reset"
        onWheel={zoomByWheel}
        style={styles.stage}
        {...createActionProps(actions)}
      >
        <LivePicture
          picture={picture}
          liveSession={shownSession}
          frameRect={liveFrame}
          width={width}
          height={height}
        />
        <View
          testID="crop-frame"
          style={[
            styles.frame,
            {
              left: frameRect.x,
              top: frameRect.y,
              width: frameRect.width,
              height: frameRect.height,
            },
          ]}
        >
          {showsSafeZones &&
            range(session.slideCount).map((slideIndex) => (
              <SafeZoneOverlay
                key={slideIndex}
                presetId={session.presetId}
                width={frameRect.width / session.slideCount}
                height={frameRect.height}
              />
            ))}
        </View>
        <CropFrame
          liveFrame={liveFrame}
          activeGestureCount={activeCount}
          session={session}
          width={width}
          height={height}
        />
      </View>
    </GestureDetector>
  );
}

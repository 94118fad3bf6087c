import { useRef } from "react";
import { zoomCrop } from "../utils/cropGestures";

const ZOOM_PER_WHEEL_PIXEL = 0.002;
// A wheel has no end event; a pause this long ends the gesture and its undo step.
const WHEEL_END_DELAY_MS = 150;

export default function useWheelZoom({ liveSession, restingFrame, onEnd }) {
  const timeoutId = useRef(null);

  return function zoomByWheel({ nativeEvent: { offsetX, offsetY, deltaY } }) {
    const factor = Math.exp(-deltaY * ZOOM_PER_WHEEL_PIXEL);
    liveSession.set(
      zoomCrop(
        liveSession.get(),
        restingFrame.get(),
        { x: offsetX, y: offsetY },
        factor,
      ),
    );
    clearTimeout(timeoutId.current);
    timeoutId.current = setTimeout(
      () => onEnd(liveSession.get()),
      WHEEL_END_DELAY_MS,
    );
  };
}

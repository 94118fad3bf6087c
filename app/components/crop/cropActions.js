import { panCrop, zoomCrop } from "../../utils/cropGestures";
import { dragHandle } from "../../utils/cropHandles";

const MOVE_DISTANCE = 16;
const ZOOM_FACTOR = 1.15;
const BOTTOM_RIGHT_HANDLE = { x: 1, y: 1 };

/** The keyboard and screen-reader alternatives to the crop gestures. */
export function listCropActions({ session, frameRect, onMove, onReset }) {
  const center = {
    x: frameRect.x + frameRect.width / 2,
    y: frameRect.y + frameRect.height / 2,
  };
  const zoomBy = (factor) =>
    onMove(zoomCrop(session, frameRect, center, factor));
  const panBy = (x, y) => onMove(panCrop(session, frameRect, { x, y }));
  const resizeBy = (x, y) =>
    onMove(
      dragHandle(session, frameRect, BOTTOM_RIGHT_HANDLE, { x, y }).session,
    );

  const moveActions = [
    ["Zoom in", ["+", "="], () => zoomBy(ZOOM_FACTOR)],
    ["Zoom out", ["-"], () => zoomBy(1 / ZOOM_FACTOR)],
    ["Move photo left", ["ArrowLeft"], () => panBy(-MOVE_DISTANCE, 0)],
    ["Move photo right", ["ArrowRight"], () => panBy(MOVE_DISTANCE, 0)],
    ["Move photo up", ["ArrowUp"], () => panBy(0, -MOVE_DISTANCE)],
    ["Move photo down", ["ArrowDown"], () => panBy(0, MOVE_DISTANCE)],
    ["Reset crop", ["0"], onReset],
  ];
  const resizeActions = [
    ["Make frame narrower", ["["], () => resizeBy(-MOVE_DISTANCE, 0)],
    ["Make frame shorter", ["]"], () => resizeBy(0, -MOVE_DISTANCE)],
  ];
  const actions =
    session.presetId === "free"
      ? [...moveActions, ...resizeActions]
      : moveActions;
  return actions.map(([label, keys, run]) => ({
    name: label,
    label,
    keys,
    run,
  }));
}

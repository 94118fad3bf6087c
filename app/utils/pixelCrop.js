import { getLockedRatio, rotateSize, shrinkToRatio } from "./aspectRatio";
import { getCropBox, resizeCrop, setCropBox } from "./cropGeometry";
import { clamp } from "./math";

// A longer move to the JPEG block grid would visibly change the composition.
const MAX_GRID_SHIFT_FRACTION = 0.02;

function getPixelSize(session) {
  "worklet";
  const { rotation, slideCount } = session;
  const box = getCropBox(session);
  const ratio = session.padMode === "none" ? getLockedRatio(session) : null;
  const size = ratio
    ? rotateSize(
        shrinkToRatio(rotateSize(box, rotation), ratio, slideCount),
        rotation,
      )
    : box;
  return {
    width: clamp(Math.floor(size.width), 1, session.sourceWidth),
    height: clamp(Math.floor(size.height), 1, session.sourceHeight),
  };
}

/** Which corner of the crop, on the upright source, becomes the output's top left. */
function getOriginCorner({ rotation, flipH, flipV }) {
  "worklet";
  const isTransposed = rotation % 180 !== 0;
  return {
    isRight: rotation >= 180 !== (isTransposed ? flipV : flipH),
    isBottom:
      (rotation === 90 || rotation === 180) !== (isTransposed ? flipH : flipV),
  };
}

/** Moves the interval `start`…`start + length` so that its origin edge lies on a grid line, if one is near. */
function alignToGrid({ start, length, limit, step, offset, isOriginAtEnd }) {
  "worklet";
  const edge = isOriginAtEnd ? start + length : start;
  const backwardShift =
    Math.floor((edge - offset) / step) * step + offset - edge;
  const allowedShifts = [backwardShift, backwardShift + step]
    .filter((shift) => start + shift >= 0 && start + shift + length <= limit)
    .filter((shift) => Math.abs(shift) <= length * MAX_GRID_SHIFT_FRACTION);
  // Ties go in opposite directions for the two edges, so flipping twice restores the crop.
  if (isOriginAtEnd) allowedShifts.reverse();
  allowedShifts.sort((a, b) => Math.abs(a) - Math.abs(b));
  return start + (allowedShifts[0] ?? 0);
}

/** The crop in whole pixels of the upright source, with its origin on the JPEG block grid where possible. */
export function getPixelCrop(session) {
  "worklet";
  const { sourceWidth, sourceHeight, blockGrid } = session;
  const { centerX, centerY } = getCropBox(session);
  const { width, height } = getPixelSize(session);
  const x = clamp(Math.round(centerX - width / 2), 0, sourceWidth - width);
  const y = clamp(Math.round(centerY - height / 2), 0, sourceHeight - height);
  if (!blockGrid || session.straighten !== 0) return { x, y, width, height };

  const { isRight, isBottom } = getOriginCorner(session);
  return {
    x: alignToGrid({
      start: x,
      length: width,
      limit: sourceWidth,
      step: blockGrid.stepX,
      offset: blockGrid.offsetX,
      isOriginAtEnd: isRight,
    }),
    y: alignToGrid({
      start: y,
      length: height,
      limit: sourceHeight,
      step: blockGrid.stepY,
      offset: blockGrid.offsetY,
      isOriginAtEnd: isBottom,
    }),
    width,
    height,
  };
}

/** Writes the pixel crop back to `cropRect`, so that the screen shows exactly the pixels that get saved. */
export function snapCropToPixels(session) {
  "worklet";
  const { x, y, width, height } = getPixelCrop(session);
  if (session.straighten !== 0) {
    // A straightened crop is resampled, so only its size has to be whole.
    const box = getCropBox(session);
    return setCropBox(session, {
      ...box,
      width: Math.min(width, box.width),
      height: Math.min(height, box.height),
    });
  }
  return setCropBox(session, {
    centerX: x + width / 2,
    centerY: y + height / 2,
    width,
    height,
  });
}

/** The crop's size relative to the largest possible one: 1 when fully zoomed out. */
export function getCropFraction(session) {
  "worklet";
  const size = getPixelSize(session);
  const maxSize = getPixelSize(resizeCrop(session, 1));
  return Math.min(
    1,
    Math.max(size.width / maxSize.width, size.height / maxSize.height),
  );
}

import {
  clampRect,
  getReduction,
  getRelativeRect,
  roundRectOutward,
  scaleRect,
} from "../rects";

// Past this, averaging 2×2 pixels first is both faster and closer to Lanczos3.
const MAX_FILTER_REDUCTION = 2.35;
// The radius of a cubic filter that is widened to that reduction.
const FILTER_MARGIN = 5;

/**
 * Plans a Region: copy `inputRect`, halve it `halvingCount` times, then filter `reducedRect` of the result.
 * `inputRect` is aligned so that every Region of the same `bounds` averages the same groups of pixels.
 */
export function planReduction({ rect, bounds, size }) {
  "worklet";
  const halvingCount = Math.max(
    0,
    Math.ceil(Math.log2(getReduction({ rect, size }) / MAX_FILTER_REDUCTION)),
  );
  const scale = 2 ** -halvingCount;
  const paddedRect = roundRectOutward(
    scaleRect(getRelativeRect(rect, bounds), scale, scale),
    FILTER_MARGIN,
  );
  const { x, y, width, height } = scaleRect(paddedRect, 1 / scale, 1 / scale);
  const inputRect = clampRect(
    { x: bounds.x + x, y: bounds.y + y, width, height },
    bounds,
  );
  return {
    inputRect,
    halvingCount,
    reducedRect: scaleRect(getRelativeRect(rect, inputRect), scale, scale),
  };
}

import { clamp, snapToInteger } from "../utils/math";

function createRect(left, top, right, bottom) {
  "worklet";
  return { x: left, y: top, width: right - left, height: bottom - top };
}

export function getSizeRect({ width, height }) {
  "worklet";
  return createRect(0, 0, width, height);
}

/** The smallest whole-pixel rect that holds `rect` with `margin` pixels on every side. */
export function roundRectOutward({ x, y, width, height }, margin = 0) {
  "worklet";
  return createRect(
    Math.floor(snapToInteger(x)) - margin,
    Math.floor(snapToInteger(y)) - margin,
    Math.ceil(snapToInteger(x + width)) + margin,
    Math.ceil(snapToInteger(y + height)) + margin,
  );
}

/** The part of `rect` inside `bounds`. Never empty: when they are disjoint, the nearest row or column of `bounds`. */
export function clampRect(rect, bounds) {
  "worklet";
  const right = bounds.x + bounds.width;
  const bottom = bounds.y + bounds.height;
  const left = clamp(rect.x, bounds.x, right - 1);
  const top = clamp(rect.y, bounds.y, bottom - 1);
  return createRect(
    left,
    top,
    clamp(rect.x + rect.width, left + 1, right),
    clamp(rect.y + rect.height, top + 1, bottom),
  );
}

export function scaleRect({ x, y, width, height }, scaleX, scaleY) {
  "worklet";
  return {
    x: snapToInteger(x * scaleX),
    y: snapToInteger(y * scaleY),
    width: snapToInteger(width * scaleX),
    height: snapToInteger(height * scaleY),
  };
}

/** The smallest rect that holds `rect` and consists of whole cells of a grid that starts at the origin. */
export function alignRect(rect, { width, height }) {
  const cellRect = roundRectOutward(scaleRect(rect, 1 / width, 1 / height));
  return scaleRect(cellRect, width, height);
}

/** Converts `rect` from an image of `fromSize` to a copy of that image at `toSize`. */
export function resizeRect(rect, fromSize, toSize) {
  return scaleRect(
    rect,
    toSize.width / fromSize.width,
    toSize.height / fromSize.height,
  );
}

export function getRelativeRect(rect, origin) {
  "worklet";
  return { ...rect, x: rect.x - origin.x, y: rect.y - origin.y };
}

/** Whether reading `rect` at `size` is a copy of whole pixels. */
export function isPixelCopy(rect, size) {
  "worklet";
  return (
    Number.isInteger(rect.x) &&
    Number.isInteger(rect.y) &&
    rect.width === size.width &&
    rect.height === size.height
  );
}

/** Pixels of `rect` for each pixel of `size`. Rounded, so that the tiles of one picture agree on it. */
export function getReduction({ rect, size }) {
  "worklet";
  return Math.fround(
    Math.max(rect.width / size.width, rect.height / size.height),
  );
}

export function uniteRects(rects) {
  return createRect(
    Math.min(...rects.map((rect) => rect.x)),
    Math.min(...rects.map((rect) => rect.y)),
    Math.max(...rects.map((rect) => rect.x + rect.width)),
    Math.max(...rects.map((rect) => rect.y + rect.height)),
  );
}

/** The bounding box of `rect` after the row-major affine `matrix`. */
export function transformRect({ x, y, width, height }, [a, b, c, d, e, f]) {
  return {
    x: snapToInteger(
      a * x + b * y + c + Math.min(0, a * width) + Math.min(0, b * height),
    ),
    y: snapToInteger(
      d * x + e * y + f + Math.min(0, d * width) + Math.min(0, e * height),
    ),
    width: snapToInteger(Math.abs(a * width) + Math.abs(b * height)),
    height: snapToInteger(Math.abs(d * width) + Math.abs(e * height)),
  };
}

export function scaleSize({ width, height }, scale) {
  "worklet";
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

/** Reduces `size` until its long side is at most `longSide`. */
export function limitSize(size, longSide) {
  "worklet";
  return scaleSize(
    size,
    Math.min(1, longSide / Math.max(size.width, size.height)),
  );
}

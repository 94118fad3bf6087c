// Normalized coordinates lose about 1e-12 on the round trip to pixels.
const INTEGER_TOLERANCE = 1e-6;

export function clamp(value, min, max) {
  "worklet";
  return Math.min(Math.max(value, min), max);
}

/** Removes floating-point error from a value that is meant to be an integer. */
export function snapToInteger(value) {
  "worklet";
  const nearest = Math.round(value) + 0; // Adding 0 turns -0 into 0.
  return Math.abs(value - nearest) < INTEGER_TOLERANCE ? nearest : value;
}

export function convertToRadians(degrees) {
  "worklet";
  return (degrees * Math.PI) / 180;
}

/** The largest rect of `aspectRatio` (width / height) that is centered inside `bounds`. */
export function fitRectInside(aspectRatio, bounds) {
  "worklet";
  const width = Math.min(bounds.width, bounds.height * aspectRatio);
  const height = width / aspectRatio;
  return {
    x: bounds.x + (bounds.width - width) / 2,
    y: bounds.y + (bounds.height - height) / 2,
    width,
    height,
  };
}

export function findGreatestCommonDivisor(a, b) {
  return b === 0 ? a : findGreatestCommonDivisor(b, a % b);
}

export function roundRect({ x, y, width, height }) {
  "worklet";
  return {
    x: Math.round(x),
    y: Math.round(y),
    width: Math.max(1, Math.round(width)),
    height: Math.max(1, Math.round(height)),
  };
}

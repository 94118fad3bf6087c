// A normalized rect is { x, y, w, h }, in fractions of its bounds.

export const FULL_RECT = { x: 0, y: 0, w: 1, h: 1 };

/** Expresses `rect` as fractions of `bounds`. */
export function normalizeRect(rect, bounds) {
  return {
    x: (rect.x - bounds.x) / bounds.width,
    y: (rect.y - bounds.y) / bounds.height,
    w: rect.width / bounds.width,
    h: rect.height / bounds.height,
  };
}

/** The inverse of normalizeRect. */
export function denormalizeRect({ x, y, w, h }, bounds) {
  return {
    x: bounds.x + x * bounds.width,
    y: bounds.y + y * bounds.height,
    width: w * bounds.width,
    height: h * bounds.height,
  };
}

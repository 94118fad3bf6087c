export function getBottom(rect) {
  return rect.y + rect.height;
}

export function getRight(rect) {
  return rect.x + rect.width;
}

export function getCenter(rect) {
  return { x: rect.x + rect.width / 2, y: rect.y + rect.height / 2 };
}

export function createSquare(x, y, side) {
  return { x, y, width: side, height: side };
}

/** Returns a rect of the given width and ratio (width/height) with the same center as `bounds`. */
export function centerRect(bounds, width, ratio) {
  const center = getCenter(bounds);
  const height = width / ratio;
  return { x: center.x - width / 2, y: center.y - height / 2, width, height };
}

export function getCoverRect(bounds, ratio) {
  const width = Math.max(bounds.width, bounds.height * ratio);
  return centerRect(bounds, width, ratio);
}

export function intersectRects(a, b) {
  const x = Math.max(a.x, b.x);
  const y = Math.max(a.y, b.y);
  return {
    x,
    y,
    width: Math.min(getRight(a), getRight(b)) - x,
    height: Math.min(getBottom(a), getBottom(b)) - y,
  };
}

/** Scales a rect into a view's position and size. Whole points keep a pager's slides aligned. */
export function getScaledBox({ x, y, width, height }, scale) {
  return {
    left: Math.round(x * scale),
    top: Math.round(y * scale),
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

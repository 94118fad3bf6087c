// SVG path data for the crop frame. Lines lie just outside the rect, so they hide none of the picture.

const HANDLE_LENGTH = 18;
const HANDLE_OFFSET = 1.5;

export function buildOutlinePath({ x, y, width, height }) {
  "worklet";
  return `M${x - 0.5} ${y - 0.5}h${width + 1}v${height + 1}h${-width - 1}Z`;
}

export function buildGridPath({ x, y, width, height }, columnCount, rowCount) {
  "worklet";
  let path = "";
  for (let column = 1; column < columnCount; column += 1) {
    path += `M${x + (width * column) / columnCount} ${y}v${height}`;
  }
  for (let row = 1; row < rowCount; row += 1) {
    path += `M${x} ${y + (height * row) / rowCount}h${width}`;
  }
  return path;
}

export function buildHandlesPath({ x, y, width, height }) {
  "worklet";
  const length = Math.min(HANDLE_LENGTH, width / 2, height / 2);
  const left = x - HANDLE_OFFSET;
  const top = y - HANDLE_OFFSET;
  const right = x + width + HANDLE_OFFSET;
  const bottom = y + height + HANDLE_OFFSET;
  const middleX = x + (width - length) / 2;
  const middleY = y + (height - length) / 2;
  return [
    `M${left} ${top + length}V${top}h${length}`,
    `M${right} ${top + length}V${top}h${-length}`,
    `M${left} ${bottom - length}V${bottom}h${length}`,
    `M${right} ${bottom - length}V${bottom}h${-length}`,
    `M${middleX} ${top}h${length}M${middleX} ${bottom}h${length}`,
    `M${left} ${middleY}v${length}M${right} ${middleY}v${length}`,
  ].join("");
}

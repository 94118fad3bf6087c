/** The row-major matrix from stored to upright pixels for an EXIF `orientation`. `width` and `height` are upright. */
export function getOrientationMatrix(orientation, { width, height }) {
  const affineRows = {
    1: [1, 0, 0, 0, 1, 0],
    2: [-1, 0, width, 0, 1, 0],
    3: [-1, 0, width, 0, -1, height],
    4: [1, 0, 0, 0, -1, height],
    5: [0, 1, 0, 1, 0, 0],
    6: [0, -1, width, 1, 0, 0],
    7: [0, -1, width, -1, 0, height],
    8: [0, 1, 0, -1, 0, height],
  };
  return [...affineRows[orientation], 0, 0, 1];
}

// A plane is `{ width, height, values }`, with one number per pixel, row by row.

export function createPlane({ width, height }) {
  return { width, height, values: new Float32Array(width * height) };
}

export function getPlaneMean({ values }) {
  let sum = 0;
  for (let index = 0; index < values.length; index += 1) sum += values[index];
  return sum / values.length;
}

export function scalePlane(plane, factor) {
  const result = createPlane(plane);
  for (let index = 0; index < plane.values.length; index += 1) {
    result.values[index] = plane.values[index] * factor;
  }
  return result;
}

/** Averages 2×2 blocks. An odd last row or column is repeated. */
export function halvePlane({ width, height, values }) {
  const result = createPlane({
    width: Math.ceil(width / 2),
    height: Math.ceil(height / 2),
  });
  let resultIndex = 0;
  for (let y = 0; y < height; y += 2) {
    const downStep = y + 1 < height ? width : 0;
    for (let x = 0; x < width; x += 2) {
      const left = y * width + x;
      const right = x + 1 < width ? left + 1 : left;
      const lowerSum = values[left + downStep] + values[right + downStep];
      result.values[resultIndex] =
        (values[left] + values[right] + lowerSum) / 4;
      resultIndex += 1;
    }
  }
  return result;
}

/** Blurs along rows, and transposes the result so that a second call blurs the columns. */
function blurRowsAndTranspose({ width, height, values }) {
  const result = createPlane({ width: height, height: width });
  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) {
      const index = y * width + x;
      const previous = values[x > 0 ? index - 1 : index];
      const next = values[x + 1 < width ? index + 1 : index];
      result.values[x * height + y] = (previous + 2 * values[index] + next) / 4;
    }
  }
  return result;
}

/** A 3×3 binomial blur. */
export function blurPlane(plane) {
  return blurRowsAndTranspose(blurRowsAndTranspose(plane));
}

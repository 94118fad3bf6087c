import { multiplyMatrices } from "../matrix";
import { createPlane, getPlaneMean } from "./planes";

// An exponent under 1 lifts shadows, where a dark subject's detail would otherwise count for little.
const TONE_EXPONENT = 0.6;
const TONE_CURVE = Array.from(
  { length: 256 },
  (_, level) => 255 * (level / 255) ** TONE_EXPONENT,
);
// Added to each variance, so that the noise of a nearly constant channel is not amplified.
const VARIANCE_FLOOR = 200;
const TRANSPARENT_LIGHTNESS = 128;
const ITERATION_COUNT = 16;
const AXES = [0, 1, 2];

function createMatrix(getEntry) {
  return AXES.flatMap((row) => AXES.map((column) => getEntry(row, column)));
}

/** The inverse square root of a symmetric positive-definite 3×3 matrix, by Newton-Schulz iteration. */
function getInverseSquareRoot(matrix) {
  const identity = createMatrix((row, column) => Number(row === column));
  const trace = matrix[0] + matrix[4] + matrix[8];
  let root = matrix.map((value) => value / trace);
  let inverse = identity;
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration += 1) {
    const product = multiplyMatrices(inverse, root);
    const correction = product.map(
      (value, index) => (3 * identity[index] - value) / 2,
    );
    root = multiplyMatrices(root, correction);
    inverse = multiplyMatrices(correction, inverse);
  }
  return inverse.map((value) => value / Math.sqrt(trace));
}

/** Lightness, red-green and yellow-blue planes. Transparent pixels become gray. */
function splitOpponentColors(rgbaBytes, size) {
  const planes = AXES.map(() => createPlane(size));
  const [lightness, redGreen, yellowBlue] = planes.map(({ values }) => values);
  for (let index = 0; index < lightness.length; index += 1) {
    const alpha = rgbaBytes[index * 4 + 3] / 255;
    const red = TONE_CURVE[rgbaBytes[index * 4]] * alpha;
    const green = TONE_CURVE[rgbaBytes[index * 4 + 1]] * alpha;
    const blue = TONE_CURVE[rgbaBytes[index * 4 + 2]] * alpha;
    lightness[index] =
      (red + 2 * green + blue) / 4 + TRANSPARENT_LIGHTNESS * (1 - alpha);
    redGreen[index] = red - green;
    yellowBlue[index] = (red + green) / 2 - blue;
  }
  return planes;
}

function getMeanProduct({ values: first }, { values: second }) {
  let sum = 0;
  for (let index = 0; index < first.length; index += 1) {
    sum += first[index] * second[index];
  }
  return sum / first.length;
}

function getCovariance(planes) {
  const means = planes.map(getPlaneMean);
  return createMatrix(
    (row, column) =>
      getMeanProduct(planes[row], planes[column]) -
      means[row] * means[column] +
      (row === column ? VARIANCE_FLOOR : 0),
  );
}

/**
 * Three opponent color planes, lightness first, decorrelated and scaled to about unit variance
 * (ZCA whitening). A color then stands out by how unusual it is in this picture.
 */
export function whitenColors(rgbaBytes, size) {
  const planes = splitOpponentColors(rgbaBytes, size);
  const [xx, xy, xz, yx, yy, yz, zx, zy, zz] = getInverseSquareRoot(
    getCovariance(planes),
  );
  const [valuesX, valuesY, valuesZ] = planes.map(({ values }) => values);
  for (let index = 0; index < valuesX.length; index += 1) {
    const x = valuesX[index];
    const y = valuesY[index];
    const z = valuesZ[index];
    valuesX[index] = xx * x + xy * y + xz * z;
    valuesY[index] = yx * x + yy * y + yz * z;
    valuesZ[index] = zx * x + zy * y + zz * z;
  }
  return planes;
}

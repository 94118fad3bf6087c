// Matrices are 3×3 and row-major. XYZ is relative to D50 (Bradford-adapted), as in ICC profiles.
import { multiplyMatrices } from "../../matrix";

// prettier-ignore
export const SRGB_TO_XYZ = [
  0.436066, 0.385147, 0.143066,
  0.222488, 0.716873, 0.060608,
  0.013916, 0.097076, 0.714096,
];

// prettier-ignore
export const DISPLAY_P3_TO_XYZ = [
  0.515102, 0.291965, 0.157153,
  0.241182, 0.692236, 0.066582,
  -0.001049, 0.041882, 0.784378,
];

// prettier-ignore
export const BT2020_TO_XYZ = [
  0.673459, 0.165661, 0.1251,
  0.279033, 0.675338, 0.045629,
  -0.001931, 0.029979, 0.797162,
];

// prettier-ignore
const XYZ_TO_SRGB = [
  3.134112, -1.617392, -0.490633,
  -0.978787, 1.91628, 0.033455,
  0.071983, -0.228986, 1.405385,
];

const IDENTITY = [1, 0, 0, 0, 1, 0, 0, 0, 1];
// Vendors round sRGB's primaries differently, by up to a few thousandths.
const SRGB_TOLERANCE = 0.005;
const MAX_WHITE_ERROR = 0.1;

export function getMatrixToLinearSrgb(toXyz) {
  return multiplyMatrices(XYZ_TO_SRGB, toXyz);
}

export function isSrgbGamut(toLinearSrgb) {
  return toLinearSrgb.every(
    (value, index) => Math.abs(value - IDENTITY[index]) <= SRGB_TOLERANCE,
  );
}

/** A primary lies outside sRGB when it needs a negative amount of an sRGB primary. */
export function exceedsSrgbGamut(toLinearSrgb) {
  return toLinearSrgb.some((value) => value < -SRGB_TOLERANCE);
}

/** Whether the primaries add up to white, as those of an undamaged profile do. */
export function isPlausibleGamut(toLinearSrgb) {
  return [0, 3, 6].every((rowStart) => {
    const [red, green, blue] = toLinearSrgb.slice(rowStart, rowStart + 3);
    return Math.abs(red + green + blue - 1) < MAX_WHITE_ERROR;
  });
}

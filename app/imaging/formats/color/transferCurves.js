// A transfer curve maps an encoded value x to linear light: x < d ? c·x + f : (a·x + b)^g + e.
import { minBy, range } from "es-toolkit";

export function createGammaTransfer(gamma) {
  return { g: gamma, a: 1, b: 0, c: 0, d: 0, e: 0, f: 0 };
}

export const SRGB_TRANSFER = {
  ...createGammaTransfer(2.4),
  a: 1 / 1.055,
  b: 0.055 / 1.055,
  c: 1 / 12.92,
  d: 0.04045,
};

const BT709_TRANSFER = {
  ...createGammaTransfer(1 / 0.45),
  a: 1 / 1.099,
  b: 0.099 / 1.099,
  c: 1 / 4.5,
  d: 0.081,
};

// CIE L*, as used by eciRGB v2.
const LIGHTNESS_TRANSFER = {
  ...createGammaTransfer(3),
  a: 1 / 1.16,
  b: 0.16 / 1.16,
  c: 1 / 9.033,
  d: 0.08,
};

const SAMPLE_POSITIONS = range(33).map((index) => index / 32);
// Compact sRGB profiles approximate the curve with a short table, which is up to one level off.
const MATCH_TOLERANCE = 1.5 / 255;

export function evaluateTransfer({ g, a, b, c, d, e, f }, x) {
  return x < d ? c * x + f : Math.max(0, a * x + b) ** g + e;
}

function encodeSrgb(linearValue) {
  const { g, a, b, c, d } = SRGB_TRANSFER;
  return linearValue < c * d
    ? linearValue / c
    : (linearValue ** (1 / g) - b) / a;
}

/** The largest difference, in sRGB-encoded units, between `transfer` and the function `getLinearValue`. */
function measureError(transfer, getLinearValue) {
  const errors = SAMPLE_POSITIONS.map((x) =>
    Math.abs(
      encodeSrgb(evaluateTransfer(transfer, x)) - encodeSrgb(getLinearValue(x)),
    ),
  );
  return Math.max(...errors);
}

export function isSrgbTransfer(transfer) {
  const getLinearValue = (x) => evaluateTransfer(transfer, x);
  return measureError(SRGB_TRANSFER, getLinearValue) <= MATCH_TOLERANCE;
}

/** Whether the curve rises from about 0 to about 1, as the curve of an undamaged profile does. */
export function isPlausibleTransfer(transfer) {
  const [black, gray, white] = [0, 0.5, 1].map((x) =>
    evaluateTransfer(transfer, x),
  );
  return (
    Object.values(transfer).every(Number.isFinite) &&
    Math.abs(black) < 0.1 &&
    Math.abs(white - 1) < 0.1 &&
    gray > 0.05 &&
    gray < 0.8
  );
}

/** The standard or pure gamma curve nearest to a tabulated curve, given as the function `getLinearValue`. */
export function fitTransfer(getLinearValue) {
  const getError = (transfer) => measureError(transfer, getLinearValue);
  if (getError(SRGB_TRANSFER) <= MATCH_TOLERANCE) return SRGB_TRANSFER;
  const gammaTransfers = range(100, 301, 2).map((hundredths) =>
    createGammaTransfer(hundredths / 100),
  );
  return minBy(
    [SRGB_TRANSFER, BT709_TRANSFER, LIGHTNESS_TRANSFER, ...gammaTransfers],
    getError,
  );
}

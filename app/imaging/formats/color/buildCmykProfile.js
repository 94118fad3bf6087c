import { range } from "es-toolkit";

import {
  encodeFixedNumbers,
  encodeIccProfile,
  encodeTagData,
} from "./encodeIcc";

// Approximate CIELAB values of each overprint of solid inks on coated paper. Each row is one
// combination of cyan, magenta and yellow, first without black and then with it.
// prettier-ignore
const OVERPRINT_COLORS = [
  [100, 0, 0], [12, 1, 0], // no ink
  [95, -6, 95], [9, -2, 12], // Y
  [52, 81, -7], [4, 14, 3], // M
  [53, 74, 56], [4, 12, 6], // MY
  [62, -44, -50], [5, -8, -10], // C
  [57, -77, 34], [4, -12, 4], // CY
  [26, 24, -55], [1, 2, -4], // CM
  [23, 0, -2], [0, 0, 0], // CMY
];
const GRID_POINT_COUNT = 2;
const IDENTITY_MATRIX = [1, 0, 0, 0, 1, 0, 0, 0, 1];

// Cyan, magenta, yellow and black. An exponent below 1 darkens tints, as dot gain does.
const INK_EXPONENTS = [0.9, 0.9, 0.9, 1];
const LAB_EXPONENTS = [1, 1, 1];

function buildCurve(exponent) {
  return range(256).map((value) => Math.round(255 * (value / 255) ** exponent));
}

/** An ICC profile for a typical offset press, which interpolates between the overprints. */
export function buildCmykProfile() {
  const grid = OVERPRINT_COLORS.flatMap(([lightness, a, b]) => [
    Math.round(lightness * 2.55),
    a + 128,
    b + 128,
  ]);
  return encodeIccProfile("Coated offset press", ["scnr", "CMYK", "Lab "], {
    A2B0: encodeTagData(
      "mft1",
      [INK_EXPONENTS.length, LAB_EXPONENTS.length, GRID_POINT_COUNT, 0],
      encodeFixedNumbers(IDENTITY_MATRIX),
      ...INK_EXPONENTS.map(buildCurve),
      grid,
      ...LAB_EXPONENTS.map(buildCurve),
    ),
  });
}

import { memoize } from "es-toolkit";

import { buildJpeg, createIntegerGenerator } from "./buildJpeg";

// Just over the size from which a JPEG is split into bands, with a partial MCU on both axes.
const SIZE = { width: 1643, height: 1221 };

function getSmoothCoefficients(componentIndex, column, row) {
  const getRandomInteger = createIntegerGenerator(
    componentIndex + 3 * (column + 1000 * row),
  );
  const coefficients = new Array(64).fill(0);
  coefficients[0] = Math.round(
    120 * (Math.sin(column / 3 + componentIndex) + Math.sin(row / 2)),
  );
  for (const index of [1, 2, 3, 5])
    coefficients[index] = getRandomInteger(11) - 5;
  return coefficients;
}

const buildScan = memoize((restartInterval) =>
  buildJpeg({
    ...SIZE,
    restartInterval,
    getCoefficients: getSmoothCoefficients,
  }),
);

function encodeOrientationSegment(orientation) {
  const tiff = `4d4d002a 00000008 0001 0112 0003 00000001 000${orientation}0000 00000000`;
  return Buffer.from(
    `ffe1 0022 457869660000 ${tiff}`.replaceAll(" ", ""),
    "hex",
  );
}

/** A 2 MP JPEG of over 300 KB, whose coefficients are the same with and without a restart marker after each row. */
export function buildLargeJpeg({
  hasRestartMarkers = false,
  orientation = 1,
} = {}) {
  const bytes = buildScan(hasRestartMarkers ? Math.ceil(SIZE.width / 16) : 0);
  return Buffer.concat([
    bytes.subarray(0, 2),
    encodeOrientationSegment(orientation),
    bytes.subarray(2),
  ]);
}

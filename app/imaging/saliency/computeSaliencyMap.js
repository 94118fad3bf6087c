import { measureEnclosure } from "./measureEnclosure";
import { measureStructure } from "./measureStructure";
import { measureUniqueness } from "./measureUniqueness";
import { blurPlane, getPlaneMean, halvePlane, scalePlane } from "./planes";
import { whitenColors } from "./whitenColors";

/** Long side, in pixels, of the thumbnail that `computeSaliencyMap` expects. */
export const SALIENCY_INPUT_SIDE = 128;

/** From `npm run bench:crop -- DIRECTORY --fit`. See docs/subject-crop.md. */
export const FEATURE_WEIGHTS = {
  enclosure: 0.8,
  corner: 1.7,
  edge: -0.88,
  uniqueness: 1.18,
  centerDistance: -1.04,
  borderProximity: -1.48,
  verticalPosition: -0.54,
};

// How much texture counts against color when cells are compared.
const TEXTURE_SCALE = 3;
// Added to a measure, relative to its mean, before the logarithm.
const RELATIVE_FLOOR = 0.1;
// A mean under this is rounding noise in a featureless picture.
const MIN_MEAN = 1e-3;
// No cell counts for more than this many average cells, so one bright speck cannot outweigh a subject.
const MAX_RELATIVE_SALIENCY = 6;

function getLogRatios(plane) {
  const mean = Math.max(getPlaneMean(plane), MIN_MEAN);
  return blurPlane(plane).values.map((value) =>
    Math.log(value / mean + RELATIVE_FLOOR),
  );
}

/** Calls `getValue(x, y)` for each cell, with coordinates from -1 to 1. */
function mapCellPositions({ width, height, values }, getValue) {
  return values.map((_, index) =>
    getValue(
      (2 * (index % width) + 1) / width - 1,
      (2 * Math.floor(index / width) + 1) / height - 1,
    ),
  );
}

/** Returns `{ width, height, features }`: each feature's value in each 4×4 pixel cell, row by row. */
export function computeFeatureGrid(rgbaBytes, width, height) {
  const colors = whitenColors(rgbaBytes, { width, height });
  const halfSizeColors = colors.map(halvePlane);
  const cellColors = halfSizeColors.map(halvePlane);
  const fine = measureStructure([colors[0]], 4);
  const coarse = measureStructure(halfSizeColors, 2);
  const textures = [fine, coarse]
    .flatMap(({ horizontal, vertical }) => [horizontal, vertical])
    .map((plane) => scalePlane(plane, TEXTURE_SCALE));
  const descriptors = [...cellColors, ...textures].map(blurPlane);
  const [grid] = cellColors;
  return {
    width: grid.width,
    height: grid.height,
    features: {
      enclosure: getLogRatios(halvePlane(measureEnclosure(halfSizeColors))),
      corner: getLogRatios(blurPlane(fine.corner)),
      edge: getLogRatios(coarse.edge),
      uniqueness: getLogRatios(measureUniqueness(descriptors)),
      centerDistance: mapCellPositions(grid, Math.hypot),
      borderProximity: mapCellPositions(grid, (x, y) => x ** 4 + y ** 4),
      verticalPosition: mapCellPositions(grid, (x, y) => y),
    },
  };
}

/** A log-linear model: saliency is the exponential of the features' weighted sum, softly capped. */
export function combineFeatures({ width, height, features }, weights) {
  const values = new Array(width * height).fill(0);
  for (const [name, weight] of Object.entries(weights)) {
    const featureValues = features[name];
    for (let index = 0; index < values.length; index += 1) {
      values[index] += weight * featureValues[index];
    }
  }
  const uncapped = values.map((value) => Math.exp(value));
  const cap = MAX_RELATIVE_SALIENCY * getPlaneMean({ values: uncapped });
  return {
    width,
    height,
    values: uncapped.map((value) => value / (value + cap)),
  };
}

/** Estimates where people look in an RGBA thumbnail. Returns `{ width, height, values }`, row by row. */
export function computeSaliencyMap(rgbaBytes, width, height) {
  const featureGrid = computeFeatureGrid(rgbaBytes, width, height);
  return combineFeatures(featureGrid, FEATURE_WEIGHTS);
}

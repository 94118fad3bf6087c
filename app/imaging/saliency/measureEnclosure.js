import { createPlane, scalePlane } from "./planes";

// Each sweep carries levels around one more bend. More than four changes little in photos.
const SWEEP_COUNT = 4;

/** Lowers each interior level to that of its two neighbors visited before it, but not below its value. */
function sweepLevels(levels, { width, height, values }, step) {
  for (let row = 1; row < height - 1; row += 1) {
    const forwardIndex = row * width + 1;
    let index = step > 0 ? forwardIndex : values.length - 1 - forwardIndex;
    for (let column = 1; column < width - 1; column += 1) {
      const beside = levels[index - step];
      const aboveOrBelow = levels[index - step * width];
      const neighborLevel = beside < aboveOrBelow ? beside : aboveOrBelow;
      if (neighborLevel < levels[index]) {
        const value = values[index];
        levels[index] = neighborLevel > value ? neighborLevel : value;
      }
      index += step;
    }
  }
}

/** Morphological hole filling: how far each pixel lies below the lowest barrier between it and the border. */
function measureHoleDepth(plane) {
  const { width, height, values } = plane;
  const levels = values.slice();
  for (let row = 1; row < height - 1; row += 1) {
    levels.fill(Infinity, row * width + 1, (row + 1) * width - 1);
  }
  for (let sweep = 0; sweep < SWEEP_COUNT; sweep += 1) {
    sweepLevels(levels, plane, sweep % 2 === 0 ? 1 : -1);
  }
  for (let index = 0; index < levels.length; index += 1) {
    levels[index] -= values[index];
  }
  return { width, height, values: levels };
}

/**
 * How strongly each pixel is surrounded by higher or lower values, summed over `planes`.
 * Sky, ground and walls reach the border and score 0; an object in front of them does not.
 */
export function measureEnclosure(planes) {
  const result = createPlane(planes[0]);
  const negatedPlanes = planes.map((plane) => scalePlane(plane, -1));
  for (const plane of [...planes, ...negatedPlanes]) {
    const depths = measureHoleDepth(plane).values;
    for (let index = 0; index < depths.length; index += 1) {
      result.values[index] += depths[index];
    }
  }
  return result;
}

import { createPlane } from "./planes";

// In cells. Nearer cells probably belong to the same object, so they do not count as matches.
const EXCLUSION_RADIUS = 9;
// Each cell is compared with every third cell on each axis, which bounds the cost.
const SAMPLE_STEP = 3;

function describeCell(planes, x, y) {
  const index = y * planes[0].width + x;
  const descriptor = new Float32Array(planes.length);
  for (let axis = 0; axis < planes.length; axis += 1) {
    descriptor[axis] = planes[axis].values[index];
  }
  return { x, y, descriptor };
}

function listSamples(planes) {
  const samples = [];
  for (let y = 1; y < planes[0].height; y += SAMPLE_STEP) {
    for (let x = 1; x < planes[0].width; x += SAMPLE_STEP) {
      samples.push(describeCell(planes, x, y));
    }
  }
  return samples;
}

/** The summed descriptor distance to the two most similar distant samples; 0 when there are not two. */
function measureMatchDistance({ x, y, descriptor }, samples) {
  let best = Infinity;
  let second = Infinity;
  for (let sampleIndex = 0; sampleIndex < samples.length; sampleIndex += 1) {
    const sample = samples[sampleIndex];
    const offsetX = sample.x - x;
    const offsetY = sample.y - y;
    const squaredOffset = offsetX * offsetX + offsetY * offsetY;
    if (squaredOffset <= EXCLUSION_RADIUS * EXCLUSION_RADIUS) continue;

    let sum = 0;
    for (let axis = 0; axis < descriptor.length && sum < second; axis += 1) {
      const difference = descriptor[axis] - sample.descriptor[axis];
      sum += difference * difference;
    }
    if (sum < second) {
      second = Math.max(best, sum);
      best = Math.min(best, sum);
    }
  }
  return second === Infinity ? 0 : Math.sqrt(best) + Math.sqrt(second);
}

/**
 * How much each cell differs, over all `planes`, from its best matches in other parts of the picture.
 * Foliage, waves and tiles repeat, so they score low however busy they are.
 */
export function measureUniqueness(planes) {
  const samples = listSamples(planes);
  const result = createPlane(planes[0]);
  for (let y = 0; y < result.height; y += 1) {
    for (let x = 0; x < result.width; x += 1) {
      const cell = describeCell(planes, x, y);
      result.values[y * result.width + x] = measureMatchDistance(cell, samples);
    }
  }
  return result;
}

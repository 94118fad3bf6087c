const POSITION_STEP_COUNT = 100;
// Shares closer than this are equal, so that a featureless picture stays centered.
const SHARE_TOLERANCE = 1e-4;

/** Cumulative saliency along one axis: element i is the sum of the first i columns or rows. */
function accumulateAlongAxis({ width, height, values }, axis) {
  const sums = new Array((axis === "x" ? width : height) + 1).fill(0);
  for (let index = 0; index < values.length; index += 1) {
    const position = axis === "x" ? index % width : Math.floor(index / width);
    sums[position + 1] += values[index];
  }
  for (let index = 1; index < sums.length; index += 1) {
    sums[index] += sums[index - 1];
  }
  return sums;
}

/** The share of all saliency that lies before the normalized `position`. */
function getShareBefore(sums, position) {
  const cellCount = sums.length - 1;
  const cellPosition = Math.max(0, position * cellCount);
  const index = Math.min(Math.floor(cellPosition), cellCount - 1);
  const cellSum = sums[index + 1] - sums[index];
  return (sums[index] + cellSum * (cellPosition - index)) / sums[cellCount];
}

function findBestCenter(sums, windowLength) {
  const maxOffset = Math.max(0, 1 - windowLength) / 2;
  let best = { center: 0.5, share: 0 };
  for (let step = 0; step <= POSITION_STEP_COUNT; step += 1) {
    const offset = (maxOffset * step) / POSITION_STEP_COUNT;
    for (const center of [0.5 - offset, 0.5 + offset]) {
      const share =
        getShareBefore(sums, center + windowLength / 2) -
        getShareBefore(sums, center - windowLength / 2);
      if (share > best.share + SHARE_TOLERANCE) best = { center, share };
    }
  }
  return best.center;
}

/** The normalized center at which a window of normalized size `w` × `h` keeps the most saliency. */
export function findSubjectCenter(saliencyMap, { w, h }) {
  if (!saliencyMap) return { x: 0.5, y: 0.5 };
  return {
    x: findBestCenter(accumulateAlongAxis(saliencyMap, "x"), w),
    y: findBestCenter(accumulateAlongAxis(saliencyMap, "y"), h),
  };
}

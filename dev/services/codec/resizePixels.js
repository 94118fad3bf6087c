// Canvas 2D reduces with a bilinear filter, which aliases, so the browser's codec has a filter of its own.
// Pixels are 32-bit words, and two channels at a time are summed in the two halves of one integer.
const FILTER_RADIUS = 2;
// Sharper than Catmull-Rom's -0.5, to make up for the averaging in a reduced JPEG decode.
const CUBIC_A = -1;

const ALTERNATE_CHANNELS_MASK = 0x00ff00ff;
// Seven bits of weight leave nine for a channel in each half: room for an overshoot of 128 either way.
const WEIGHT_BITS = 7;
const WEIGHT_TOTAL = 1 << WEIGHT_BITS;
const OVERSHOOT = 128;
const BOTH_HALVES = 0x00010001;
const ROUNDING_SUMS = (WEIGHT_TOTAL / 2) * BOTH_HALVES;
const OUT_OF_RANGE_MASK = (0x8000 * BOTH_HALVES) | 0;
const CLAMPED_VALUES = Uint8ClampedArray.from(
  { length: 512 },
  (_, index) => index - OVERSHOOT,
);
const TAP_GROUP_SIZE = 4;
// The widest filter would have a ninth tap, whose weight is too small to pay for a third group.
const MAX_TAP_COUNT = 2 * TAP_GROUP_SIZE;

/** Keys' cubic convolution kernel. */
function getKernelWeight(distance) {
  const x = Math.abs(distance);
  if (x < 1) return ((CUBIC_A + 2) * x - (CUBIC_A + 3)) * x * x + 1;
  return x < FILTER_RADIUS ? CUBIC_A * (((x - 5) * x + 8) * x - 4) : 0;
}

/** For each of `outputLength` pixels across `start`…`start + length`: its first input pixel, and `tapCount` weights. */
function createFilter({ start, length, inputLength, outputLength }) {
  const step = length / outputLength;
  const kernelScale = Math.max(1, step);
  const tapCount = Math.min(
    inputLength,
    MAX_TAP_COUNT,
    Math.round(2 * FILTER_RADIUS * kernelScale),
  );
  const firstIndexes = new Int32Array(outputLength);
  const weightCount = TAP_GROUP_SIZE * Math.ceil(tapCount / TAP_GROUP_SIZE);
  const weights = new Int32Array(outputLength * weightCount);
  const runningSums = new Float64Array(tapCount + 1);

  for (let index = 0; index < outputLength; index += 1) {
    const center = start + (index + 0.5) * step - 0.5;
    const firstIndex = Math.max(
      0,
      Math.min(Math.ceil(center - tapCount / 2), inputLength - tapCount),
    );
    firstIndexes[index] = firstIndex;
    for (let tap = 0; tap < tapCount; tap += 1) {
      runningSums[tap + 1] =
        runningSums[tap] +
        getKernelWeight((firstIndex + tap - center) / kernelScale);
    }
    // Rounding the running sums, and not each weight, keeps the total exact.
    const scale = WEIGHT_TOTAL / runningSums[tapCount];
    for (let tap = 0; tap < tapCount; tap += 1) {
      weights[index * weightCount + tap] =
        Math.round(runningSums[tap + 1] * scale) -
        Math.round(runningSums[tap] * scale);
    }
  }
  return { firstIndexes, weights, weightCount, outputLength };
}

function clampChannelPair(sums) {
  const raisedSums = sums + OVERSHOOT * WEIGHT_TOTAL * BOTH_HALVES;
  return (
    CLAMPED_VALUES[(raisedSums & 0xffff) >>> WEIGHT_BITS] |
    (CLAMPED_VALUES[raisedSums >>> (16 + WEIGHT_BITS)] << 16)
  );
}

function packPixel(redBlue, greenAlpha) {
  if ((redBlue | greenAlpha) & OUT_OF_RANGE_MASK)
    return clampChannelPair(redBlue) | (clampChannelPair(greenAlpha) << 8);
  return (
    ((redBlue >> WEIGHT_BITS) & ALTERNATE_CHANNELS_MASK) |
    (((greenAlpha >> WEIGHT_BITS) & ALTERNATE_CHANNELS_MASK) << 8)
  );
}

/** Adds four rows of `input` from `rowIndex` on, each times its weight, to `sums`: two integers a pixel. */
function addWeightedRows(sums, input, rowIndex, weights, weightIndex) {
  const { imul, min } = Math;
  const mask = ALTERNATE_CHANNELS_MASK;
  const width = sums.length >> 1;
  // A row past the end only pads the group, and has no weight.
  const lastStart = input.length - width;
  const startA = rowIndex * width;
  const startB = min(startA + width, lastStart) | 0;
  const startC = min(startB + width, lastStart) | 0;
  const startD = min(startC + width, lastStart) | 0;
  const weightA = weights[weightIndex];
  const weightB = weights[weightIndex + 1];
  const weightC = weights[weightIndex + 2];
  const weightD = weights[weightIndex + 3];
  for (let x = 0; x < width; x += 1) {
    const a = input[startA + x];
    const b = input[startB + x];
    const c = input[startC + x];
    const d = input[startD + x];
    sums[2 * x] +=
      imul(a & mask, weightA) +
      imul(b & mask, weightB) +
      imul(c & mask, weightC) +
      imul(d & mask, weightD);
    sums[2 * x + 1] +=
      imul((a >> 8) & mask, weightA) +
      imul((b >> 8) & mask, weightB) +
      imul((c >> 8) & mask, weightC) +
      imul((d >> 8) & mask, weightD);
  }
}

function writeColumn(output, outputWidth, columnIndex, sums) {
  let offset = columnIndex;
  for (let index = 0; index < sums.length; index += 2) {
    output[offset] = packPixel(sums[index], sums[index + 1]);
    offset += outputWidth;
  }
}

/** Filters `input` vertically and transposes it, so that two calls filter both axes. */
function filterAndTranspose(
  input,
  width,
  { firstIndexes, weights, weightCount, outputLength },
) {
  const output = new Int32Array(width * outputLength);
  const sums = new Int32Array(2 * width);
  for (let index = 0; index < outputLength; index += 1) {
    sums.fill(ROUNDING_SUMS);
    for (let tap = 0; tap < weightCount; tap += TAP_GROUP_SIZE) {
      addWeightedRows(
        sums,
        input,
        firstIndexes[index] + tap,
        weights,
        index * weightCount + tap,
      );
    }
    writeColumn(output, outputLength, index, sums);
  }
  return output;
}

/** The words of `rect` of an image, at `size`. `rect` may be fractional. */
export function resizePixels({ words, width, height }, rect, size) {
  const rowFilter = createFilter({
    start: rect.x,
    length: rect.width,
    inputLength: width,
    outputLength: size.width,
  });
  const columnFilter = createFilter({
    start: rect.y,
    length: rect.height,
    inputLength: height,
    outputLength: size.height,
  });
  return filterAndTranspose(
    filterAndTranspose(words, width, columnFilter),
    size.height,
    rowFilter,
  );
}

function averageChannelPair(a, b, c, d) {
  const mask = ALTERNATE_CHANNELS_MASK;
  const sums = (a & mask) + (b & mask) + (c & mask) + (d & mask);
  return ((sums + 0x00020002) >> 2) & mask;
}

/** Averages each 2×2 pixels of an image. An odd last row or column is repeated. */
export function halvePixels({ words, width, height }) {
  const size = { width: Math.ceil(width / 2), height: Math.ceil(height / 2) };
  const output = new Int32Array(size.width * size.height);
  let outputIndex = 0;
  for (let y = 0; y < height; y += 2) {
    const upperRow = y * width;
    const lowerRow = Math.min(y + 1, height - 1) * width;
    for (let left = 0; left < width; left += 2) {
      const right = Math.min(left + 1, width - 1);
      const a = words[upperRow + left];
      const b = words[upperRow + right];
      const c = words[lowerRow + left];
      const d = words[lowerRow + right];
      output[outputIndex++] =
        averageChannelPair(a, b, c, d) |
        (averageChannelPair(a >> 8, b >> 8, c >> 8, d >> 8) << 8);
    }
  }
  return { words: output, ...size };
}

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
const INITIAL_SUMS = (OVERSHOOT + 0.5) * WEIGHT_TOTAL * 0x00010001;
const CLAMPED_VALUES = Uint8ClampedArray.from(
  { length: 512 },
  (_, index) => index - OVERSHOOT,
);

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
    Math.round(2 * FILTER_RADIUS * kernelScale),
  );
  const firstIndexes = new Int32Array(outputLength);
  const weights = new Int32Array(outputLength * tapCount);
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
      weights[index * tapCount + tap] =
        Math.round(runningSums[tap + 1] * scale) -
        Math.round(runningSums[tap] * scale);
    }
  }
  return { firstIndexes, weights, tapCount, inputLength, outputLength };
}

function clampChannelPair(sums) {
  return (
    CLAMPED_VALUES[(sums & 0xffff) >>> WEIGHT_BITS] |
    (CLAMPED_VALUES[sums >>> (16 + WEIGHT_BITS)] << 16)
  );
}

/** Filters each row of `input` and writes it as a column, so that two calls filter both axes. */
function filterAndTranspose(
  input,
  rowCount,
  { firstIndexes, weights, tapCount, inputLength, outputLength },
) {
  const output = new Int32Array(outputLength * rowCount);
  for (let column = 0; column < outputLength; column += 1) {
    const firstWeight = column * tapCount;
    for (
      let row = 0, offset = firstIndexes[column];
      row < rowCount;
      row += 1, offset += inputLength
    ) {
      let redBlue = INITIAL_SUMS;
      let greenAlpha = INITIAL_SUMS;
      for (let tap = 0; tap < tapCount; tap += 1) {
        const pixel = input[offset + tap];
        const weight = weights[firstWeight + tap];
        redBlue =
          (redBlue + Math.imul(weight, pixel & ALTERNATE_CHANNELS_MASK)) | 0;
        greenAlpha =
          (greenAlpha +
            Math.imul(weight, (pixel >> 8) & ALTERNATE_CHANNELS_MASK)) |
          0;
      }
      output[column * rowCount + row] =
        clampChannelPair(redBlue) | (clampChannelPair(greenAlpha) << 8);
    }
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
    filterAndTranspose(words, height, rowFilter),
    size.width,
    columnFilter,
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

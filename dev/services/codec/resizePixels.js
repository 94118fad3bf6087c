// Canvas 2D reduces with a bilinear filter, which aliases, so the browser's codec has a filter of its own.
export const FILTER_RADIUS = 2;
const CUBIC_A = -0.75;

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
  const radius = FILTER_RADIUS * kernelScale;
  const tapCount = Math.min(inputLength, Math.ceil(2 * radius));
  const firstIndexes = new Int32Array(outputLength);
  const weights = new Float32Array(outputLength * tapCount);

  for (let index = 0; index < outputLength; index += 1) {
    const center = start + (index + 0.5) * step - 0.5;
    const firstIndex = Math.max(
      0,
      Math.min(Math.ceil(center - radius), inputLength - tapCount),
    );
    const taps = Array.from({ length: tapCount }, (_, tap) =>
      getKernelWeight((firstIndex + tap - center) / kernelScale),
    );
    const total = taps.reduce((sum, weight) => sum + weight);
    firstIndexes[index] = firstIndex;
    weights.set(
      taps.map((weight) => weight / total),
      index * tapCount,
    );
  }
  return { firstIndexes, weights, tapCount, inputLength, outputLength };
}

/** Filters each row of `input` and writes it as a column, so that two calls filter both axes. */
function filterAndTranspose(
  input,
  rowCount,
  { firstIndexes, weights, tapCount, inputLength, outputLength },
) {
  const output = new Uint8ClampedArray(outputLength * rowCount * 4);
  for (let row = 0; row < rowCount; row += 1) {
    for (let column = 0; column < outputLength; column += 1) {
      let offset = (row * inputLength + firstIndexes[column]) * 4;
      let red = 0,
        green = 0,
        blue = 0,
        alpha = 0;
      for (let tap = 0; tap < tapCount; tap += 1, offset += 4) {
        const weight = weights[column * tapCount + tap];
        red += weight * input[offset];
        green += weight * input[offset + 1];
        blue += weight * input[offset + 2];
        alpha += weight * input[offset + 3];
      }
      const outputOffset = (column * rowCount + row) * 4;
      output[outputOffset] = red;
      output[outputOffset + 1] = green;
      output[outputOffset + 2] = blue;
      output[outputOffset + 3] = alpha;
    }
  }
  return output;
}

/** Keeps the color of transparent pixels from bleeding into their neighbors. */
export function premultiplyPixels(data) {
  for (let offset = 0; offset < data.length; offset += 4) {
    const opacity = data[offset + 3] / 255;
    data[offset] *= opacity;
    data[offset + 1] *= opacity;
    data[offset + 2] *= opacity;
  }
}

/** The RGBA bytes of `rect` of an ImageData, at `size`. `rect` may be fractional. */
export function resizePixels({ data, width, height }, rect, size) {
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
    filterAndTranspose(data, height, rowFilter),
    size.width,
    columnFilter,
  );
}

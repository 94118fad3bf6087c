import { clamp } from "../../utils/math";
import { MAX_COEFFICIENT, packValue, unpackValue } from "../jpeg/blockCoding";
import {
  BLOCK_LENGTH,
  BLOCK_SIDE,
  ZIGZAG_ORDER,
} from "../jpeg/coefficientOrder";

function getBasisValue(frequency, position) {
  const scale = frequency === 0 ? Math.SQRT1_2 / 2 : 1 / 2;
  return scale * Math.cos(((2 * position + 1) * frequency * Math.PI) / 16);
}

const FORWARD_DCT = Array.from({ length: BLOCK_LENGTH }, (_, index) =>
  getBasisValue(index >> 3, index & 7),
);
const INVERSE_DCT = Array.from({ length: BLOCK_LENGTH }, (_, index) =>
  getBasisValue(index & 7, index >> 3),
);

/** Multiplies each row of `input` by `basis` and stores it as a column, so two calls make a 2D transform. */
function transformRows(input, basis, output) {
  "worklet";
  for (let row = 0; row < BLOCK_SIDE; row++) {
    const inputStart = row * BLOCK_SIDE;
    for (let start = 0; start < BLOCK_LENGTH; start += BLOCK_SIDE) {
      let sum = 0;
      for (let index = 0; index < BLOCK_SIDE; index++) {
        sum += basis[start + index] * input[inputStart + index];
      }
      output[start + row] = sum;
    }
  }
}

/** Rounds the visible samples as a decoder does, and repeats the last visible column and row over the rest. */
function replaceHiddenSamples(samples, visibleWidth, visibleHeight) {
  "worklet";
  for (let index = 0; index < BLOCK_LENGTH; index++) {
    if (index >> 3 >= visibleHeight) {
      samples[index] = samples[index - BLOCK_SIDE];
    } else if ((index & 7) >= visibleWidth) {
      samples[index] = samples[index - 1];
    } else {
      samples[index] = clamp(Math.round(samples[index]), -128, 127);
    }
  }
}

/**
 * Encodes a block that the crop cuts through again, in place, from its visible samples alone.
 * Copying it would leave up to seven cropped-away columns or rows in the file.
 * `block` and `quantization` are in zigzag order. Returns the index of the last nonzero coefficient.
 */
export function reencodeEdgeBlock(
  block,
  quantization,
  visibleWidth,
  visibleHeight,
) {
  "worklet";
  const values = new Array(BLOCK_LENGTH).fill(0);
  const transposed = new Array(BLOCK_LENGTH).fill(0);
  for (let index = 0; index < BLOCK_LENGTH; index++) {
    values[ZIGZAG_ORDER[index]] =
      unpackValue(block[index]) * quantization[index];
  }
  transformRows(values, INVERSE_DCT, transposed);
  transformRows(transposed, INVERSE_DCT, values);
  replaceHiddenSamples(values, visibleWidth, visibleHeight);
  transformRows(values, FORWARD_DCT, transposed);
  transformRows(transposed, FORWARD_DCT, values);
  let lastIndex = 0;
  for (let index = 0; index < BLOCK_LENGTH; index++) {
    const value = Math.round(values[ZIGZAG_ORDER[index]] / quantization[index]);
    block[index] = packValue(clamp(value, -MAX_COEFFICIENT, MAX_COEFFICIENT));
    if (value !== 0) lastIndex = index;
  }
  return lastIndex;
}

// A JPEG stores a value as its size in bits and then those bits, inverted when it is negative.
// Blocks hold that form, packed as `bits << 4 | size`, so moving a coefficient needs no arithmetic.
// The two AC loops run millions of times on Hermes, which cannot inline, so they call nothing per value.
import { BLOCK_LENGTH } from "./coefficientOrder";
import { END_OF_BLOCK, SIXTEEN_ZEROS } from "./huffmanTable";
import { writeBits } from "./scanBits";

export const MAX_COEFFICIENT = 1023;

export function isValidDc(value) {
  "worklet";
  return value >= -1 - MAX_COEFFICIENT && value <= MAX_COEFFICIENT;
}

export function packValue(value) {
  "worklet";
  const size = 32 - Math.clz32(value < 0 ? -value : value);
  const bits = value < 0 ? value - 1 + (1 << size) : value;
  return (bits << 4) | size;
}

export function unpackValue(packedValue) {
  "worklet";
  const bits = packedValue >> 4;
  const size = packedValue & 15;
  if (size === 0) return 0;
  return bits >> (size - 1) ? bits : bits + 1 - (1 << size);
}

export function writeDcDifference(writer, encodeTable, difference) {
  "worklet";
  const packedValue = packValue(difference);
  const size = packedValue & 15;
  const entry = encodeTable[size];
  const code = ((entry >> 8) << size) | (packedValue >> 4);
  writeBits(writer, code, (entry & 0xff) + size);
}

export function writeEndOfBlock(writer, encodeTable) {
  "worklet";
  const entry = encodeTable[END_OF_BLOCK];
  writeBits(writer, entry >> 8, entry & 0xff);
}

/**
 * Reads the already validated AC coefficients at bit `start` into the zeroed `block`, through
 * `coefficientMap`. Returns the highest zigzag index written.
 */
export function readAcCoefficients(
  words,
  start,
  decodeTable,
  coefficientMap,
  block,
) {
  "worklet";
  const { targetIndexes, negationMasks } = coefficientMap;
  let position = start;
  let lastIndex = 0;
  for (let index = 1; index < BLOCK_LENGTH; index++) {
    const wordIndex = position >>> 5;
    const shift = position & 31;
    const bits =
      (words[wordIndex] << shift) |
      ((words[wordIndex + 1] >>> 1) >>> (31 - shift));
    const entry = decodeTable[bits >>> 16];
    const codeLength = entry >> 8;
    const size = entry & 15;
    position += codeLength + size;
    index += (entry >> 4) & 15;

    if (size > 0) {
      const valueBits =
        ((bits << codeLength) ^ negationMasks[index]) >>> (32 - size);
      const targetIndex = targetIndexes[index];
      block[targetIndex] = (valueBits << 4) | size;
      if (targetIndex > lastIndex) lastIndex = targetIndex;
    } else if ((entry & 0xff) === END_OF_BLOCK) {
      break;
    }
  }
  return lastIndex;
}

/** Encodes the AC coefficients of `block` and zeroes them. The last nonzero one is at `lastIndex`. */
export function writeAcCoefficients(writer, encodeTable, block, lastIndex) {
  "worklet";
  const { words } = writer;
  let { position } = writer;
  // The zero count in the position that it has in a symbol.
  let zeroRun = 0;
  for (let index = 1; index <= lastIndex; index++) {
    const packedValue = block[index];
    if (packedValue === 0 && zeroRun < SIXTEEN_ZEROS) {
      zeroRun += 0x10;
      continue;
    }
    const size = packedValue & 15;
    const entry = encodeTable[zeroRun | size];
    const bitCount = (entry & 0xff) + size;
    const bits =
      (((entry >> 8) << size) | (packedValue >> 4)) << (32 - bitCount);
    const wordIndex = position >>> 5;
    const shift = position & 31;
    words[wordIndex] |= bits >>> shift;
    if (shift + bitCount > 32) words[wordIndex + 1] = bits << (32 - shift);
    position += bitCount;
    block[index] = 0;
    zeroRun = 0;
  }
  writer.position = position;
  if (lastIndex < BLOCK_LENGTH - 1) writeEndOfBlock(writer, encodeTable);
}

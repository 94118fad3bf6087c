// A value is stored as its size in bits, then those bits, inverted when it is negative.
import { BLOCK_LENGTH } from "./coefficientOrder";
import { END_OF_BLOCK, SIXTEEN_ZEROS } from "./huffmanTable";
import { peekBits, writeBits } from "./scanBits";

/** The value in the top `size` bits of `bits`. */
export function decodeValue(bits, size) {
  "worklet";
  if (size === 0) return 0;
  const value = bits >>> (32 - size);
  return bits < 0 ? value : value + 1 - (1 << size);
}

export function writeValue(writer, encodeTable, zeroCount, value) {
  "worklet";
  const signMask = value >> 31;
  const size = 32 - Math.clz32((value ^ signMask) - signMask);
  const valueBits = (value + signMask) & ((1 << size) - 1);
  const entry = encodeTable[(zeroCount << 4) | size];
  writeBits(writer, ((entry >> 8) << size) | valueBits, (entry & 0xff) + size);
}

export function writeSymbol(writer, encodeTable, symbol) {
  "worklet";
  writeBits(writer, encodeTable[symbol] >> 8, encodeTable[symbol] & 0xff);
}

/**
 * Decodes the already validated AC coefficients at bit `start` into the zeroed `block`, through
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
  const { targetIndexes, signs } = coefficientMap;
  let position = start;
  let lastIndex = 0;
  for (let index = 1; index < BLOCK_LENGTH; index++) {
    const bits = peekBits(words, position);
    const entry = decodeTable[bits >>> 16];
    if ((entry & 0xff) === END_OF_BLOCK) break;
    const codeLength = entry >> 8;
    const size = entry & 15;
    position += codeLength + size;
    index += (entry >> 4) & 15;

    const targetIndex = targetIndexes[index];
    block[targetIndex] = signs[index] * decodeValue(bits << codeLength, size);
    if (targetIndex > lastIndex) lastIndex = targetIndex;
  }
  return lastIndex;
}

/** Encodes the AC coefficients of `block`, none of which lies past `lastIndex`, and zeroes them. */
export function writeAcCoefficients(writer, encodeTable, block, lastIndex) {
  "worklet";
  let previousIndex = 0;
  for (let index = 1; index <= lastIndex; index++) {
    const value = block[index];
    if (value === 0) continue;
    let zeroCount = index - previousIndex - 1;
    for (; zeroCount >= 16; zeroCount -= 16) {
      writeSymbol(writer, encodeTable, SIXTEEN_ZEROS);
    }
    writeValue(writer, encodeTable, zeroCount, value);
    block[index] = 0;
    previousIndex = index;
  }
  if (previousIndex < BLOCK_LENGTH - 1) {
    writeSymbol(writer, encodeTable, END_OF_BLOCK);
  }
}

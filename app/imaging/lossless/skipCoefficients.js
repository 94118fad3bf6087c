// Finding where a block ends is most of a crop's work, so it consumes several symbols per look-up.
import { BLOCK_LENGTH } from "./coefficientOrder";
import { END_OF_BLOCK, MAX_CODE_LENGTH } from "./huffmanTable";

const WINDOW_BIT_COUNT = 12;

// A step is `bitCount | coefficientCount << 8`, plus this flag when it ends with END_OF_BLOCK.
const ENDS_BLOCK = 0x80;
const BIT_COUNT_MASK = 0x7f;

function getSymbolStep(decodeEntry) {
  "worklet";
  const symbol = decodeEntry & 0xff;
  const bitCount = (decodeEntry >> 8) + (symbol & 15);
  return (
    bitCount | (symbol === END_OF_BLOCK ? ENDS_BLOCK : ((symbol >> 4) + 1) << 8)
  );
}

/** For each 12-bit window, the sum of the steps of the AC codes that lie wholly inside it. */
export function createSkipTable(acDecodeTable) {
  "worklet";
  return new Uint16Array(2 ** WINDOW_BIT_COUNT).map((_, window) => {
    const bits = window << (MAX_CODE_LENGTH - WINDOW_BIT_COUNT);
    let step = 0;
    while (!(step & ENDS_BLOCK)) {
      const bitCount = step & BIT_COUNT_MASK;
      const entry = acDecodeTable[(bits << bitCount) & 0xffff];
      if (entry === 0 || bitCount + (entry >> 8) > WINDOW_BIT_COUNT) break;
      step += getSymbolStep(entry);
    }
    return step;
  });
}

/** The bit position after the AC coefficients that begin at `start`, or -1 if they are invalid. */
export function skipAcCoefficients(words, start, { skipTable, acDecodeTable }) {
  "worklet";
  let position = start;
  let index = 1;
  while (index < BLOCK_LENGTH) {
    // peekBits, inlined: Hermes has no JIT compiler to remove the call.
    const wordIndex = position >>> 5;
    const shift = position & 31;
    const bits =
      (words[wordIndex] << shift) |
      ((words[wordIndex + 1] >>> 1) >>> (31 - shift));

    let step = skipTable[bits >>> (32 - WINDOW_BIT_COUNT)];
    // A full block has no END_OF_BLOCK, so near its end the window may hold the next block's bits.
    if (step === 0 || index + (step >> 8) >= BLOCK_LENGTH) {
      const entry = acDecodeTable[bits >>> 16];
      if (entry === 0) return -1;
      step = getSymbolStep(entry);
    }
    position += step & BIT_COUNT_MASK;
    if (step & ENDS_BLOCK) return position;
    index += step >> 8;
  }
  return index === BLOCK_LENGTH ? position : -1;
}

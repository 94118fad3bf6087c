// Finding where a block ends is most of the work on a scan, so it consumes several symbols per look-up.
import { BLOCK_LENGTH } from "./coefficientOrder";
import {
  createDecodeTable,
  END_OF_BLOCK,
  MAX_CODE_LENGTH,
  TableClass,
} from "./huffmanTable";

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
function createSkipTable(acDecodeTable) {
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

/**
 * The state of `readMcu`. `predictors` holds each component's latest DC value. `blocks` lists an MCU's blocks
 * in stored order, each with the `dcValue` and the AC bit range that it had in the MCU read last.
 */
export function createMcuReader({ components }) {
  "worklet";
  const blocks = components.flatMap((component, componentIndex) => {
    const { samplingX, samplingY, dcTable, acTable } = component;
    const dcDecodeTable = createDecodeTable(dcTable, TableClass.DC);
    const acDecodeTable = createDecodeTable(acTable, TableClass.AC);
    const skipTable = createSkipTable(acDecodeTable);
    return Array.from({ length: samplingX * samplingY }, (_, index) => ({
      componentIndex,
      column: index % samplingX,
      row: Math.floor(index / samplingX),
      dcDecodeTable,
      acDecodeTable,
      skipTable,
      dcValue: 0,
      acStart: 0,
      acEnd: 0,
    }));
  });
  return { blocks, predictors: new Int16Array(components.length) };
}

/**
 * Reads the MCU at bit `start` of `words`. Returns the position after it, or -1 if it is invalid.
 * It calls nothing per block, because Hermes has no JIT compiler to inline a call.
 */
export function readMcu({ blocks, predictors }, words, start) {
  "worklet";
  let position = start;
  for (let blockIndex = 0; blockIndex < blocks.length; blockIndex++) {
    const block = blocks[blockIndex];
    const { componentIndex, skipTable } = block;

    let wordIndex = position >> 5;
    let shift = position & 31;
    let bits =
      (words[wordIndex] << shift) |
      ((words[wordIndex + 1] >>> 1) >> (31 - shift));
    const dcEntry = block.dcDecodeTable[bits >>> 16];
    if (dcEntry === 0) return -1;
    const size = dcEntry & 15;
    const valueBits = bits << (dcEntry >> 8);
    // A value whose first bit is 0 is negative, and is stored 2^size - 1 too high.
    const bias = ((1 << size) - 1) & ~(valueBits >> 31);
    predictors[componentIndex] += ((valueBits >>> 1) >> (31 - size)) - bias;
    position += (dcEntry >> 8) + size;
    block.dcValue = predictors[componentIndex];
    block.acStart = position;

    let index = 1;
    while (index < BLOCK_LENGTH) {
      wordIndex = position >> 5;
      shift = position & 31;
      bits =
        (words[wordIndex] << shift) |
        ((words[wordIndex + 1] >>> 1) >> (31 - shift));
      let step = skipTable[bits >>> (32 - WINDOW_BIT_COUNT)];
      // A full block has no END_OF_BLOCK, so near its end the window may hold the next block's bits.
      if (step === 0 || index + (step >> 8) >= BLOCK_LENGTH) {
        const acEntry = block.acDecodeTable[bits >>> 16];
        if (acEntry === 0) return -1;
        step = getSymbolStep(acEntry);
      }
      position += step & BIT_COUNT_MASK;
      if (step & ENDS_BLOCK) break;
      index += step >> 8;
    }
    if (index > BLOCK_LENGTH) return -1;
    block.acEnd = position;
  }
  return position;
}

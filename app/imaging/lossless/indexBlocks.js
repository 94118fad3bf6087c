import { decodeValue } from "./blockCoding";
import { createDecodeTable, TableClass } from "./huffmanTable";
import { peekBits } from "./scanBits";
import { createSkipTable, skipAcCoefficients } from "./skipCoefficients";

export const MAX_COEFFICIENT = 1023;

function createBlockIndex(component, mcuRect) {
  "worklet";
  const { samplingX, samplingY, dcTable, acTable } = component;
  const columnCount = mcuRect.width * samplingX;
  const rowCount = mcuRect.height * samplingY;
  const acDecodeTable = createDecodeTable(acTable, TableClass.AC);
  return {
    samplingX,
    samplingY,
    columnCount,
    rowCount,
    dcDecodeTable: createDecodeTable(dcTable, TableClass.DC),
    acDecodeTable,
    skipTable: createSkipTable(acDecodeTable),
    previousDc: 0,
    dcValues: new Int16Array(columnCount * rowCount),
    acStarts: new Int32Array(columnCount * rowCount),
    acEnds: new Int32Array(columnCount * rowCount),
  };
}

/**
 * Reads one component's blocks of one MCU, and records them from `firstSlot` on unless that is -1.
 * Returns the bit position after them, or -1 if they are invalid.
 */
function readComponentBlocks(words, start, blockIndex, firstSlot) {
  "worklet";
  const { samplingX, samplingY, columnCount, dcDecodeTable } = blockIndex;
  let position = start;
  let dcValue = blockIndex.previousDc;
  for (let row = 0; row < samplingY; row++) {
    for (let column = 0; column < samplingX; column++) {
      const bits = peekBits(words, position);
      const entry = dcDecodeTable[bits >>> 16];
      const codeLength = entry >> 8;
      const size = entry & 15;
      const acStart = position + codeLength + size;
      dcValue += decodeValue((bits << codeLength) >>> (32 - size), size);
      position = skipAcCoefficients(words, acStart, blockIndex);
      if (entry === 0 || position === -1) return -1;
      if (dcValue > MAX_COEFFICIENT || dcValue < -1 - MAX_COEFFICIENT)
        return -1;
      if (firstSlot === -1) continue;

      const slot = firstSlot + row * columnCount + column;
      blockIndex.dcValues[slot] = dcValue;
      blockIndex.acStarts[slot] = acStart;
      blockIndex.acEnds[slot] = position;
    }
  }
  blockIndex.previousDc = dcValue;
  return position;
}

/** Reads the MCU at `cursor` and advances it. `column` and `row` are its position in the crop, or -1. */
function readMcu(cursor, blockIndexes, column, row) {
  "worklet";
  for (let index = 0; index < blockIndexes.length; index++) {
    const blockIndex = blockIndexes[index];
    const { samplingX, samplingY, columnCount } = blockIndex;
    const firstSlot =
      column === -1 ? -1 : row * samplingY * columnCount + column * samplingX;
    cursor.position = readComponentBlocks(
      cursor.words,
      cursor.position,
      blockIndex,
      firstSlot,
    );
    if (cursor.position === -1) return false;
  }
  cursor.mcuIndex += 1;
  return cursor.position <= cursor.intervalEnd;
}

/**
 * For each component, the DC value and the AC bit range of every block in `mcuRect`, row by row.
 * Restart intervals outside `mcuRect` and everything after it are not read. Returns null if the scan is damaged.
 */
export function indexBlocks(frame, { words, intervalEnds }, mcuRect) {
  "worklet";
  const mcuCount = frame.mcuColumnCount * frame.mcuRowCount;
  const intervalLength = frame.restartInterval || mcuCount;
  if (intervalEnds.length < Math.ceil(mcuCount / intervalLength)) return null;
  // An MCU takes at least two bits, so a false header cannot cause a large allocation.
  if (2 * mcuCount > intervalEnds[intervalEnds.length - 1]) return null;

  const blockIndexes = frame.components.map((component) =>
    createBlockIndex(component, mcuRect),
  );
  const cursor = { words, position: 0, mcuIndex: 0, intervalEnd: 0 };
  let currentInterval = -1;
  for (let row = 0; row < mcuRect.height; row++) {
    for (let column = 0; column < mcuRect.width; column++) {
      const mcuIndex =
        (mcuRect.y + row) * frame.mcuColumnCount + mcuRect.x + column;
      const interval = Math.floor(mcuIndex / intervalLength);
      if (interval !== currentInterval) {
        currentInterval = interval;
        cursor.position = interval === 0 ? 0 : intervalEnds[interval - 1];
        cursor.intervalEnd = intervalEnds[interval];
        cursor.mcuIndex = interval * intervalLength;
        for (const blockIndex of blockIndexes) blockIndex.previousDc = 0;
      }
      while (cursor.mcuIndex < mcuIndex) {
        if (!readMcu(cursor, blockIndexes, -1, -1)) return null;
      }
      if (!readMcu(cursor, blockIndexes, column, row)) return null;
    }
  }
  return blockIndexes;
}

import { isValidDc } from "../jpeg/blockCoding";
import { createMcuReader, readMcu } from "../jpeg/mcuReader";

function createBlockIndex({ samplingX, samplingY }, mcuRect) {
  "worklet";
  const columnCount = mcuRect.width * samplingX;
  const rowCount = mcuRect.height * samplingY;
  return {
    samplingX,
    samplingY,
    columnCount,
    rowCount,
    dcValues: new Int16Array(columnCount * rowCount),
    acStarts: new Int32Array(columnCount * rowCount),
    acEnds: new Int32Array(columnCount * rowCount),
  };
}

/** Records `blocks` as the MCU at a position in the crop. Returns false if a DC value is out of range. */
function recordMcu(blockIndexes, blocks, mcuColumn, mcuRow) {
  "worklet";
  for (let index = 0; index < blocks.length; index++) {
    const block = blocks[index];
    if (!isValidDc(block.dcValue)) return false;
    const blockIndex = blockIndexes[block.componentIndex];
    const row = mcuRow * blockIndex.samplingY + block.row;
    const column = mcuColumn * blockIndex.samplingX + block.column;
    const slot = row * blockIndex.columnCount + column;
    blockIndex.dcValues[slot] = block.dcValue;
    blockIndex.acStarts[slot] = block.acStart;
    blockIndex.acEnds[slot] = block.acEnd;
  }
  return true;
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
  const reader = createMcuReader(frame);
  let currentInterval = -1;
  let nextMcuIndex = 0;
  let position = 0;
  for (let row = 0; row < mcuRect.height; row++) {
    for (let column = 0; column < mcuRect.width; column++) {
      const mcuIndex =
        (mcuRect.y + row) * frame.mcuColumnCount + mcuRect.x + column;
      const interval = Math.floor(mcuIndex / intervalLength);
      if (interval !== currentInterval) {
        currentInterval = interval;
        position = interval === 0 ? 0 : intervalEnds[interval - 1];
        nextMcuIndex = interval * intervalLength;
        reader.predictors.fill(0);
      }
      for (; nextMcuIndex <= mcuIndex; nextMcuIndex++) {
        position = readMcu(reader, words, position);
        if (position === -1 || position > intervalEnds[interval]) return null;
      }
      if (!recordMcu(blockIndexes, reader.blocks, column, row)) return null;
    }
  }
  return blockIndexes;
}

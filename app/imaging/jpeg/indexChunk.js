// Huffman codes synchronize by themselves: a reader that starts at an arbitrary bit soon lands on a true
// MCU boundary, and is right from there on. That lets each runtime index a chunk of one scan.
import { createMcuReader, readMcu } from "./mcuReader";
import { readScanBits } from "./scanBits";

/** How many bytes a chunk shares with the next one, which has that long to synchronize. */
export const OVERLAP_BYTE_COUNT = 8192;

/** The first offset from `offset` on that is not the second byte of a stuffed 0xFF or of a marker. */
function findDataOffset(bytes, offset) {
  "worklet";
  let dataOffset = offset;
  while (bytes[dataOffset - 1] === 0xff) dataOffset += 1;
  return dataOffset;
}

function listMcuBoundaries(frame, words, bitCount, knownStart) {
  "worklet";
  const reader = createMcuReader(frame);
  const componentCount = frame.components.length;
  // A block takes at least two bits, so a false header cannot cause a large allocation.
  const maxMcuCount = Math.min(
    frame.mcuColumnCount * frame.mcuRowCount,
    Math.floor(bitCount / (2 * reader.blocks.length)),
  );
  const positions = new Int32Array(maxMcuCount + 1);
  const predictors = new Int16Array(positions.length * componentCount);
  const synchronizationEnd =
    knownStart === null ? Math.min(8 * OVERLAP_BYTE_COUNT, bitCount) : 0;

  let count = 0;
  let position = knownStart ?? 0;
  while (count < positions.length && position !== -1 && position <= bitCount) {
    positions[count] = position;
    for (let index = 0; index < componentCount; index++) {
      predictors[count * componentCount + index] = reader.predictors[index];
    }
    const end = readMcu(reader, words, position);
    const isFalseStart = end === -1 && position < synchronizationEnd;
    count = isFalseStart ? 0 : count + 1;
    position = isFalseStart ? position + 1 : end;
  }
  return {
    positions: positions.slice(0, count),
    predictors: predictors.slice(0, count * componentCount),
  };
}

/**
 * Job: indexes a chunk of a scan that has no restart markers. `bytes` holds the byte before the chunk, its
 * `byteCount` bytes, and the overlap. `knownStart` is the bit position of a true MCU boundary, or null.
 *
 * Returns the chunk's `words`, the bit `positions` of its MCU boundaries, the `predictors` at each relative to an
 * unknown base, and `overlapStart`: the next chunk's first bit, or null if the scan ends in this one.
 */
export function indexChunk(Skia, { frame, bytes, byteCount, knownStart }) {
  "worklet";
  const scan = readScanBits(bytes, findDataOffset(bytes, 1));
  const overlap = readScanBits(bytes, findDataOffset(bytes, 1 + byteCount));
  const [bitCount] = scan.intervalEnds;
  return {
    ...listMcuBoundaries(frame, scan.words, bitCount, knownStart),
    words: scan.words,
    overlapStart: scan.hasMarker ? null : bitCount - overlap.intervalEnds[0],
  };
}

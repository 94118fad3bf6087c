// A scan is held without its byte stuffing, as big-endian 32-bit words, so that any 32 bits cost
// two loads. The conversions use built-in array methods, which Hermes runs natively.
import { JpegMarker } from "../formats/jpegSegments";
import { BLOCK_LENGTH } from "./coefficientOrder";

// Ten blocks, at under 32 bits a coefficient.
export const MAX_MCU_BIT_COUNT = 10 * BLOCK_LENGTH * 32;
const RESTART_MARKER_COUNT = 8;

// Reversing the bytes and then the words swaps the bytes within each word. Every supported CPU is little-endian.
function swapWordBytes(words) {
  "worklet";
  new Uint8Array(words.buffer, 0, words.byteLength).reverse();
  return words.reverse();
}

/** The marker that follows restart interval `intervalIndex`. */
export function getRestartMarker(intervalIndex) {
  "worklet";
  return JpegMarker.RST0 + (intervalIndex % RESTART_MARKER_COUNT);
}

/**
 * Reads from `scanStart` to the end of `bytes`, or to the first marker that is not the next restart marker.
 * Returns `words`, the bit position at which each restart interval ends, and whether it met any marker.
 */
export function readScanBits(bytes, scanStart) {
  "worklet";
  const stuffed = bytes.subarray(scanStart);
  // The spare room lets a reader finish an MCU that runs past the last bit.
  const words = new Int32Array(
    Math.ceil(stuffed.length / 4 + MAX_MCU_BIT_COUNT / 32),
  );
  const scan = new Uint8Array(words.buffer, 0, stuffed.length);
  scan.set(stuffed);

  const intervalEnds = [];
  let byteCount = 0;
  let offset = 0;
  let marker;
  do {
    const markerOffset = scan.indexOf(0xff, offset);
    const dataEnd = markerOffset === -1 ? scan.length : markerOffset;
    scan.copyWithin(byteCount, offset, dataEnd);
    byteCount += dataEnd - offset;
    offset = dataEnd;
    while (scan[offset] === 0xff) offset += 1;
    marker = scan[offset++];
    if (marker === 0) scan[byteCount++] = 0xff;
    else intervalEnds.push(byteCount * 8);
  } while (
    marker === 0 ||
    marker === getRestartMarker(intervalEnds.length - 1)
  );

  return {
    words: swapWordBytes(words),
    intervalEnds,
    hasMarker: marker !== undefined,
  };
}

/** The 32 bits at bit `position`. The shift is split because JavaScript takes `>>> 32` as `>>> 0`. */
function peekBits(words, position) {
  "worklet";
  const index = position >>> 5;
  const shift = position & 31;
  return (words[index] << shift) | ((words[index + 1] >>> 1) >>> (31 - shift));
}

export function createBitWriter(bitCapacity) {
  "worklet";
  return { words: new Int32Array(Math.ceil(bitCapacity / 32)), position: 0 };
}

export function reserveBits(writer, bitCount) {
  "worklet";
  const wordCount = Math.ceil((writer.position + bitCount) / 32) + 1;
  if (wordCount <= writer.words.length) return;
  const words = new Int32Array(Math.ceil(wordCount * 1.5));
  words.set(writer.words);
  writer.words = words;
}

/** Appends the low `bitCount` bits of `value`, from 1 to 32. The room must have been reserved. */
export function writeBits(writer, value, bitCount) {
  "worklet";
  const { words, position } = writer;
  const index = position >>> 5;
  const shift = position & 31;
  const bits = value << (32 - bitCount);
  words[index] |= bits >>> shift;
  words[index + 1] = (bits << 1) << (31 - shift);
  writer.position = position + bitCount;
}

export function copyBits(writer, words, start, end) {
  "worklet";
  const wordCount = (end - start) >> 5;
  const target = writer.words;
  const sourceShift = start & 31;
  const targetShift = writer.position & 31;
  let sourceIndex = start >> 5;
  let targetIndex = writer.position >> 5;
  // peekBits and writeBits, inlined: Hermes has no JIT compiler to remove the calls.
  for (let count = wordCount; count > 0; count--) {
    const bits =
      (words[sourceIndex++] << sourceShift) |
      ((words[sourceIndex] >>> 1) >> (31 - sourceShift));
    target[targetIndex++] |= bits >>> targetShift;
    target[targetIndex] = (bits << 1) << (31 - targetShift);
  }
  writer.position += 32 * wordCount;

  const bitCount = (end - start) & 31;
  if (bitCount === 0) return;
  writeBits(
    writer,
    peekBits(words, end - bitCount) >>> (32 - bitCount),
    bitCount,
  );
}

/** The file: `headerBytes`, the writer's bits with a zero stuffed after each 0xFF, and the end marker. */
export function finishFile(headerBytes, writer) {
  "worklet";
  const byteCount = Math.ceil(writer.position / 8);
  // The last byte is padded with ones.
  reserveBits(writer, 8);
  writeBits(writer, 0xff, 8);
  const words = swapWordBytes(writer.words.subarray(0, (byteCount >> 2) + 1));
  const scan = new Uint8Array(words.buffer, 0, byteCount);

  const chunkEnds = [];
  let offset = scan.indexOf(0xff);
  for (; offset !== -1; offset = scan.indexOf(0xff, offset + 1)) {
    chunkEnds.push(offset + 1);
  }
  const file = new Uint8Array(
    headerBytes.length + byteCount + chunkEnds.length + 2,
  );
  file.set(headerBytes);
  chunkEnds.push(byteCount);
  let start = 0;
  chunkEnds.forEach((end, stuffedCount) => {
    file.set(
      scan.subarray(start, end),
      headerBytes.length + start + stuffedCount,
    );
    start = end;
  });
  file.set([0xff, JpegMarker.EOI], file.length - 2);
  return file;
}

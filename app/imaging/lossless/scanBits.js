// A scan is held without its byte stuffing, as big-endian 32-bit words, so that any 32 bits cost
// two loads. The conversions use built-in array methods, which Hermes runs natively.
import { JpegMarker } from "../formats/jpegSegments";

const RESTART_MARKER_COUNT = 8;

// Reversing the bytes and then the words swaps the bytes within each word. Every supported CPU is little-endian.
function swapWordBytes(words) {
  "worklet";
  new Uint8Array(words.buffer, 0, words.byteLength).reverse();
  return words.reverse();
}

/**
 * Reads the scan at `scanStart` as { words, intervalEnds }: the bit position at which each restart
 * interval ends. Returns null if the file ends first or a restart marker is out of sequence.
 */
export function readScanBits(bytes, scanStart) {
  "worklet";
  const unstuffed = new Uint8Array(bytes.length - scanStart + 8);
  const intervalEnds = [];
  let byteCount = 0;
  let offset = scanStart;
  for (;;) {
    const markerOffset = bytes.indexOf(0xff, offset);
    if (markerOffset === -1) return null;
    unstuffed.set(bytes.subarray(offset, markerOffset), byteCount);
    byteCount += markerOffset - offset;
    offset = markerOffset;
    while (bytes[offset] === 0xff) offset += 1;
    const marker = bytes[offset++];

    if (marker === 0) {
      unstuffed[byteCount++] = 0xff;
      continue;
    }
    const expectedMarker =
      JpegMarker.RST0 + (intervalEnds.length % RESTART_MARKER_COUNT);
    intervalEnds.push(byteCount * 8);
    if (marker < JpegMarker.RST0 || marker > JpegMarker.RST7) break;
    if (marker !== expectedMarker) return null;
  }
  // One spare word lets a reader peek past the last bit.
  const words = new Int32Array(unstuffed.buffer, 0, (byteCount >> 2) + 2);
  return { words: swapWordBytes(words), intervalEnds };
}

/** The 32 bits at bit `position`. The shift is split because JavaScript takes `>>> 32` as `>>> 0`. */
export function peekBits(words, position) {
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
  let position = start;
  for (; end - position > 32; position += 32) {
    writeBits(writer, peekBits(words, position), 32);
  }
  const bitCount = end - position;
  writeBits(writer, peekBits(words, position) >>> (32 - bitCount), bitCount);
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

import { getPayload, readAscii, readUintLittleEndian } from "../bytes";

/** Bits of the first byte of a VP8X chunk. */
export const WebpFlag = { Icc: 0x20, Alpha: 0x10 };

const RIFF_HEADER_LENGTH = 12;
const FRAME_CHUNK_TYPES = ["VP8 ", "VP8L", "ANMF"];
const DIMENSION_MASK = 0x3fff;

/** Lists chunks as `{ type, start, dataStart, dataEnd, end }`. The last may be truncated. */
export function readWebpChunks(bytes) {
  const chunks = [];
  const riffEnd = Math.min(bytes.length, 8 + readUintLittleEndian(bytes, 4, 4));
  let start = RIFF_HEADER_LENGTH;
  // A zero type byte is the unwritten part of an interrupted download.
  while (start + 8 <= riffEnd && bytes[start] !== 0) {
    const type = readAscii(bytes, start, 4);
    const dataStart = start + 8;
    const dataEnd = dataStart + readUintLittleEndian(bytes, start + 4, 4);
    const end = dataEnd + (dataEnd % 2);
    chunks.push({ type, start, dataStart, dataEnd, end });
    start = end;
  }
  return chunks;
}

function readExtendedHeader(data) {
  return {
    width: readUintLittleEndian(data, 4, 3) + 1,
    height: readUintLittleEndian(data, 7, 3) + 1,
    hasAlpha: Boolean(data[0] & WebpFlag.Alpha),
  };
}

function readLosslessHeader(data) {
  const bits = readUintLittleEndian(data, 1, 4);
  return {
    width: (bits & DIMENSION_MASK) + 1,
    height: ((bits >>> 14) & DIMENSION_MASK) + 1,
    hasAlpha: Boolean((bits >>> 28) & 1),
  };
}

function readLossyHeader(data) {
  return {
    width: readUintLittleEndian(data, 6, 2) & DIMENSION_MASK,
    height: readUintLittleEndian(data, 8, 2) & DIMENSION_MASK,
  };
}

const HEADER_READERS = {
  VP8X: readExtendedHeader,
  VP8L: readLosslessHeader,
  "VP8 ": readLossyHeader,
};

export function readWebp(bytes) {
  const chunks = readWebpChunks(bytes);
  const readHeader = HEADER_READERS[chunks[0]?.type];
  if (!readHeader) return null;
  const frame = chunks.find(({ type }) => FRAME_CHUNK_TYPES.includes(type));
  function findPayload(type) {
    const chunk = chunks.find((candidate) => candidate.type === type);
    return chunk && getPayload(bytes, chunk);
  }

  return {
    ...readHeader(getPayload(bytes, chunks[0])),
    isComplete: frame !== undefined && frame.dataEnd <= bytes.length,
    iccBytes: findPayload("ICCP"),
    exifBytes: findPayload("EXIF"),
    xmpBytes: findPayload("XMP "),
  };
}

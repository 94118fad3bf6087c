// Integer reads past the end of `bytes` give 0 and never throw, so parsers bound their loops by offset.

/** Reads a big-endian unsigned integer of `byteCount` bytes (0 to 8). */
export function readUint(bytes, offset, byteCount) {
  let value = 0;
  for (let index = 0; index < byteCount; index += 1) {
    value = value * 256 + (bytes[offset + index] ?? 0);
  }
  return value;
}

export function readUintLittleEndian(bytes, offset, byteCount) {
  let value = 0;
  for (let index = byteCount - 1; index >= 0; index -= 1) {
    value = value * 256 + (bytes[offset + index] ?? 0);
  }
  return value;
}

export function readAscii(bytes, offset, length) {
  return String.fromCharCode(...bytes.subarray(offset, offset + length));
}

export function matchesAscii(bytes, offset, text) {
  return readAscii(bytes, offset, text.length) === text;
}

/** The data of a JPEG segment, a PNG or RIFF chunk, or a HEIF box, without its header. */
export function getPayload(bytes, { dataStart, dataEnd }) {
  return bytes.subarray(dataStart, dataEnd);
}

/** Encodes `value` big-endian in `byteCount` bytes (1 to 4). A negative value becomes two's complement. */
export function encodeInteger(value, byteCount) {
  const bytes = new Uint8Array(byteCount);
  for (let index = 0; index < byteCount; index += 1) {
    bytes[index] = value >>> (8 * (byteCount - 1 - index));
  }
  return bytes;
}

export function encodeAscii(text) {
  return Uint8Array.from(text, (character) => character.charCodeAt(0));
}

export function countBytes(parts) {
  return parts.reduce((sum, part) => sum + part.length, 0);
}

/** Joins byte arrays into a new array that spans its whole buffer. */
export function concatBytes(parts) {
  const result = new Uint8Array(countBytes(parts));
  let offset = 0;
  for (const part of parts) {
    result.set(part, offset);
    offset += part.length;
  }
  return result;
}

/** Copies `bytes` without `ranges`, which are `{ start, end }` in ascending order. */
export function removeRanges(bytes, ranges) {
  const parts = [];
  let offset = 0;
  for (const { start, end } of ranges) {
    parts.push(bytes.subarray(offset, start));
    offset = end;
  }
  return concatBytes([...parts, bytes.subarray(offset)]);
}

import { buf as computeCrc32 } from "crc-32";
import { zlibSync } from "fflate";

import { concatBytes, encodeAscii, encodeInteger } from "../formats/bytes";
import { PNG_SIGNATURE, readPngChunks } from "../formats/containers/png";

const IMAGE_CHUNK_TYPES = ["IHDR", "PLTE", "tRNS", "IDAT", "IEND"];
// The profile's name, its terminator, and compression method 0.
const ICC_CHUNK_PREFIX = "ICC profile\0\0";

function encodePngChunk(type, ...parts) {
  const typeAndData = concatBytes([encodeAscii(type), ...parts]);
  return concatBytes([
    encodeInteger(typeAndData.length - type.length, 4),
    typeAndData,
    encodeInteger(computeCrc32(typeAndData), 4),
  ]);
}

function encodeIccChunk(iccBytes) {
  const prefix = encodeAscii(ICC_CHUNK_PREFIX);
  return encodePngChunk("iCCP", prefix, zlibSync(iccBytes));
}

/** Rebuilds a PNG from the chunks that code the picture and the given blocks. */
export function replacePngMetadata(bytes, { exifBytes, iccBytes }) {
  const [header, ...imageChunks] = readPngChunks(bytes)
    .filter(({ type }) => IMAGE_CHUNK_TYPES.includes(type))
    .map(({ start, end }) => bytes.subarray(start, end));
  return concatBytes([
    encodeAscii(PNG_SIGNATURE),
    header,
    ...(iccBytes ? [encodeIccChunk(iccBytes)] : []),
    ...(exifBytes ? [encodePngChunk("eXIf", exifBytes)] : []),
    ...imageChunks,
  ]);
}

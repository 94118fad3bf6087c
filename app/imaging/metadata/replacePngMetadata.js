import { buf as computeCrc32 } from "crc-32";
import { zlibSync } from "fflate";

import { concatBytes, encodeAscii, encodeInteger } from "../formats/bytes";
import { PNG_SIGNATURE, readPngChunks } from "../formats/containers/png";

const IMAGE_CHUNK_TYPES = ["IHDR", "PLTE", "tRNS", "IDAT"];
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

/** The parts of a PNG whose header holds no metadata but the given blocks. */
export function replacePngMetadata(bytes, { exifBytes, iccBytes }) {
  const [header, ...imageParts] = readPngChunks(bytes, "IDAT")
    .filter(({ type }) => IMAGE_CHUNK_TYPES.includes(type))
    .map(({ type, start, end }) =>
      bytes.subarray(start, type === "IDAT" ? bytes.length : end),
    );
  return [
    encodeAscii(PNG_SIGNATURE),
    header,
    ...(iccBytes ? [encodeIccChunk(iccBytes)] : []),
    ...(exifBytes ? [encodePngChunk("eXIf", exifBytes)] : []),
    ...imageParts,
  ];
}

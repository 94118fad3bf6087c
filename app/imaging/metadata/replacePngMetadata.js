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

/** An encoder writes a chunk every few kilobytes, and each part costs a call to the file system. */
function mergeAdjacentRanges(ranges) {
  const merged = [];
  for (const { start, end } of ranges) {
    if (merged.at(-1)?.end === start) merged.at(-1).end = end;
    else merged.push({ start, end });
  }
  return merged;
}

/** The parts of a PNG that holds only the chunks that code the picture, and the given blocks. */
export function replacePngMetadata(bytes, { exifBytes, iccBytes }) {
  const [header, ...imageChunks] = readPngChunks(bytes).filter(({ type }) =>
    IMAGE_CHUNK_TYPES.includes(type),
  );
  const getBytes = ({ start, end }) => bytes.subarray(start, end);
  return [
    encodeAscii(PNG_SIGNATURE),
    getBytes(header),
    ...(iccBytes ? [encodeIccChunk(iccBytes)] : []),
    ...(exifBytes ? [encodePngChunk("eXIf", exifBytes)] : []),
    ...mergeAdjacentRanges(imageChunks).map(getBytes),
  ];
}

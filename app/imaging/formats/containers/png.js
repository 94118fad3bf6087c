import { attempt } from "es-toolkit";
import { strFromU8, Unzlib } from "fflate";

import {
  concatBytes,
  getPayload,
  matchesAscii,
  readAscii,
  readUint,
} from "../bytes";

export const PNG_SIGNATURE = "\x89PNG\r\n\x1a\n";

const COLOR_TYPE_COLOR_BIT = 2;
const COLOR_TYPE_ALPHA_BIT = 4;
const MAX_INFLATED_BYTES = 4_000_000;
const INFLATE_STEP_BYTES = 2048;
// Before eXIf existed, ImageMagick, GIMP and ExifTool stored EXIF as hexadecimal text under these keywords.
const EXIF_TEXT_KEYWORDS = ["Raw profile type exif", "Raw profile type APP1"];
const XMP_KEYWORD = "XML:com.adobe.xmp";

/** Lists chunks through the first of `lastType` as `{ type, start, dataStart, dataEnd, end }`. The last may be truncated. */
export function readPngChunks(bytes, lastType = "IEND") {
  const chunks = [];
  let start = PNG_SIGNATURE.length;
  // A zero type byte is the unwritten part of an interrupted download.
  while (start + 8 <= bytes.length && bytes[start + 4] !== 0) {
    const type = readAscii(bytes, start + 4, 4);
    const dataStart = start + 8;
    const dataEnd = dataStart + readUint(bytes, start, 4);
    chunks.push({ type, start, dataStart, dataEnd, end: dataEnd + 4 });
    if (type === lastType) break;
    start = dataEnd + 4;
  }
  return chunks;
}

/** Inflates in steps so that a decompression bomb stops early. Gives null for oversized or invalid data. */
function inflateWithLimit(data) {
  const parts = [];
  let byteLength = 0;
  const stream = new Unzlib((part) => {
    parts.push(part);
    byteLength += part.length;
  });
  for (let start = 0; start < data.length; start += INFLATE_STEP_BYTES) {
    const end = start + INFLATE_STEP_BYTES;
    const [error] = attempt(() =>
      stream.push(data.subarray(start, end), end >= data.length),
    );
    if (error || byteLength > MAX_INFLATED_BYTES) return null;
  }
  return concatBytes(parts);
}

/** The value of a tEXt, zTXt or iCCP chunk, which follows a keyword and, if compressed, a method byte. */
function readKeywordValue(bytes, chunk) {
  const data = getPayload(bytes, chunk);
  const value = data.subarray(data.indexOf(0) + 1);
  return chunk.type === "tEXt" ? value : inflateWithLimit(value.subarray(1));
}

function readExifFromText(bytes, chunks) {
  const chunk = chunks.find(
    ({ type, dataStart }) =>
      (type === "tEXt" || type === "zTXt") &&
      EXIF_TEXT_KEYWORDS.some((text) => matchesAscii(bytes, dataStart, text)),
  );
  const value = chunk && readKeywordValue(bytes, chunk);
  if (!value) return null;
  // The first two words are the profile's name and its length.
  const hexText = strFromU8(value, true).trim().split(/\s+/).slice(2).join("");
  return Uint8Array.from({ length: hexText.length >> 1 }, (_, index) =>
    parseInt(hexText.slice(index * 2, index * 2 + 2), 16),
  );
}

export function readPng(bytes) {
  const chunks = readPngChunks(bytes);
  if (chunks[0]?.type !== "IHDR") return null;
  const findChunk = (type) => chunks.find((chunk) => chunk.type === type);
  const header = getPayload(bytes, chunks[0]);
  const colorType = header[9];
  const iccChunk = findChunk("iCCP");
  const cicpChunk = findChunk("cICP");
  const exifChunk = findChunk("eXIf");
  const xmpChunk = chunks.find(
    ({ type, dataStart }) =>
      type === "iTXt" && matchesAscii(bytes, dataStart, XMP_KEYWORD),
  );

  return {
    width: readUint(header, 0, 4),
    height: readUint(header, 4, 4),
    colorModel: colorType & COLOR_TYPE_COLOR_BIT ? "rgb" : "gray",
    hasAlpha: Boolean(colorType & COLOR_TYPE_ALPHA_BIT || findChunk("tRNS")),
    // IDAT chunks are consecutive, so any chunk after them shows that none is missing.
    isComplete:
      Boolean(findChunk("IDAT")) && chunks[chunks.length - 1].type !== "IDAT",
    iccBytes: iccChunk && readKeywordValue(bytes, iccChunk),
    cicp: cicpChunk && {
      primariesCode: bytes[cicpChunk.dataStart],
      transferCode: bytes[cicpChunk.dataStart + 1],
    },
    exifBytes: exifChunk
      ? getPayload(bytes, exifChunk)
      : readExifFromText(bytes, chunks),
    xmpBytes: xmpChunk && getPayload(bytes, xmpChunk),
  };
}

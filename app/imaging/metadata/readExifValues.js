import { attempt, mapValues } from "es-toolkit";
import { load } from "exifreader";

import { matchesAscii } from "../formats/bytes";
import { ALLOWED_TAGS } from "./allowedTags";

// Some WebP and PNG encoders keep JPEG's signature in front of the TIFF header.
const JPEG_EXIF_SIGNATURE = "Exif\0\0";
// exifreader's stand-in for a value whose offset lies outside the data.
const FAULTY_VALUE = "<faulty value>";
const READER_OPTIONS = {
  expanded: true,
  includeTags: {
    exif: ["Orientation", ...ALLOWED_TAGS.map(({ name }) => name)],
  },
};

function getPlainValue({ value }) {
  // Text arrives split at each NUL. With a damaged length, the later strings belong to other tags.
  const isText = Array.isArray(value) && typeof value[0] === "string";
  if (!isText) return value;
  return value[0] === FAULTY_VALUE ? undefined : value[0].trim();
}

/**
 * The unvalidated values of Orientation and the allowed tags, by name; {} for absent or unreadable EXIF.
 * The reader gets the EXIF block alone, so a damaged offset cannot reach into XMP or IPTC place names.
 */
export function readExifValues(exifBytes) {
  if (!exifBytes) return {};
  const tiffBytes = matchesAscii(exifBytes, 0, JPEG_EXIF_SIGNATURE)
    ? exifBytes.subarray(JPEG_EXIF_SIGNATURE.length)
    : exifBytes;
  const [, result] = attempt(() => load(tiffBytes, READER_OPTIONS));
  return mapValues(result?.exif ?? {}, getPlainValue);
}

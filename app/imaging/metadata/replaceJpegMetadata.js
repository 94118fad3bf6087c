import { concatBytes, encodeAscii, encodeInteger } from "../formats/bytes";
import { JpegApplication } from "../formats/containers/jpeg";
import { JpegMarker, readJpegSegments } from "../formats/jpegSegments";

// Version 1.01, square pixels, no thumbnail.
const JFIF_DATA = [1, 1, 0, 0, 1, 0, 1, 0, 0];
const EXIF_PADDING = [0];
// A segment's 65,535 bytes, less its length, signature, sequence number and count.
const MAX_ICC_PART_LENGTH = 65_519;

function encodeSegment({ marker, signature }, ...parts) {
  const data = concatBytes([encodeAscii(signature), ...parts]);
  return concatBytes([[0xff, marker], encodeInteger(data.length + 2, 2), data]);
}

function encodeIccSegments(iccBytes) {
  const partCount = Math.ceil(iccBytes.length / MAX_ICC_PART_LENGTH);
  return Array.from({ length: partCount }, (_, index) => {
    const start = index * MAX_ICC_PART_LENGTH;
    const part = iccBytes.subarray(start, start + MAX_ICC_PART_LENGTH);
    return encodeSegment(JpegApplication.Icc, [index + 1, partCount], part);
  });
}

/** The tables and headers that code the picture, and then everything from the first scan on. */
function listImageParts(bytes) {
  return readJpegSegments(bytes)
    .filter(({ marker }) => marker < JpegMarker.APP0)
    .map(({ marker, start, end }) =>
      bytes.subarray(start, marker === JpegMarker.SOS ? bytes.length : end),
    );
}

/** Adds a profile, directly after SOI, to a JPEG that has none. */
export function insertJpegProfile(bytes, iccBytes) {
  return concatBytes([
    bytes.subarray(0, 2),
    ...encodeIccSegments(iccBytes),
    bytes.subarray(2),
  ]);
}

/** The parts of a YCbCr or gray JPEG whose header holds only the given blocks. */
export function replaceJpegMetadata(bytes, { exifBytes, iccBytes }) {
  return [
    Uint8Array.of(0xff, JpegMarker.SOI),
    encodeSegment(JpegApplication.Jfif, JFIF_DATA),
    ...(exifBytes
      ? [encodeSegment(JpegApplication.Exif, EXIF_PADDING, exifBytes)]
      : []),
    ...(iccBytes ? encodeIccSegments(iccBytes) : []),
    ...listImageParts(bytes),
  ];
}

import { removeRanges } from "../formats/bytes";
import {
  findApplicationSegments,
  JpegApplication,
} from "../formats/containers/jpeg";
import { readWebpChunks } from "../formats/containers/webp";
import { readJpegSegments } from "../formats/jpegSegments";
import { invertMatrix } from "../matrix";
import { transformRect } from "../rects";

const WEBP_EXIF_FLAG = 0x08;

function hideWebpExif(bytes) {
  const [header] = readWebpChunks(bytes);
  if (header.type !== "VP8X") return bytes;
  const result = bytes.slice();
  result[header.dataStart] &= ~WEBP_EXIF_FLAG;
  return result;
}

/**
 * Returns a JPEG or WebP that decodes to its stored pixels, and any other format as it is.
 * Decoders disagree about unusual EXIF blocks, so only the orientation that the probe read is applied.
 */
export function hideOrientation(bytes, format) {
  if (format === "webp") return hideWebpExif(bytes);
  if (format !== "jpeg") return bytes;
  return removeRanges(
    bytes,
    findApplicationSegments(
      bytes,
      readJpegSegments(bytes),
      JpegApplication.Exif,
    ),
  );
}

/** Converts a size between stored and upright, in either direction. */
export function orientSize({ width, height }, orientation) {
  return orientation >= 5
    ? { width: height, height: width }
    : { width, height };
}

/** The row-major matrix from stored to upright pixels for an EXIF `orientation`. `width` and `height` are upright. */
export function getOrientationMatrix(orientation, { width, height }) {
  const affineRows = {
    1: [1, 0, 0, 0, 1, 0],
    2: [-1, 0, width, 0, 1, 0],
    3: [-1, 0, width, 0, -1, height],
    4: [1, 0, 0, 0, -1, height],
    5: [0, 1, 0, 1, 0, 0],
    6: [0, -1, width, 1, 0, 0],
    7: [0, -1, width, -1, 0, height],
    8: [0, 1, 0, -1, 0, height],
  };
  return [...affineRows[orientation], 0, 0, 1];
}

/** Converts `rect` from the upright pixels of `photo` to its stored pixels. */
export function getStoredRect(rect, photo) {
  return transformRect(
    rect,
    invertMatrix(getOrientationMatrix(photo.orientation, photo)),
  );
}

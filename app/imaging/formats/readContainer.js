import { AppError, ErrorCode } from "../../utils/errors";
import { matchesAscii } from "./bytes";
import { readGif } from "./containers/gif";
import { detectHeifFormat, readHeif } from "./containers/heif";
import { readJpeg } from "./containers/jpeg";
import { PNG_SIGNATURE, readPng } from "./containers/png";
import { readWebp } from "./containers/webp";

const CONTAINER_READERS = {
  jpeg: readJpeg,
  png: readPng,
  webp: readWebp,
  gif: readGif,
  heic: readHeif,
  avif: readHeif,
};

/** The format by the leading bytes, or null. Names cannot be trusted: Android's picker calls a HEIC ".jpeg". */
export function detectFormat(bytes) {
  if (matchesAscii(bytes, 0, "\xff\xd8\xff")) return "jpeg";
  if (matchesAscii(bytes, 0, PNG_SIGNATURE)) return "png";
  if (matchesAscii(bytes, 0, "GIF8")) return "gif";
  if (matchesAscii(bytes, 0, "RIFF") && matchesAscii(bytes, 8, "WEBP")) {
    return "webp";
  }
  return detectHeifFormat(bytes);
}

/**
 * Reads a file's structure without decoding pixels. The result always has `format`, `width` and
 * `height` (as stored, before orientation), `colorModel`, `hasAlpha` and `isComplete`. Where the file
 * holds them, it also has `iccBytes`, `cicp`, `exifBytes`, `xmpBytes`, `orientation` (HEIF) and `jpegFrame`.
 */
export function readContainer(bytes) {
  const format = detectFormat(bytes);
  const container = format && CONTAINER_READERS[format](bytes);
  if (!container || container.width === 0 || container.height === 0) {
    throw new AppError(
      ErrorCode.PhotoUnreadable,
      `No supported image header: format=${format}, byteLength=${bytes.length}`,
    );
  }
  return { format, colorModel: "rgb", hasAlpha: false, ...container };
}

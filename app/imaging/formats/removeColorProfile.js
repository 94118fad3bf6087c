import { encodeInteger, removeRanges } from "./bytes";
import { isConvertedByDecoder } from "./color/readColorProfile";
import { findApplicationSegments, JpegApplication } from "./containers/jpeg";
import { readPngChunks } from "./containers/png";
import { readWebpChunks, WebpFlag } from "./containers/webp";
import { readJpegSegments } from "./jpegSegments";
import { readContainer } from "./readContainer";

const PNG_COLOR_CHUNK_TYPES = ["iCCP", "cICP", "gAMA", "cHRM"];
const RIFF_SIZE_OFFSET = 4;

function removeJpegProfile(bytes) {
  const segments = findApplicationSegments(
    bytes,
    readJpegSegments(bytes),
    JpegApplication.Icc,
  );
  return segments.length === 0 ? bytes : removeRanges(bytes, segments);
}

function removePngProfile(bytes) {
  const chunks = readPngChunks(bytes).filter(({ type }) =>
    PNG_COLOR_CHUNK_TYPES.includes(type),
  );
  return chunks.length === 0 ? bytes : removeRanges(bytes, chunks);
}

function removeWebpProfile(bytes) {
  const [header, ...chunks] = readWebpChunks(bytes);
  const profileChunks = chunks.filter(({ type }) => type === "ICCP");
  if (header.type !== "VP8X" || profileChunks.length === 0) return bytes;
  const result = removeRanges(bytes, profileChunks);
  result[header.dataStart] &= ~WebpFlag.Icc;
  result.set(encodeInteger(result.length - 8, 4).reverse(), RIFF_SIZE_OFFSET);
  return result;
}

const PROFILE_REMOVERS = {
  jpeg: removeJpegProfile,
  png: removePngProfile,
  webp: removeWebpProfile,
};

/**
 * Returns bytes that decode to the stored values on every Skia. CanvasKit converts a tagged image to
 * sRGB and native Skia does not, so the profile is taken out and the renderer converts by `colorProfile`.
 * Returns `bytes` itself when there is nothing to remove.
 */
export function removeColorProfile(bytes) {
  const container = readContainer(bytes);
  const removeProfile = PROFILE_REMOVERS[container.format];
  if (!removeProfile || isConvertedByDecoder(container)) return bytes;
  return removeProfile(bytes);
}

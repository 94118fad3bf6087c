import { canSplitJpeg } from "../jpeg/mapJpegBands";

// A JPEG block is 8 px wide, so no decode is reduced further.
export const MAX_JPEG_DIVISOR = 8;

const SKIA_FORMATS = ["jpeg", "png", "webp", "gif"];
// Skia decodes only at full size. This many pixels take about 100 MB.
const MAX_FULL_DECODE_PIXELS = 26_000_000;
// Hermes indexes a JPEG more slowly than Skia decodes it, which is worth it only to avoid a 250 MB buffer.
const MIN_INDEXED_PIXELS = 62_000_000;
const MIN_REMAINING_REDUCTION = 1.1;
// Above what a border takes from a fitted photo, so an Original export never passes through JPEG.
const MIN_LOSS_HIDING_REDUCTION = 1.75;

/**
 * The power of two by which a decoder may reduce; a JPEG decoder's other scales alias.
 * It only averages, so for an export it leaves some of the reduction to a better filter.
 */
export function getDecoderDivisor({ reduction, isDraft }) {
  const maxDivisor = isDraft ? reduction : reduction / MIN_REMAINING_REDUCTION;
  return 2 ** Math.max(0, Math.floor(Math.log2(maxDivisor)));
}

function needsSystemDecoder(photo, divisor) {
  if (!SKIA_FORMATS.includes(photo.format) || photo.needsDecoderConversion)
    return true;
  // Android returns no bitmap for a GIF, and applies the orientation reliably only to a JPEG.
  const canReduce =
    photo.format === "jpeg" ||
    (photo.format !== "gif" && photo.orientation === 1);
  return (
    canReduce &&
    divisor > 1 &&
    photo.width * photo.height > MAX_FULL_DECODE_PIXELS
  );
}

/**
 * What the system codec must write for Skia to read `photo`, or null when Skia reads the file itself.
 * `longSide` is null for full size.
 */
function planTranscode(photo, request) {
  const divisor = getDecoderDivisor(request);
  if (!needsSystemDecoder(photo, divisor)) return null;
  // JPEG at quality 100 is many times faster to write than PNG, and the reduction that follows hides its loss.
  const toleratesLoss =
    request.isDraft ||
    (!request.isLossless && request.reduction >= MIN_LOSS_HIDING_REDUCTION);
  // A PNG cannot be CMYK, so writing one makes the system convert.
  const needsPng = photo.hasAlpha || photo.needsDecoderConversion;
  return {
    longSide:
      divisor === 1
        ? null
        : Math.ceil(Math.max(photo.width, photo.height) / divisor),
    format: toleratesLoss && !needsPng ? "jpeg" : "png",
  };
}

/** By what `divisor` a JPEG is reduced while it is decoded in bands, or null when it is decoded whole. */
function planBands(photo, request) {
  if (!canSplitJpeg(photo)) return null;
  const pixelCount = photo.width * photo.height;
  const divisor =
    pixelCount > MAX_FULL_DECODE_PIXELS
      ? Math.min(getDecoderDivisor(request), MAX_JPEG_DIVISOR)
      : 1;
  const hasRestartMarkers = photo.jpegFrame.restartInterval > 0;
  const isWorthIndexing = divisor === 1 && pixelCount > MIN_INDEXED_PIXELS;
  return hasRestartMarkers || isWorthIndexing ? { divisor } : null;
}

/** How a phone decodes `photo`: in `bands` if that is planned and the file is sound, and otherwise by `transcode`. */
export function planDecode(photo, request) {
  return {
    bands: planBands(photo, request),
    transcode: planTranscode(photo, request),
  };
}

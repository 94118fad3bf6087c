const SKIA_FORMATS = ["jpeg", "png", "webp", "gif"];
// Skia decodes only at full size. This many pixels take about 100 MB.
const MAX_FULL_DECODE_PIXELS = 26_000_000;
// The system's reduction is a plain average, so it stops early and leaves the rest to resampleRegion.
const MIN_REMAINING_REDUCTION = 1.25;

/** The power of two by which the system decoder may reduce. Its JPEG decoder does these without resampling. */
function getDivisor({ reduction, isDraft }) {
  const allowedReduction = isDraft
    ? reduction
    : reduction / MIN_REMAINING_REDUCTION;
  return 2 ** Math.max(0, Math.floor(Math.log2(allowedReduction)));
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
export function planTranscode(photo, request) {
  const divisor = getDivisor(request);
  if (!needsSystemDecoder(photo, divisor)) return null;
  // JPEG at quality 100 is many times faster to write than PNG, and the reduction that follows hides its loss.
  const toleratesLoss =
    request.isDraft || request.reduction >= MIN_REMAINING_REDUCTION;
  return {
    longSide:
      divisor === 1
        ? null
        : Math.ceil(Math.max(photo.width, photo.height) / divisor),
    format: toleratesLoss && !photo.hasAlpha ? "jpeg" : "png",
  };
}

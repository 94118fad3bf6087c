const SKIA_FORMATS = ["jpeg", "png", "webp", "gif"];
// Skia decodes only at full size. This many pixels take about 100 MB.
const MAX_FULL_DECODE_PIXELS = 26_000_000;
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
export function planTranscode(photo, request) {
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

import {
  getDecoderDivisor,
  MAX_JPEG_DIVISOR,
} from "../../../app/imaging/decode/planDecode";

/** How the browser decodes `photo`: at what `scale`, whether it converts to sRGB, and whether YUV will do. */
export function planFrame(photo, request) {
  const isJpeg = photo.format === "jpeg";
  const scale = isJpeg
    ? 1 / Math.min(getDecoderDivisor(request), MAX_JPEG_DIVISOR)
    : 1;
  const shouldConvert =
    photo.needsDecoderConversion ||
    (request.prefersSrgb && photo.colorProfile?.isWideGamut);
  return {
    scale,
    // libheif converts nothing.
    isSrgb: Boolean(shouldConvert) && photo.format !== "heic",
    needsExactJpeg: Boolean(request.isLossless) && isJpeg && scale === 1,
  };
}

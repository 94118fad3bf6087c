// Native surfaces have no color space, so Skia converts nothing there. Images therefore arrive
// untagged and every conversion is explicit: { sourceTransfer, matrix, targetTransfer }.
import { SRGB_TRANSFER } from "../formats/color/transferCurves";
import { invertMatrix, transformVector } from "../matrix";

/** The conversion from the picture's image to the canvas, or null when none is needed. */
export function getPhotoConversion({ colorProfile, keepsColorProfile }) {
  "worklet";
  if (!colorProfile || keepsColorProfile) return null;
  return {
    sourceTransfer: colorProfile.transfer,
    matrix: colorProfile.toLinearSrgb,
    targetTransfer: SRGB_TRANSFER,
    hasSrgbTransfers: colorProfile.hasSrgbTransfer,
  };
}

/** The conversion from sRGB (border, padding, text, logo) to the canvas, or null. */
export function getOverlayConversion({ colorProfile, keepsColorProfile }) {
  "worklet";
  if (!colorProfile || !keepsColorProfile) return null;
  return {
    sourceTransfer: SRGB_TRANSFER,
    matrix: invertMatrix(colorProfile.toLinearSrgb),
    targetTransfer: colorProfile.transfer,
    hasSrgbTransfers: colorProfile.hasSrgbTransfer,
  };
}

function decodeChannel(value, { g, a, b, c, d, e, f }) {
  "worklet";
  return value < d ? c * value + f : (a * value + b) ** g + e;
}

function encodeChannel(linear, { g, a, b, c, d, e, f }) {
  "worklet";
  if (c > 0 && linear < c * d + f) return (linear - f) / c;
  return (Math.max(linear - e, 0) ** (1 / g) - b) / a;
}

/** The SkColor that looks like the sRGB `hexColor` in the color space of the picture's canvas. */
export function getCanvasColor(Skia, picture, hexColor) {
  "worklet";
  const color = Skia.Color(hexColor);
  const conversion = getOverlayConversion(picture);
  if (!conversion) return color;

  const linear = [0, 1, 2].map((index) =>
    decodeChannel(color[index], conversion.sourceTransfer),
  );
  const channels = transformVector(conversion.matrix, linear).map((value) =>
    Math.round(255 * encodeChannel(value, conversion.targetTransfer)),
  );
  // The CSS parser clamps each channel to 0–255.
  return Skia.Color(`rgb(${channels.join(",")})`);
}

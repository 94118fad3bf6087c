import { clamp } from "../../utils/math";
import { findPreset } from "../../utils/presets";

const JPEG_QUALITY = { original: 95, social: 85 };
const MIN_JPEG_QUALITY = 60;
// Typical of photos. Estimating with it takes fewer encodes than a binary search.
const GROWTH_PER_QUALITY_STEP = 0.028;

/** The platform's upload limit, which applies only to the Social tier. */
export function getByteLimit({ exportTier, presetId }) {
  const preset = exportTier === "social" ? findPreset(presetId) : undefined;
  return preset?.maxBytes ?? Infinity;
}

/**
 * Encodes at the tier's quality. A JPEG over the byte limit takes the highest quality that fits,
 * or the lowest allowed one. Every attempt starts from the rendered pixels.
 */
export async function encodeCanvas(encoder, session) {
  const { format, exportTier } = session;
  const byteLimit = getByteLimit(session);
  let quality = JPEG_QUALITY[exportTier];
  let bytes = await encoder.encode({ format, quality });
  if (format === "png" || bytes.length <= byteLimit) return bytes;

  let fittingBytes = null;
  let minQuality = MIN_JPEG_QUALITY;
  let maxQuality = quality - 1;
  while (minQuality <= maxQuality) {
    const stepCount =
      Math.log(byteLimit / bytes.length) / GROWTH_PER_QUALITY_STEP;
    quality = clamp(quality + Math.floor(stepCount), minQuality, maxQuality);
    bytes = await encoder.encode({ format, quality });
    if (bytes.length <= byteLimit) {
      fittingBytes = bytes;
      minQuality = quality + 1;
    } else {
      maxQuality = quality - 1;
    }
  }
  return fittingBytes ?? bytes;
}

import { findPreset } from "../../utils/presets";

const JPEG_QUALITY = { original: 95, social: 85 };
const MIN_JPEG_QUALITY = 60;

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
  let bytes = await encoder.encode({
    format,
    quality: JPEG_QUALITY[exportTier],
  });
  if (format === "png" || bytes.length <= byteLimit) return bytes;

  let fittingBytes = null;
  let minQuality = MIN_JPEG_QUALITY;
  let maxQuality = JPEG_QUALITY[exportTier] - 1;
  while (minQuality <= maxQuality) {
    const quality = Math.floor((minQuality + maxQuality) / 2);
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

import { mapJpegBands } from "../jpeg/mapJpegBands";
import { alignRect, clampRect, getSizeRect } from "../rects";
import { getStoredRect } from "./orientation";

// A decoder interpolates chroma from the neighboring MCUs, so a band decodes exactly only together with them.
const CONTEXT_MARGIN = 1;
// Bounds what each runtime holds at full size.
const MAX_BAND_PIXELS = 2_000_000;

/**
 * Decodes the MCUs that hold the upright `bounds` of a JPEG, in bands on every runtime. `decodeBand` is given each
 * band of `mapJpegBands`. Resolves to its results, or to null for a damaged file, which a decoder may still read whole.
 */
export async function decodeJpegBands(
  services,
  { photo, bounds, decodeBand, closeBand },
) {
  const { jpegFrame } = photo;
  const mcuSize = { width: jpegFrame.mcuWidth, height: jpegFrame.mcuHeight };
  const rect = clampRect(
    alignRect(getStoredRect(bounds, photo), mcuSize),
    getSizeRect(jpegFrame),
  );
  const request = {
    photo,
    rect,
    margin: CONTEXT_MARGIN,
    maxBandPixels: MAX_BAND_PIXELS,
  };

  const openBands = [];
  let bands = null;
  try {
    bands = await mapJpegBands(services, request, async (band) => {
      const decodedBand = await decodeBand(band);
      if (decodedBand) openBands.push(decodedBand);
      return decodedBand;
    });
    return bands;
  } finally {
    if (!bands) openBands.forEach(closeBand);
  }
}

import { readImageInfo, readPixels } from "../../helpers/inspectImage";
import { renderExpectedPixels } from "./renderExpectedPixels";

const MAX_COLOR_DIFFERENCE = 3;
const MAX_CMYK_COLOR_DIFFERENCE = 20;
const EXPECTED_PRESETS = {
  "instagram-portrait": { ratioW: 4, ratioH: 5, width: 1080, height: 1350 },
  "x-header": { ratioW: 3, ratioH: 1, width: 1500, height: 500 },
};
const COMPARISONS = {
  // Transparency becomes white. Averaging each DCT block removes the noise of compression and chroma
  // subsampling, which alone is over 4 per pixel in saturated graphics, with sharp's encoder too.
  jpeg: { backgroundLevel: 255, blockSide: 8 },
  // Gray shows a lost alpha channel.
  png: { backgroundLevel: 128, blockSide: 1 },
};

function getExpectedSize(reference, { exportTier, presetId }) {
  const preset = EXPECTED_PRESETS[presetId];
  if (!preset) return reference;
  if (exportTier === "social") return preset;
  const { ratioW, ratioH } = preset;
  const unit = Math.min(reference.width / ratioW, reference.height / ratioH);
  // The ratio is exact unless the photo is smaller than its terms.
  const scale = Math.floor(unit) || unit;
  return {
    width: Math.max(1, Math.round(scale * ratioW)),
    height: Math.max(1, Math.round(scale * ratioH)),
  };
}

/** Mean absolute RGB difference between the block averages of two RGBA images over a background. */
function measureColorDifference(
  { data: actual, width, height },
  { data: expected },
  { backgroundLevel, blockSide },
) {
  const blockSums = new Int32Array(Math.ceil(width / blockSide) * 3);
  let total = 0;
  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) {
      const offset = (y * width + x) * 4;
      const blockOffset = Math.floor(x / blockSide) * 3;
      for (let channel = 0; channel < 3; channel += 1) {
        blockSums[blockOffset + channel] +=
          (actual[offset + channel] - backgroundLevel) * actual[offset + 3] -
          (expected[offset + channel] - backgroundLevel) * expected[offset + 3];
      }
    }
    const isLastRowOfBlock = (y + 1) % blockSide === 0 || y + 1 === height;
    if (isLastRowOfBlock) {
      total += blockSums.reduce((sum, value) => sum + Math.abs(value), 0);
      blockSums.fill(0);
    }
  }
  return total / 255 / (width * height * 3);
}

/** Checks a saved file's format, size, orientation and colors. Returns `{ colorDifference, failures }`. */
export async function checkPixels(bytes, reference, session) {
  const failures = [];
  const { format, orientation, hasIccProfile } = await readImageInfo(bytes);
  if (format !== session.format) failures.push(`format is ${format}`);
  if (orientation !== 1) failures.push(`orientation is ${orientation}`);
  if (hasIccProfile && session.exportTier === "social") {
    failures.push("has an ICC profile");
  }

  const actual = await readPixels(bytes);
  const { width, height } = getExpectedSize(reference, session);
  if (actual.width !== width || actual.height !== height) {
    failures.push(
      `size is ${actual.width}x${actual.height}, expected ${width}x${height}`,
    );
  }

  const expected = await renderExpectedPixels(
    reference,
    session.cropRect,
    actual,
  );
  const colorDifference = measureColorDifference(
    actual,
    expected,
    COMPARISONS[session.format],
  );
  const limit = reference.isCmyk
    ? MAX_CMYK_COLOR_DIFFERENCE
    : MAX_COLOR_DIFFERENCE;
  if (colorDifference > limit) {
    failures.push(`mean color difference is over ${limit}`);
  }
  return { colorDifference, failures };
}

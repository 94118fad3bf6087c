// Rec. 709 weights, so that desaturating keeps the perceived lightness.
const LUMA_WEIGHTS = [0.2126, 0.7152, 0.0722];

// The strengths below apply at the end of each dial's range.
const MAX_CONTRAST_SLOPE = 1.4;
const MAX_BRIGHTNESS_GAIN = 0.18;
const MAX_BRIGHTNESS_LIFT = 0.06;
const MAX_SATURATION_BOOST = 0.7;

export function getLuma([red, green, blue]) {
  "worklet";
  return (
    LUMA_WEIGHTS[0] * red + LUMA_WEIGHTS[1] * green + LUMA_WEIGHTS[2] * blue
  );
}

/** The 4×5 row-major matrix for ColorSettings (offsets in 0–1), or null when they are neutral. */
export function getColorMatrix({ brightness, contrast, saturation }) {
  "worklet";
  if (brightness === 0 && contrast === 0 && saturation === 0) return null;

  const chromaScale =
    1 + (saturation / 100) * (saturation > 0 ? MAX_SATURATION_BOOST : 1);
  const slope = MAX_CONTRAST_SLOPE ** (contrast / 50);
  // Brightness is mostly a gain, like exposure. An offset alone would turn black into gray.
  const gain = 1 + (brightness / 50) * MAX_BRIGHTNESS_GAIN;
  const lift = (brightness / 50) * MAX_BRIGHTNESS_LIFT;
  const offset = slope * (lift - 0.5) + 0.5;

  const colorRows = [0, 1, 2].flatMap((rowIndex) => {
    const weights = LUMA_WEIGHTS.map((lumaWeight, columnIndex) => {
      const ownWeight = rowIndex === columnIndex ? chromaScale : 0;
      return slope * gain * (ownWeight + (1 - chromaScale) * lumaWeight);
    });
    return [...weights, 0, offset];
  });
  return [...colorRows, 0, 0, 0, 1, 0];
}

/** Long side, in pixels, of the thumbnail that `computeSaliencyMap` expects. */
export const SALIENCY_INPUT_SIDE = 128;

/** Estimates where people look in an RGBA thumbnail. Returns `{ width, height, values }`, row by row. */
export function computeSaliencyMap(rgbaBytes, width, height) {
  const pixelCount = width * height;
  const meanColor = [0, 0, 0];
  for (let index = 0; index < pixelCount * 4; index += 1) {
    if (index % 4 < 3) meanColor[index % 4] += rgbaBytes[index] / pixelCount;
  }
  const values = Array.from({ length: pixelCount }, (_, index) => {
    const offsetX = ((index % width) + 0.5) / width - 0.5;
    const offsetY = (Math.floor(index / width) + 0.5) / height - 0.5;
    const colorDistance = Math.hypot(
      ...meanColor.map(
        (mean, channel) => rgbaBytes[index * 4 + channel] - mean,
      ),
    );
    return (1 + colorDistance) * Math.exp(-8 * (offsetX ** 2 + offsetY ** 2));
  });
  return { width, height, values };
}

/** Peak signal-to-noise ratio in dB over the RGB of two `readPixels` results of one size. */
export function computePsnr(first, second) {
  let squaredErrorSum = 0;
  for (let index = 0; index < first.data.length; index += 1) {
    if (index % 4 !== 3)
      squaredErrorSum += (first.data[index] - second.data[index]) ** 2;
  }
  const meanSquaredError = squaredErrorSum / (first.width * first.height * 3);
  return 10 * Math.log10(255 ** 2 / meanSquaredError);
}

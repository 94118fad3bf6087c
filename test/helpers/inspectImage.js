import { parse as parseTags } from "exifr";
import sharp from "sharp";

/** Format ("jpeg", "png"), stored size, EXIF orientation and the kinds of metadata in an encoded image. */
export async function readImageInfo(bytes) {
  const metadata = await sharp(bytes).metadata();
  return {
    format: metadata.format,
    width: metadata.width,
    height: metadata.height,
    orientation: metadata.orientation ?? 1,
    hasAlpha: metadata.hasAlpha,
    hasExif: metadata.exif !== undefined,
    hasIccProfile: metadata.icc !== undefined,
    hasXmp: metadata.xmp !== undefined,
    hasIptc: metadata.iptc !== undefined,
  };
}

/**
 * Decodes to RGBA `{ data, width, height }` in sRGB, as a color-managed viewer would.
 * With `ignoreIcc` the stored values are returned unconverted.
 */
export async function readPixels(bytes, { ignoreIcc = false } = {}) {
  const { data, info } = await sharp(bytes, { ignoreIcc })
    .toColorspace("srgb")
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

/** [r, g, b, a] at (x, y) of a `readPixels` result. */
export function getPixel({ data, width }, x, y) {
  const offset = (Math.floor(y) * width + Math.floor(x)) * 4;
  return Array.from(data.subarray(offset, offset + 4));
}

/** The largest difference over the channels of `expectedColor`, 0 to 255. */
export function getColorDistance(actualColor, expectedColor) {
  return Math.max(
    ...expectedColor.map((value, index) =>
      Math.abs(value - actualColor[index]),
    ),
  );
}

/** Mean absolute RGB difference, 0 to 255, between two `readPixels` results of one size. */
export function getMeanDifference(first, second) {
  if (first.width !== second.width || first.height !== second.height) {
    throw new Error(
      `Image sizes differ: first=${first.width}x${first.height}, second=${second.width}x${second.height}`,
    );
  }
  // Global look-ups are slow inside Jest's sandbox, so the loop avoids them.
  const { abs } = Math;
  let sum = 0;
  for (let index = 0; index < first.data.length; index += 1) {
    if (index % 4 !== 3) sum += abs(first.data[index] - second.data[index]);
  }
  return sum / (first.width * first.height * 3);
}

/**
 * EXIF, XMP and IPTC tags of a JPEG or PNG by exifr's names, or {} when there are none.
 * Dates stay strings. GPS tags add decimal `latitude` and `longitude`.
 */
export async function readTags(bytes) {
  const tags = await parseTags(Buffer.from(bytes), {
    ifd1: true,
    xmp: true,
    iptc: true,
    makerNote: true,
    userComment: true,
    ihdr: false,
    reviveValues: false,
    translateValues: false,
  });
  return tags ?? {};
}

export function containsText(bytes, text) {
  return Buffer.from(bytes).includes(text);
}

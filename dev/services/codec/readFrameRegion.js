import {
  getOrientationMatrix,
  getStoredRect,
  orientSize,
} from "../../../app/imaging/decode/orientation";
import { planReduction } from "../../../app/imaging/decode/planReduction";
import {
  getRelativeRect,
  isPixelCopy,
  roundRectOutward,
  scaleRect,
  transformRect,
} from "../../../app/imaging/rects";
import { invertMatrix } from "../../../app/imaging/matrix";
import { AlphaType } from "../../../app/imaging/render/skiaEnums";
import { halvePixels, resizePixels } from "./resizePixels";

// Chromium keeps each destination of copyTo alive until the next garbage collection, so there is only one.
const stripWords = new Int32Array(2 ** 20);

/** Copies a rect of `videoFrame` to `words`. A frame with subsampled chroma is read only from even coordinates. */
async function copyFrameRect(
  videoFrame,
  { x, y, width, height },
  format,
  words,
) {
  const stripWidth = width + (x % 2);
  const stripHeight = 2 * Math.floor(stripWords.length / stripWidth / 2);
  for (let top = y - (y % 2); top < y + height; top += stripHeight) {
    const bottom = Math.min(top + stripHeight, y + height);
    const rect = {
      x: x - (x % 2),
      y: top,
      width: stripWidth,
      height: bottom - top,
    };
    await videoFrame.copyTo(stripWords, { rect, format });
    for (let row = Math.max(top, y); row < bottom; row += 1) {
      const start = (row - top) * stripWidth + (x % 2);
      words.set(stripWords.subarray(start, start + width), (row - y) * width);
    }
  }
}

async function copyPixels(bands, rect, format) {
  const words = new Int32Array(rect.width * rect.height);
  for (const band of bands) {
    const top = Math.max(rect.y, band.rect.y);
    const bottom = Math.min(
      rect.y + rect.height,
      band.rect.y + band.rect.height,
    );
    if (top >= bottom) continue;
    await copyFrameRect(
      band.videoFrame,
      getRelativeRect({ ...rect, y: top, height: bottom - top }, band.origin),
      format,
      words.subarray((top - rect.y) * rect.width),
    );
  }
  return words;
}

/** Turns stored pixels upright. `size` is upright. */
function orientPixels(words, size, orientation) {
  if (orientation === 1) return words;
  const { width, height } = size;
  const storedWidth = orientSize(size, orientation).width;
  const toStored = invertMatrix(getOrientationMatrix(orientation, size));
  function getStoredIndex(x, y) {
    const pixelRect = transformRect({ x, y, width: 1, height: 1 }, toStored);
    return (pixelRect.y * storedWidth + pixelRect.x) | 0;
  }

  const upright = new Int32Array(words.length);
  const step = getStoredIndex(1, 0) - getStoredIndex(0, 0);
  for (let y = 0; y < height; y += 1) {
    const rowStart = getStoredIndex(0, y);
    for (let x = 0; x < width; x += 1)
      upright[y * width + x] = words[rowStart + x * step];
  }
  return upright;
}

/** Keeps the color of transparent pixels from bleeding into their neighbors. */
function premultiplyPixels(words) {
  const channels = new Uint8ClampedArray(words.buffer);
  for (let offset = 0; offset < channels.length; offset += 4) {
    const opacity = channels[offset + 3] / 255;
    if (opacity === 1) continue;
    channels[offset] *= opacity;
    channels[offset + 1] *= opacity;
    channels[offset + 2] *= opacity;
  }
}

function swapRedAndBlue(words) {
  for (let index = 0; index < words.length; index += 1) {
    const word = words[index];
    words[index] =
      (word & 0xff00ff00) | ((word & 0xff) << 16) | ((word >> 16) & 0xff);
  }
  return words;
}

async function readStoredPixels(bands, region, hasAlpha) {
  async function readRect(rect, format) {
    const words = await copyPixels(bands, rect, format);
    if (hasAlpha) premultiplyPixels(words);
    return words;
  }
  if (isPixelCopy(region.rect, region.size))
    return readRect(region.rect, "RGBA");

  // The decoder's own channel order copies three times as fast, and the reduced pixels are fewer to reorder.
  const { inputRect, halvingCount, reducedRect } = planReduction(region);
  const words = await readRect(inputRect, "BGRA");
  let image = { words, width: inputRect.width, height: inputRect.height };
  for (let step = 0; step < halvingCount; step += 1) image = halvePixels(image);
  return swapRedAndBlue(resizePixels(image, reducedRect, region.size));
}

/** The Raster of `region`, which is in the photo's upright pixels. Closes this thread's references to the Frame. */
export async function readFrameRegion({ frame, region }) {
  const { bands, scale, orientation, hasAlpha } = frame;
  const toFrameRect = (rect) =>
    scaleRect(getStoredRect(rect, frame), scale, scale);
  const storedRegion = {
    rect: toFrameRect(region.rect),
    bounds: roundRectOutward(toFrameRect(region.bounds)),
    size: orientSize(region.size, orientation),
  };
  const words = await readStoredPixels(bands, storedRegion, hasAlpha).finally(
    () => bands.forEach((band) => band.videoFrame.close()),
  );
  return {
    pixels: new Uint8Array(
      orientPixels(words, region.size, orientation).buffer,
    ),
    ...region.size,
    alphaType: hasAlpha ? AlphaType.Premul : AlphaType.Opaque,
  };
}

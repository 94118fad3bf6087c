import { minBy } from "es-toolkit";
import {
  getColorDistance,
  getPixel,
  readImageInfo,
  readPixels,
} from "../../helpers/inspectImage";
import { QUARTER_COLORS } from "../../helpers/photoFixtures";
import { getFrameBox } from "./gestures";

export async function readSizeText(bytes) {
  const { width, height } = await readImageInfo(bytes);
  return `${width}×${height}`;
}

/** [r, g, b, a] at the fractions `x` and `y` of an encoded image. */
export async function readColorAt(bytes, x, y) {
  const pixels = await readPixels(bytes);
  return getPixel(pixels, pixels.width * x, pixels.height * y);
}

/** Which quarter of the quarters fixture shows at the fractions `x` and `y` of an encoded image. */
export async function readQuarterAt(bytes, x, y) {
  const color = await readColorAt(bytes, x, y);
  return minBy(Object.keys(QUARTER_COLORS), (name) =>
    getColorDistance(color, QUARTER_COLORS[name]),
  );
}

export async function captureFrame(page) {
  return page.screenshot({ clip: await getFrameBox(page) });
}

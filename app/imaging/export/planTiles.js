import { minBy, range } from "es-toolkit";

import { rotateSize } from "../../utils/aspectRatio";
import { computeLayout, getSourceMatrix } from "../../utils/canvasLayout";
import { getCropBox } from "../../utils/cropGeometry";
import { getOutputSize } from "../../utils/outputSize";
import {
  clampRect,
  getSizeRect,
  resizeRect,
  roundRectOutward,
  scaleSize,
  transformRect,
} from "../rects";
import { invertMatrix } from "../matrix";
import { countJobs, splitInterval } from "../runner/splitWork";

// The upper limit bounds each runtime's memory. Below the lower one, a job's setup costs more than it saves.
const MAX_TILE_PIXELS = 1_200_000;
const MIN_TILE_PIXELS = 150_000;
// What the renderer's cubic filter reads beyond a straightened tile.
const FILTER_MARGIN = 3;

function countTiles(pixelCount, runtimeCount) {
  const maxCount = Math.max(1, Math.floor(pixelCount / MIN_TILE_PIXELS));
  return Math.min(
    countJobs(pixelCount, MAX_TILE_PIXELS, runtimeCount),
    maxCount,
  );
}

/** Cuts `rect` into whole-pixel tiles. They are roughly square, which keeps a straightened tile's Region small. */
export function splitIntoTiles(rect, runtimeCount) {
  const tileCount = countTiles(rect.width * rect.height, runtimeCount);
  const squareColumnCount = Math.sqrt((tileCount * rect.width) / rect.height);
  const columnCount = minBy(
    range(1, tileCount + 1).filter((count) => tileCount % count === 0),
    (count) => Math.abs(Math.log(count / squareColumnCount)),
  );
  const columns = splitInterval(rect.x, rect.width, columnCount);
  const rows = splitInterval(rect.y, rect.height, tileCount / columnCount);
  return rows.flatMap((row) =>
    columns.map((column) => ({
      x: column.start,
      y: row.start,
      width: column.length,
      height: row.length,
    })),
  );
}

/** Extends `rect` to the pixel grid of the whole source at `scale`, which every tile shares. */
function getStraightenedRegion(rect, sourceSize, scale) {
  const scaledSize = scaleSize(sourceSize, scale);
  const scaledRect = clampRect(
    roundRectOutward(resizeRect(rect, sourceSize, scaledSize), FILTER_MARGIN),
    getSizeRect(scaledSize),
  );
  return {
    rect: resizeRect(scaledRect, scaledSize, sourceSize),
    size: { width: scaledRect.width, height: scaledRect.height },
  };
}

/**
 * The Region of the source that `tileRect` of the canvas shows. Its size is the size on the canvas,
 * so the renderer copies the pixels; only a straightened photo is sampled again.
 */
export function getTileRegion(session, tileRect) {
  const { photoRect, windowRect } = computeLayout(
    session,
    getOutputSize(session),
  );
  const canvasToSource = invertMatrix(getSourceMatrix(session, photoRect));

  function mapToSource(canvasRect) {
    const rect = transformRect(canvasRect, canvasToSource);
    if (session.straighten === 0)
      return { rect, size: rotateSize(canvasRect, session.rotation) };
    const scale =
      photoRect.width / rotateSize(getCropBox(session), session.rotation).width;
    const sourceSize = {
      width: session.sourceWidth,
      height: session.sourceHeight,
    };
    return getStraightenedRegion(rect, sourceSize, Math.min(1, scale));
  }

  return {
    ...mapToSource(clampRect(tileRect, clampRect(windowRect, photoRect))),
    bounds: roundRectOutward(mapToSource(photoRect).rect),
  };
}

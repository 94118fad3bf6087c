// A Cutter is { cellSize, cutRect }. For a rect of whole cells, `cutRect` resolves to a JPEG that holds the
// source's own coefficients and no metadata, or to null if they are invalid.
import { alignRect, clampRect, getSizeRect, roundRectOutward } from "../rects";
import { mapOnRunner } from "../runner/mapConcurrently";
import { countJobs, splitInterval } from "../runner/splitWork";
import { openIndexedCutter } from "./indexedCutter";
import { findRestartRowCount, openRestartCutter } from "./restartCutter";

// Below this, the extra jobs cost more than they save.
const MIN_PHOTO_PIXELS = 2_000_000;

export function canSplitJpeg({ jpegFrame, width, height }) {
  if (!jpegFrame || width * height < MIN_PHOTO_PIXELS) return false;
  // A band's header gives both chroma components the same Huffman tables.
  const [, blue, red] = jpegFrame.components;
  if (blue?.dcTable !== red?.dcTable || blue?.acTable !== red?.acTable)
    return false;
  return (
    jpegFrame.restartInterval === 0 ||
    findRestartRowCount(jpegFrame) !== undefined
  );
}

function splitIntoBands(rect, { cellSize, maxBandPixels, runtimeCount }) {
  const { x, y, width, height } = alignRect(rect, cellSize);
  const bandCount = countJobs(width * height, maxBandPixels, runtimeCount);
  return splitInterval(
    y / cellSize.height,
    height / cellSize.height,
    bandCount,
  ).map(({ start, length }) =>
    clampRect(
      {
        x,
        y: start * cellSize.height,
        width,
        height: length * cellSize.height,
      },
      rect,
    ),
  );
}

/** `mapJpegBands` for the given `rects`. */
export async function mapCutRects(
  runner,
  { jpegFrame, cutter, rects, margin },
  processBand,
) {
  const results = await mapOnRunner(runner, rects, async (rect) => {
    const fileRect = clampRect(
      alignRect(roundRectOutward(rect, margin), cutter.cellSize),
      getSizeRect(jpegFrame),
    );
    const bytes = await cutter.cutRect(fileRect);
    return bytes && processBand({ bytes, fileRect, rect });
  });
  return results.includes(null) ? null : results;
}

/**
 * Splits `rect` of a JPEG into horizontal bands, and calls `processBand({ bytes, fileRect, rect })` for several
 * at once. `bytes` is a JPEG of `fileRect`, which holds the band's `rect` and `margin` pixels around it.
 * All rects are in stored pixels. Resolves to the results from top to bottom, or to null if the file is damaged or
 * any result is null.
 */
export async function mapJpegBands(
  services,
  { photo, rect, margin, maxBandPixels },
  processBand,
) {
  const { runner } = services;
  const { jpegFrame } = photo;
  const neededRect = clampRect(
    roundRectOutward(rect, margin),
    getSizeRect(jpegFrame),
  );
  const cutter =
    jpegFrame.restartInterval === 0
      ? await openIndexedCutter(services, photo, neededRect)
      : await openRestartCutter(services, photo);
  if (!cutter) return null;

  const rects = splitIntoBands(rect, {
    cellSize: cutter.cellSize,
    maxBandPixels,
    runtimeCount: runner.runtimeCount,
  });
  return mapCutRects(runner, { jpegFrame, cutter, rects, margin }, processBand);
}

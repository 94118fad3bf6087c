// A Cutter is { cellSize, cutRect }. For a rect of whole cells, `cutRect` resolves to a JPEG that holds the
// source's own coefficients and no metadata, or to null if they are invalid.
import { alignRect, clampRect, getSizeRect, roundRectOutward } from "../rects";
import { mapOnRunner } from "../runner/mapConcurrently";
import { countJobs, splitInterval } from "../runner/splitWork";
import { openIndexedCutter } from "./indexedCutter";
import { findRestartRowCount, openRestartCutter } from "./restartCutter";

// Below this, the extra jobs cost more than they save.
const MIN_PHOTO_PIXELS = 2_000_000;
// Bounds what each runtime decodes at once.
const MAX_BAND_PIXELS = 2_000_000;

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

function splitIntoBands(rect, cellSize, runtimeCount) {
  const { x, y, width, height } = alignRect(rect, cellSize);
  const bandCount = countJobs(width * height, MAX_BAND_PIXELS, runtimeCount);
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

/**
 * Splits `rect` of a JPEG into horizontal bands, and calls `processBand({ bytes, fileRect, rect })` for several
 * at once. `bytes` is a JPEG of `fileRect`, which holds the band's `rect` and `margin` pixels around it.
 * All rects are in stored pixels. Resolves to the results from top to bottom, with null for a damaged part.
 */
export async function mapJpegBands(
  services,
  { photo, rect, margin },
  processBand,
) {
  const { jpegFrame } = photo;
  const { runner } = services;
  const openCutter =
    jpegFrame.restartInterval === 0 ? openIndexedCutter : openRestartCutter;
  const cutter = await openCutter(services, photo);
  if (!cutter) return [null];

  const bandRects = splitIntoBands(rect, cutter.cellSize, runner.runtimeCount);
  return mapOnRunner(runner, bandRects, async (bandRect) => {
    const fileRect = clampRect(
      alignRect(roundRectOutward(bandRect, margin), cutter.cellSize),
      getSizeRect(jpegFrame),
    );
    const bytes = await cutter.cutRect(fileRect);
    return bytes && processBand({ bytes, fileRect, rect: bandRect });
  });
}

import { compact, range } from "es-toolkit";

import { indexScan } from "./indexScan";
import { createFrame } from "./readFrame";
import { joinParts } from "./writeRuns";

/** The `words` and `runs` of the MCUs of `rowRanges` that lie in `section`, or null if none does. */
function cutSection(
  { firstMcuIndex, mcuCount, words, getBoundary },
  rowRanges,
) {
  const runs = [];
  const slices = [];
  let wordCount = 0;
  for (const [mcuRow, rowRange] of rowRanges.entries()) {
    const startMcuIndex = Math.max(rowRange.start, firstMcuIndex);
    const endMcuIndex = Math.min(rowRange.end, firstMcuIndex + mcuCount);
    if (startMcuIndex >= endMcuIndex) continue;

    const start = getBoundary(startMcuIndex);
    const end = getBoundary(endMcuIndex);
    const slice = words.subarray(start.position >> 5, (end.position >> 5) + 1);
    const position = 32 * wordCount + (start.position & 31);
    runs.push({
      mcuRow,
      start: position,
      end: position + end.position - start.position,
      startPredictors: start.predictors,
      endPredictors: end.predictors,
    });
    slices.push(slice);
    wordCount += slice.length;
  }
  if (runs.length === 0) return null;

  // A reader also loads the word after the one that it is in.
  const runWords = new Int32Array(wordCount + 1);
  slices.forEach((slice, index) => runWords.set(slice, runs[index].start >> 5));
  return { words: runWords, runs };
}

/**
 * The Cutter of a JPEG that has no restart markers, or null if it is damaged above the bottom of `neededRect`.
 * It also has `listParts(rect)`, which gives the Parts that `cutRect` joins.
 */
export async function openIndexedCutter(services, photo, neededRect) {
  const { components, mcuWidth, mcuHeight, mcuColumnCount } = photo.jpegFrame;
  const neededRowCount = Math.ceil(
    (neededRect.y + neededRect.height) / mcuHeight,
  );
  const sections = await indexScan(services, photo, neededRowCount);
  if (!sections) return null;

  function listParts({ x, y, width, height }) {
    const rowRanges = range(Math.ceil(height / mcuHeight)).map((row) => {
      const start = (y / mcuHeight + row) * mcuColumnCount + x / mcuWidth;
      return { start, end: start + Math.ceil(width / mcuWidth) };
    });
    const cuts = sections.map((section) => cutSection(section, rowRanges));
    return compact(cuts).map((cut) => ({ ...cut, components }));
  }

  function cutRect(rect) {
    const frame = createFrame(rect.width, rect.height, components);
    return joinParts(services.runner, frame, listParts(rect));
  }

  return {
    cellSize: { width: mcuWidth, height: mcuHeight },
    cutRect,
    listParts,
  };
}

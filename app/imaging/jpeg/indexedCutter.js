import { range } from "es-toolkit";

import { indexScan } from "./indexScan";
import { createFrame } from "./readFrame";
import { sliceWords } from "./scanBits";
import { joinRuns } from "./writeRuns";

/** The words of `section` that hold MCUs of `mcuRanges`, with a Run for each range, or null if it holds none. */
function cutSection(section, mcuRanges, scanIndex) {
  const { firstMcuIndex, mcuCount, words, getBoundary } = section;
  const boundaryPairs = mcuRanges
    .map(([start, end]) => [
      Math.max(start, firstMcuIndex),
      Math.min(end, firstMcuIndex + mcuCount),
    ])
    .filter(([start, end]) => start < end)
    .map((pair) => pair.map(getBoundary));
  if (boundaryPairs.length === 0) return null;

  const wordStart = boundaryPairs[0][0].position & ~31;
  return {
    words: sliceWords(words, wordStart, boundaryPairs.at(-1)[1].position),
    runs: boundaryPairs.map(([start, end]) => ({
      scanIndex,
      start: start.position - wordStart,
      end: end.position - wordStart,
      startPredictors: start.predictors,
      endPredictors: end.predictors,
    })),
  };
}

/** The Cutter of a JPEG that has no restart markers, or null if its first `mcuRowCount` rows are damaged. */
export async function openIndexedCutter(services, photo, mcuRowCount) {
  const sections = await indexScan(services, photo, mcuRowCount);
  if (!sections) return null;
  const { components, mcuWidth, mcuHeight, mcuColumnCount } = photo.jpegFrame;

  function cutRect({ x, y, width, height }) {
    const frame = createFrame(width, height, components);
    const mcuRanges = range(frame.mcuRowCount).map((row) => {
      const start = (y / mcuHeight + row) * mcuColumnCount + x / mcuWidth;
      return [start, start + frame.mcuColumnCount];
    });
    const scans = [];
    const runs = [];
    for (const section of sections) {
      const cut = cutSection(section, mcuRanges, scans.length);
      if (!cut) continue;
      scans.push(cut.words);
      runs.push(...cut.runs);
    }
    return joinRuns(services.runner, { frame, scans, runs });
  }

  return { cellSize: { width: mcuWidth, height: mcuHeight }, cutRect };
}

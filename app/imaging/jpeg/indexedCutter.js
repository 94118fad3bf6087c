import { range } from "es-toolkit";

import { indexScan } from "./indexScan";
import { createFrame } from "./readFrame";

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

  const firstWordIndex = boundaryPairs[0][0].position >> 5;
  const lastWordIndex = boundaryPairs.at(-1)[1].position >> 5;
  return {
    // A reader loads the word after the one that it is in.
    words: words.slice(firstWordIndex, lastWordIndex + 2),
    runs: boundaryPairs.map(([start, end]) => ({
      scanIndex,
      start: start.position - 32 * firstWordIndex,
      end: end.position - 32 * firstWordIndex,
      startPredictors: start.predictors,
      endPredictors: end.predictors,
    })),
  };
}

/** The Cutter of a JPEG that has no restart markers, or null if its scan is damaged. */
export async function openIndexedCutter(services, photo) {
  const sections = await indexScan(services, photo);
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
    return services.runner.run("writeRuns", { frame, scans, runs });
  }

  return { cellSize: { width: mcuWidth, height: mcuHeight }, cutRect };
}

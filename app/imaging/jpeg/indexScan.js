// A Section is { firstMcuIndex, mcuCount, words, getBoundary }: the part of a chunk that is known to be read right.
import { OVERLAP_BYTE_COUNT } from "./indexChunk";
import { mapScanChunks } from "./scanChunks";

/** The Section of `chunk` from the true boundary `entry`, which is { mcuIndex, position, predictors }. */
function createSection({ words, positions, predictors }, entry) {
  const entryIndex = positions.indexOf(entry.position);
  const readPredictor = (index, componentIndex) =>
    predictors[index * entry.predictors.length + componentIndex];

  function getBoundary(mcuIndex) {
    const index = entryIndex + mcuIndex - entry.mcuIndex;
    return {
      mcuIndex,
      position: positions[index],
      predictors: entry.predictors.map(
        (value, componentIndex) =>
          value +
          readPredictor(index, componentIndex) -
          readPredictor(entryIndex, componentIndex),
      ),
    };
  }

  const mcuCount = positions.length - 1 - entryIndex;
  return { firstMcuIndex: entry.mcuIndex, mcuCount, words, getBoundary };
}

/** Sections that hold the first `mcuRowCount` rows of a JPEG with no restart markers, or null if those are damaged. */
export async function indexScan({ files, runner }, photo, mcuRowCount) {
  const frame = photo.jpegFrame;

  async function indexRange(range, knownStart) {
    const bytes = await files.readRange(
      photo.path,
      range.start - 1,
      range.start + range.length + OVERLAP_BYTE_COUNT,
    );
    const input = { frame, bytes, byteCount: range.length, knownStart };
    return { range, ...(await runner.run("indexChunk", input)) };
  }

  const chunks = await mapScanChunks(runner, photo, (range) =>
    indexRange(range, range.start === frame.scanStart ? 0 : null),
  );

  const sections = [];
  let entry = {
    mcuIndex: 0,
    position: 0,
    predictors: frame.components.map(() => 0),
  };
  for (const chunk of chunks) {
    // The previous chunk ends on a true boundary. A chunk that did not find the same one is read again from it.
    const isSynchronized = chunk.positions.includes(entry.position);
    const section = createSection(
      isSynchronized ? chunk : await indexRange(chunk.range, entry.position),
      entry,
    );
    sections.push(section);

    const exit = section.getBoundary(section.firstMcuIndex + section.mcuCount);
    if (exit.mcuIndex >= frame.mcuColumnCount * mcuRowCount) return sections;
    if (chunk.overlapStart === null || exit.position < chunk.overlapStart)
      break;
    entry = { ...exit, position: exit.position - chunk.overlapStart };
  }
  return null;
}

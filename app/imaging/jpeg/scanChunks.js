import { mapOnRunner } from "../runner/mapConcurrently";
import { countJobs, splitInterval } from "../runner/splitWork";

const MAX_CHUNK_BYTE_COUNT = 2_500_000;

/** Calls `processChunk({ start, length })` for byte ranges that cover a JPEG from its scan on. */
export function mapScanChunks(runner, photo, processChunk) {
  const { scanStart } = photo.jpegFrame;
  const byteCount = photo.byteLength - scanStart;
  const chunkCount = countJobs(
    byteCount,
    MAX_CHUNK_BYTE_COUNT,
    runner.runtimeCount,
  );
  return mapOnRunner(
    runner,
    splitInterval(scanStart, byteCount, chunkCount),
    processChunk,
  );
}

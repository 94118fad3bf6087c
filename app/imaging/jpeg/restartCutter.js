import { range } from "es-toolkit";

import { concatBytes } from "../formats/bytes";
import { JpegMarker } from "../formats/jpegSegments";
import { getRestartMarker } from "./scanBits";
import { mapScanChunks } from "./scanChunks";
import { writeHeader } from "./writeHeader";

const MARKER_LENGTH = 2;
// With fewer places to cut, the rows that bands share would cost more than the bands save.
const MAX_CELL_ROW_COUNT = 4;

/** The fewest MCU rows after which a row begins with a restart marker, or undefined if that is too many. */
export function findRestartRowCount({ restartInterval, mcuColumnCount }) {
  return range(1, MAX_CELL_ROW_COUNT + 1).find(
    (rowCount) => (rowCount * mcuColumnCount) % restartInterval === 0,
  );
}

/** The offset of the marker after each restart interval, or null if one is missing. */
async function findIntervalEnds({ files, runner }, photo) {
  const chunks = await mapScanChunks(runner, photo, async ({ start, length }) =>
    runner.run("findScanMarkers", {
      // One more byte completes a marker that begins in the chunk's last byte.
      bytes: await files.readRange(photo.path, start, start + length + 1),
      baseOffset: start,
    }),
  );
  const { restartInterval, mcuColumnCount, mcuRowCount } = photo.jpegFrame;
  const intervalCount = Math.ceil(
    (mcuColumnCount * mcuRowCount) / restartInterval,
  );
  const markers = concatBytes(chunks.map((chunk) => chunk.markers));
  const isInSequence = markers
    .slice(0, intervalCount - 1)
    .every((marker, index) => marker === getRestartMarker(index));
  return isInSequence && markers.length >= intervalCount
    ? chunks.flatMap((chunk) => Array.from(chunk.offsets))
    : null;
}

/** The Cutter of a JPEG whose rows begin with restart markers, or null. It reads no Huffman code, and cuts only between rows. */
export async function openRestartCutter(services, photo) {
  const frame = photo.jpegFrame;
  const cellRowCount = findRestartRowCount(frame);
  const intervalEnds = await findIntervalEnds(services, photo);
  if (!intervalEnds) return null;

  const countIntervalsAbove = (y) =>
    Math.ceil(
      (Math.ceil(y / frame.mcuHeight) * frame.mcuColumnCount) /
        frame.restartInterval,
    );

  async function cutRect({ y, height }) {
    const firstInterval = countIntervalsAbove(y);
    const ends = intervalEnds.slice(
      firstInterval,
      countIntervalsAbove(y + height),
    );
    const start =
      firstInterval === 0
        ? frame.scanStart
        : intervalEnds[firstInterval - 1] + MARKER_LENGTH;
    const scan = await services.files.readRange(photo.path, start, ends.pop());
    ends.forEach((markerOffset, index) => {
      scan[markerOffset + 1 - start] = getRestartMarker(index);
    });
    return concatBytes([
      writeHeader({ ...frame, height }),
      scan,
      [0xff, JpegMarker.EOI],
    ]);
  }

  return {
    cellSize: { width: frame.width, height: cellRowCount * frame.mcuHeight },
    cutRect,
  };
}

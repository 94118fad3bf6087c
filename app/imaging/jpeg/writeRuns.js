// A Run is { scanIndex, start, end, startPredictors, endPredictors }: consecutive MCUs between two bit positions
// of one scan. A DC value is stored relative to the one before it, so only a Run's first MCU is coded again.
import { isValidDc, writeDcDifference } from "./blockCoding";
import { completeTable, createEncodeTable, TableClass } from "./huffmanTable";
import { createMcuReader, readMcu } from "./mcuReader";
import { copyBits, createBitWriter, finishFile } from "./scanBits";
import { writeHeader } from "./writeHeader";

// The DC differences of three components, at under 32 bits each.
const MAX_ADDED_BIT_COUNT = 3 * 32;

/** Job: the JPEG of `frame` whose MCUs are `runs` of `scans`, or null if a DC value is out of range. */
export function writeRuns(Skia, { frame, scans, runs }) {
  "worklet";
  // A DC table is so short that completing it changes none of its codes.
  const components = frame.components.map((component) => ({
    ...component,
    dcTable: completeTable(component.dcTable, TableClass.DC),
  }));
  const encodeTables = components.map(({ dcTable }) =>
    createEncodeTable(dcTable),
  );
  const reader = createMcuReader(frame);
  const writer = createBitWriter(
    runs.reduce(
      (sum, run) => sum + run.end - run.start + MAX_ADDED_BIT_COUNT,
      0,
    ),
  );
  const predictors = new Int16Array(components.length);

  for (const run of runs) {
    const words = scans[run.scanIndex];
    reader.predictors.set(run.startPredictors);
    const firstMcuEnd = readMcu(reader, words, run.start);
    for (const { componentIndex, dcValue, acStart, acEnd } of reader.blocks) {
      const predictor = predictors[componentIndex];
      if (!isValidDc(dcValue) || !isValidDc(predictor)) return null;
      writeDcDifference(
        writer,
        encodeTables[componentIndex],
        dcValue - predictor,
      );
      copyBits(writer, words, acStart, acEnd);
      predictors[componentIndex] = dcValue;
    }
    copyBits(writer, words, firstMcuEnd, run.end);
    predictors.set(run.endPredictors);
  }
  return finishFile(writeHeader({ ...frame, components }), writer);
}

// A Part is { components, words, runs }: bits of a scan, with the tables that code them. A Run is
// { mcuRow, start, end, startPredictors, endPredictors }: consecutive MCUs of one output row, between two bit
// positions. A DC value is stored relative to the one before it, so only a Run's first MCU is coded again.
import { sortBy } from "es-toolkit";

import { isValidDc, writeDcDifference } from "./blockCoding";
import { completeTable, createEncodeTable, TableClass } from "./huffmanTable";
import { createMcuReader, readMcu } from "./mcuReader";
import { copyBits, createBitWriter, finishFile } from "./scanBits";
import { writeHeader } from "./writeHeader";

// The DC differences of three components, at under 32 bits each.
const MAX_ADDED_BIT_COUNT = 3 * 32;

const POSITION_FIELD_COUNT = 3;

/** Resolves to the JPEG of `frame`, or to null if a DC value is out of range. `parts` are listed from left to right. */
export function joinParts(runner, frame, parts) {
  const scans = parts.map((part) => part.words);
  const runs = sortBy(
    parts.flatMap((part, scanIndex) =>
      part.runs.map((run) => ({ ...run, scanIndex })),
    ),
    ["mcuRow", "scanIndex"],
  );
  // One typed array, because any other value takes a native call of its own to reach a worklet runtime.
  const runFields = Int32Array.from(
    runs.flatMap((run) => [
      run.scanIndex,
      run.start,
      run.end,
      ...run.startPredictors,
      ...run.endPredictors,
    ]),
  );
  return runner.run("writeRuns", { frame, scans, runFields });
}

function unpackRuns(runFields, componentCount) {
  "worklet";
  const fieldCount = POSITION_FIELD_COUNT + 2 * componentCount;
  return Array.from({ length: runFields.length / fieldCount }, (_, index) => {
    const [scanIndex, start, end, ...predictors] = runFields.subarray(
      index * fieldCount,
      (index + 1) * fieldCount,
    );
    const startPredictors = predictors.slice(0, componentCount);
    const endPredictors = predictors.slice(componentCount);
    return { scanIndex, start, end, startPredictors, endPredictors };
  });
}

/** Job: the work of `joinParts`. */
export function writeRuns(Skia, { frame, scans, runFields }) {
  "worklet";
  const runs = unpackRuns(runFields, frame.components.length);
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

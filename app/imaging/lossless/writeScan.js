import {
  packValue,
  readAcCoefficients,
  unpackValue,
  writeAcCoefficients,
  writeDcDifference,
  writeEndOfBlock,
} from "../jpeg/blockCoding";
import { BLOCK_LENGTH, BLOCK_SIDE } from "../jpeg/coefficientOrder";
import {
  createDecodeTable,
  createEncodeTable,
  TableClass,
} from "../jpeg/huffmanTable";
import {
  copyBits,
  createBitWriter,
  MAX_MCU_BIT_COUNT,
  reserveBits,
} from "../jpeg/scanBits";
import { reencodeEdgeBlock } from "./edgeBlock";

/** Returns `writeBlock(column, row)`, which appends that block of one component of the output. */
function createBlockWriter(job, { writer, predictors }, componentIndex) {
  "worklet";
  const { plan, words, coefficientMap, outputFrame, cutsRight, cutsBottom } =
    job;
  const { reversesX, reversesY, transposes } = plan;
  const { samplingX, samplingY, quantization, dcTable, acTable } =
    outputFrame.components[componentIndex];
  const { columnCount, rowCount, dcValues, acStarts, acEnds } =
    job.blockIndexes[componentIndex];
  const sourceAcTable = job.sourceFrame.components[componentIndex].acTable;
  const acDecodeTable = createDecodeTable(sourceAcTable, TableClass.AC);
  const sampleWidth = Math.ceil(
    (outputFrame.width * samplingX * BLOCK_SIDE) / outputFrame.mcuWidth,
  );
  const sampleHeight = Math.ceil(
    (outputFrame.height * samplingY * BLOCK_SIDE) / outputFrame.mcuHeight,
  );
  const dcEncodeTable = createEncodeTable(dcTable);
  const acEncodeTable = createEncodeTable(acTable);
  const canCopyBits =
    !(reversesX || reversesY || transposes) && acTable === sourceAcTable;
  const block = new Int16Array(BLOCK_LENGTH);

  function writeDc(dcValue) {
    writeDcDifference(
      writer,
      dcEncodeTable,
      dcValue - predictors[componentIndex],
    );
    predictors[componentIndex] = dcValue;
  }

  function getSourceSlot(column, row) {
    const x = transposes ? row : column;
    const y = transposes ? column : row;
    return (
      (reversesY ? rowCount - 1 - y : y) * columnCount +
      (reversesX ? columnCount - 1 - x : x)
    );
  }

  return function writeBlock(column, row) {
    const visibleWidth = sampleWidth - column * BLOCK_SIDE;
    const visibleHeight = sampleHeight - row * BLOCK_SIDE;
    if (visibleWidth <= 0 || visibleHeight <= 0) {
      // This block only pads its MCU, so it is flat and takes nothing from the source.
      writeDc(predictors[componentIndex]);
      writeEndOfBlock(writer, acEncodeTable);
      return;
    }

    const slot = getSourceSlot(column, row);
    const isCut =
      (cutsRight && visibleWidth < BLOCK_SIDE) ||
      (cutsBottom && visibleHeight < BLOCK_SIDE);
    if (canCopyBits && !isCut) {
      writeDc(dcValues[slot]);
      copyBits(writer, words, acStarts[slot], acEnds[slot]);
      return;
    }

    let lastIndex = readAcCoefficients(
      words,
      acStarts[slot],
      acDecodeTable,
      coefficientMap,
      block,
    );
    if (isCut) {
      block[0] = packValue(dcValues[slot]);
      lastIndex = reencodeEdgeBlock(
        block,
        quantization,
        visibleWidth,
        visibleHeight,
      );
    }
    writeDc(isCut ? unpackValue(block[0]) : dcValues[slot]);
    writeAcCoefficients(writer, acEncodeTable, block, lastIndex);
  };
}

/** Encodes every MCU of `job.outputFrame` and returns `{ words, runs }`. */
export function writeScan(job) {
  "worklet";
  const { components, mcuColumnCount, mcuRowCount } = job.outputFrame;
  const writer = createBitWriter(job.words.length * 32);
  const predictors = components.map(() => 0);
  const blockWriters = components.map((_, index) =>
    createBlockWriter(job, { writer, predictors }, index),
  );

  function writeMcu(mcuColumn, mcuRow) {
    reserveBits(writer, MAX_MCU_BIT_COUNT);
    for (let index = 0; index < components.length; index++) {
      const { samplingX, samplingY } = components[index];
      for (let y = 0; y < samplingY; y++) {
        for (let x = 0; x < samplingX; x++) {
          blockWriters[index](
            mcuColumn * samplingX + x,
            mcuRow * samplingY + y,
          );
        }
      }
    }
  }

  const runs = Array.from({ length: mcuRowCount }, (_, mcuRow) => {
    const start = writer.position;
    const startPredictors = [...predictors];
    for (let mcuColumn = 0; mcuColumn < mcuColumnCount; mcuColumn++) {
      writeMcu(mcuColumn, mcuRow);
    }
    return {
      mcuRow: job.firstMcuRow + mcuRow,
      start,
      end: writer.position,
      startPredictors,
      endPredictors: [...predictors],
    };
  });
  // Without the spare capacity, but with the word after the last, which a reader also loads.
  return { words: writer.words.slice(0, (writer.position >> 5) + 2), runs };
}

import { createCoefficientMap } from "../jpeg/coefficientOrder";
import { completeTable, TableClass } from "../jpeg/huffmanTable";
import { createFrame, readFrame } from "../jpeg/readFrame";
import { readScanBits } from "../jpeg/scanBits";
import { indexBlocks } from "./indexBlocks";
import { writeScan } from "./writeScan";

/**
 * The MCUs that the crop spans on one axis, and whether its far edge removes any pixels.
 * Returns null if the crop leaves the image or does not begin on an MCU boundary.
 */
function getMcuSpan(start, length, isReversed, mcuLength, imageLength) {
  "worklet";
  const end = start + length;
  const origin = isReversed ? end : start;
  if (start < 0 || end > imageLength || origin % mcuLength !== 0) return null;
  return {
    first: Math.floor(start / mcuLength),
    count: Math.ceil(length / mcuLength),
    isCut: isReversed ? start > 0 : end < imageLength,
  };
}

export function createCroppedFrame({ crop, transposes }, components) {
  "worklet";
  return transposes
    ? createFrame(crop.height, crop.width, components)
    : createFrame(crop.width, crop.height, components);
}

function createOutputFrame(sourceFrame, { crop, transposes }, coefficientMap) {
  "worklet";
  const components = sourceFrame.components.map((component, index) => {
    const { samplingX, samplingY, quantization } = component;
    // Baseline allows two Huffman tables of each class, so Cr takes those of Cb.
    const { dcTable, acTable } = sourceFrame.components[Math.min(index, 1)];
    return {
      samplingX: transposes ? samplingY : samplingX,
      samplingY: transposes ? samplingX : samplingY,
      quantization: Array.from(
        coefficientMap.targetIndexes,
        (targetIndex) => quantization[targetIndex],
      ),
      dcTable: completeTable(dcTable, TableClass.DC),
      acTable: completeTable(acTable, TableClass.AC),
    };
  });
  return createCroppedFrame({ crop, transposes }, components);
}

/**
 * Job: applies `plan` to the JPEG `bytes`. Returns a Part whose rows begin at `firstMcuRow`, or null if the file is
 * damaged or cannot be cropped exactly.
 */
export function cropBlocks(Skia, { bytes, plan, firstMcuRow }) {
  "worklet";
  const sourceFrame = readFrame(bytes);
  if (!sourceFrame) return null;

  const { crop, reversesX, reversesY, transposes } = plan;
  const { width, height, mcuWidth, mcuHeight } = sourceFrame;
  const spanX = getMcuSpan(crop.x, crop.width, reversesX, mcuWidth, width);
  const spanY = getMcuSpan(crop.y, crop.height, reversesY, mcuHeight, height);
  if (!spanX || !spanY) return null;

  const scanBits = readScanBits(bytes, sourceFrame.scanStart);
  const blockIndexes = indexBlocks(sourceFrame, scanBits, {
    x: spanX.first,
    y: spanY.first,
    width: spanX.count,
    height: spanY.count,
  });
  if (!blockIndexes) return null;

  const coefficientMap = createCoefficientMap(plan);
  const outputFrame = createOutputFrame(sourceFrame, plan, coefficientMap);
  const scan = writeScan({
    plan,
    firstMcuRow,
    words: scanBits.words,
    blockIndexes,
    coefficientMap,
    sourceFrame,
    outputFrame,
    cutsRight: (transposes ? spanY : spanX).isCut,
    cutsBottom: (transposes ? spanX : spanY).isCut,
  });
  return { ...scan, components: outputFrame.components };
}

import { JpegMarker, readJpegSegments } from "../formats/jpegSegments";
import { BLOCK_LENGTH, BLOCK_SIDE } from "./coefficientOrder";
import { isValidTable, MAX_CODE_LENGTH, TableClass } from "./huffmanTable";

const MAX_BLOCKS_PER_MCU = 10;
const SAMPLING_FACTORS = [1, 2, 4];
const ADOBE_TRANSFORM_OFFSET = 11;

/** 8-bit tables by id. A 16-bit table, which is not baseline, is left out. */
function readQuantizationTables(payloads) {
  "worklet";
  const tables = {};
  for (const payload of payloads) {
    let offset = 0;
    while (offset + BLOCK_LENGTH < payload.length && payload[offset] < 16) {
      const end = offset + 1 + BLOCK_LENGTH;
      tables[payload[offset]] = Array.from(payload.subarray(offset + 1, end));
      offset = end;
    }
  }
  return tables;
}

/** Tables by `class << 4 | id`. An invalid table is null. */
function readHuffmanTables(payloads) {
  "worklet";
  const tables = {};
  for (const payload of payloads) {
    let offset = 0;
    while (offset + MAX_CODE_LENGTH < payload.length) {
      const start = offset;
      const table = [];
      offset += 1 + MAX_CODE_LENGTH;
      for (let length = 1; length <= MAX_CODE_LENGTH; length++) {
        const end = offset + payload[start + length];
        for (const symbol of payload.subarray(offset, end))
          table.push({ symbol, length });
        offset = end;
      }
      const isValid =
        offset <= payload.length && isValidTable(table, payload[start] >> 4);
      tables[payload[start]] = isValid ? table : null;
    }
  }
  return tables;
}

function readComponents(frameHeader, scanHeader, listPayloads) {
  "worklet";
  const quantizationTables = readQuantizationTables(
    listPayloads(JpegMarker.DQT),
  );
  const huffmanTables = readHuffmanTables(listPayloads(JpegMarker.DHT));
  const componentCount = frameHeader[5];
  return Array.from({ length: componentCount }, (_, index) => {
    const [id, sampling, quantizationId] = frameHeader.subarray(6 + 3 * index);
    const [scanId, tableIds] = scanHeader.subarray(1 + 2 * index);
    return {
      id,
      scanId,
      // A lone component is stored block by block, whatever factors it declares.
      samplingX: componentCount === 1 ? 1 : sampling >> 4,
      samplingY: componentCount === 1 ? 1 : sampling & 15,
      quantization: quantizationTables[quantizationId],
      dcTable: huffmanTables[(TableClass.DC << 4) | (tableIds >> 4)],
      acTable: huffmanTables[(TableClass.AC << 4) | (tableIds & 15)],
    };
  });
}

function areComponentsSupported(components) {
  "worklet";
  const blocksPerMcu = components.reduce(
    (sum, component) => sum + component.samplingX * component.samplingY,
    0,
  );
  return (
    blocksPerMcu <= MAX_BLOCKS_PER_MCU &&
    components.every(
      (component) =>
        component.id === component.scanId &&
        SAMPLING_FACTORS.includes(component.samplingX) &&
        SAMPLING_FACTORS.includes(component.samplingY) &&
        component.quantization?.every((step) => step > 0) &&
        component.dcTable &&
        component.acTable,
    )
  );
}

function isStoredAsRgb(components, [adobePayload]) {
  "worklet";
  const ids = String.fromCharCode(...components.map(({ id }) => id));
  return (
    components.length === 3 &&
    (ids === "RGB" || adobePayload?.[ADOBE_TRANSFORM_OFFSET] === 0)
  );
}

/** A frame with the size of its MCU (the unit that interleaves the components' blocks) and its MCU counts. */
export function createFrame(width, height, components) {
  "worklet";
  const mcuWidth =
    BLOCK_SIDE *
    Math.max(...components.map((component) => component.samplingX));
  const mcuHeight =
    BLOCK_SIDE *
    Math.max(...components.map((component) => component.samplingY));
  return {
    width,
    height,
    components,
    mcuWidth,
    mcuHeight,
    mcuColumnCount: Math.ceil(width / mcuWidth),
    mcuRowCount: Math.ceil(height / mcuHeight),
  };
}

/** Reads the headers of a sequential 8-bit YCbCr or gray JPEG with one scan. Returns null for any other. */
export function readFrame(bytes) {
  "worklet";
  const segments = readJpegSegments(bytes);
  const listPayloads = (...markers) =>
    segments
      .filter((segment) => markers.includes(segment.marker))
      .map((segment) => bytes.subarray(segment.dataStart, segment.end));
  const [frameHeader] = listPayloads(JpegMarker.SOF0, JpegMarker.SOF1);
  const [scanHeader] = listPayloads(JpegMarker.SOS);
  if (!frameHeader || !scanHeader) return null;

  const bitDepth = frameHeader[0];
  const componentCount = frameHeader[5];
  if (bitDepth !== 8 || ![1, 3].includes(componentCount)) return null;
  if (scanHeader[0] !== componentCount) return null;

  const components = readComponents(frameHeader, scanHeader, listPayloads);
  if (!areComponentsSupported(components)) return null;
  if (isStoredAsRgb(components, listPayloads(JpegMarker.APP14))) return null;

  const height = (frameHeader[1] << 8) | frameHeader[2];
  const width = (frameHeader[3] << 8) | frameHeader[4];
  const restartPayload = listPayloads(JpegMarker.DRI).pop() ?? [0, 0];
  return {
    ...createFrame(width, height, components),
    restartInterval: (restartPayload[0] << 8) | restartPayload[1],
    scanStart: segments[segments.length - 1].end,
  };
}

import { JpegMarker } from "../formats/jpegSegments";
import { BLOCK_LENGTH } from "./coefficientOrder";
import { MAX_CODE_LENGTH, TableClass } from "./huffmanTable";

// "JFIF", version 1.1, square pixels, no thumbnail.
const JFIF_PAYLOAD = [0x4a, 0x46, 0x49, 0x46, 0, 1, 1, 0, 0, 1, 0, 1, 0, 0];
const BIT_DEPTH = 8;

function encodeUint16(value) {
  "worklet";
  return [value >> 8, value & 0xff];
}

function encodeSegment(marker, fields) {
  "worklet";
  const payload = fields.flat(Infinity);
  return [0xff, marker, ...encodeUint16(payload.length + 2), ...payload];
}

function encodeHuffmanTable(table, tableClass, tableId) {
  "worklet";
  const codeCounts = new Array(MAX_CODE_LENGTH).fill(0);
  for (const { length } of table) codeCounts[length - 1] += 1;
  return [
    (tableClass << 4) | tableId,
    codeCounts,
    table.map((entry) => entry.symbol),
  ];
}

/** Everything before the scan of a baseline JPEG. The two chroma components share their Huffman tables. */
export function writeHeader({ width, height, components, restartInterval }) {
  "worklet";
  const quantizationTables = components.map(({ quantization }, index) => [
    index,
    quantization,
  ]);
  const huffmanTables = components
    .slice(0, 2)
    .map(({ dcTable, acTable }, index) => [
      encodeHuffmanTable(dcTable, TableClass.DC, index),
      encodeHuffmanTable(acTable, TableClass.AC, index),
    ]);
  const frameComponents = components.map(({ samplingX, samplingY }, index) => [
    index + 1,
    (samplingX << 4) | samplingY,
    index,
  ]);
  const scanComponents = components.map((_, index) => [
    index + 1,
    index === 0 ? 0x00 : 0x11,
  ]);
  const spectralRange = [0, BLOCK_LENGTH - 1, 0];

  return [
    [0xff, JpegMarker.SOI],
    encodeSegment(JpegMarker.APP0, JFIF_PAYLOAD),
    encodeSegment(JpegMarker.DQT, quantizationTables),
    encodeSegment(JpegMarker.SOF0, [
      BIT_DEPTH,
      encodeUint16(height),
      encodeUint16(width),
      components.length,
      frameComponents,
    ]),
    encodeSegment(JpegMarker.DHT, huffmanTables),
    restartInterval
      ? encodeSegment(JpegMarker.DRI, encodeUint16(restartInterval))
      : [],
    encodeSegment(JpegMarker.SOS, [
      components.length,
      scanComponents,
      spectralRange,
    ]),
  ].flat();
}

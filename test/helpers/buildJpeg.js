// A minimal baseline encoder for the layouts that sharp cannot write: any sampling factors, and restart markers.
// It shares no code with the app. Its Huffman codes are the symbols' indexes, at a fixed length.
import { chunk, range } from "es-toolkit";

const DC_SYMBOLS = range(12);
const AC_SYMBOLS = [
  0x00,
  0xf0,
  ...range(256).filter((symbol) => symbol % 16 >= 1 && symbol % 16 <= 10),
];
const DC_CODE_LENGTH = 4;
const AC_CODE_LENGTH = 8;

// Not symmetric, so a transposition that forgets the table changes the pixels.
const QUANTIZATION = range(64).map((index) => 2 + (index % 5));

/** Returns `getRandomInteger(limit)`, a seeded generator of integers from 0 to `limit` - 1. */
export function createIntegerGenerator(seed) {
  const { imul, floor } = Math;
  let state = imul(seed, 0x9e3779b1);
  return (limit) => {
    state = (imul(state, 1664525) + 1013904223) >>> 0;
    return floor((state / 2 ** 32) * limit);
  };
}

/** Zigzag-ordered noise. Blocks range from full to sparse, so every kind of zero run occurs. */
export function getNoiseCoefficients(componentIndex, column, row) {
  const getRandomInteger = createIntegerGenerator(
    componentIndex + 3 * (column + 1000 * row),
  );
  const sparseness = [1, 4, 30][getRandomInteger(3)];
  return range(64).map((index) => {
    if (index === 0) return getRandomInteger(301) - 150;
    return getRandomInteger(sparseness) === 0 ? getRandomInteger(15) - 7 : 0;
  });
}

const formatBits = (value, length) =>
  length === 0 ? "" : value.toString(2).padStart(length, "0");
const getSize = (value) => 32 - Math.clz32(Math.abs(value));
const formatValue = (value) =>
  formatBits(
    value < 0 ? value + 2 ** getSize(value) - 1 : value,
    getSize(value),
  );
const formatAcSymbol = (symbol) =>
  formatBits(AC_SYMBOLS.indexOf(symbol), AC_CODE_LENGTH);
const encodeUint16 = (value) => [value >> 8, value & 0xff];
const encodeSegment = (marker, payload) => [
  0xff,
  marker,
  ...encodeUint16(payload.length + 2),
  ...payload,
];

function formatBlock([dcValue, ...acValues], previousDc) {
  const difference = dcValue - previousDc;
  let bits =
    formatBits(getSize(difference), DC_CODE_LENGTH) + formatValue(difference);
  let zeroCount = 0;
  for (const value of acValues) {
    if (value === 0) {
      zeroCount += 1;
      continue;
    }
    bits += formatAcSymbol(0xf0).repeat(zeroCount >> 4);
    bits +=
      formatAcSymbol((zeroCount % 16) * 16 + getSize(value)) +
      formatValue(value);
    zeroCount = 0;
  }
  return zeroCount > 0 ? bits + formatAcSymbol(0x00) : bits;
}

function encodeInterval(mcuPositions, samplings, getCoefficients) {
  const previousDcs = [0, 0, 0];
  let bits = "";
  for (const [mcuColumn, mcuRow] of mcuPositions) {
    for (const [
      componentIndex,
      [samplingX, samplingY],
    ] of samplings.entries()) {
      for (const index of range(samplingX * samplingY)) {
        const column = mcuColumn * samplingX + (index % samplingX);
        const row = mcuRow * samplingY + Math.floor(index / samplingX);
        const coefficients = getCoefficients(componentIndex, column, row);
        bits += formatBlock(coefficients, previousDcs[componentIndex]);
        previousDcs[componentIndex] = coefficients[0];
      }
    }
  }
  return bits
    .match(/.{1,8}/g)
    .map((byteBits) => parseInt(byteBits.padEnd(8, "1"), 2))
    .flatMap((byte) => (byte === 0xff ? [0xff, 0] : [byte]));
}

function encodeHuffmanTable(tableId, symbols, codeLength) {
  const codeCounts = range(1, 17).map((length) =>
    length === codeLength ? symbols.length : 0,
  );
  return encodeSegment(0xc4, [tableId, ...codeCounts, ...symbols]);
}

/** `getCoefficients(componentIndex, column, row)` gives each block's 64 quantized values in zigzag order. */
export function buildJpeg({
  width,
  height,
  lumaSampling = [2, 2],
  isGray = false,
  restartInterval = 0,
  getCoefficients = getNoiseCoefficients,
}) {
  const declaredSamplings = isGray
    ? [lumaSampling]
    : [lumaSampling, [1, 1], [1, 1]];
  const samplings = isGray ? [[1, 1]] : declaredSamplings;
  const mcuPositions = range(Math.ceil(height / 8 / samplings[0][1])).flatMap(
    (row) =>
      range(Math.ceil(width / 8 / samplings[0][0])).map((column) => [
        column,
        row,
      ]),
  );
  const scan = chunk(
    mcuPositions,
    restartInterval || mcuPositions.length,
  ).flatMap((positions, index) => [
    ...(index === 0 ? [] : [0xff, 0xd0 + ((index - 1) % 8)]),
    ...encodeInterval(positions, samplings, getCoefficients),
  ]);
  const frameComponents = declaredSamplings.flatMap(([x, y], index) => [
    index + 1,
    x * 16 + y,
    0,
  ]);
  const scanComponents = samplings.flatMap((_, index) => [index + 1, 0]);

  return Uint8Array.from(
    [
      [0xff, 0xd8],
      encodeSegment(0xdb, [0, ...QUANTIZATION]),
      encodeSegment(0xc0, [
        8,
        ...encodeUint16(height),
        ...encodeUint16(width),
        samplings.length,
        ...frameComponents,
      ]),
      encodeHuffmanTable(0x00, DC_SYMBOLS, DC_CODE_LENGTH),
      encodeHuffmanTable(0x10, AC_SYMBOLS, AC_CODE_LENGTH),
      encodeSegment(0xdd, encodeUint16(restartInterval)),
      encodeSegment(0xda, [samplings.length, ...scanComponents, 0, 63, 0]),
      scan,
      [0xff, 0xd9],
    ].flat(),
  );
}

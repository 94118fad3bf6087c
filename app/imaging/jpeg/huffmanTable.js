// A table is a list of { symbol, length }, ordered by length, as a DHT segment stores it.
// A symbol's low four bits count the value bits after its code. An AC symbol's high four bits
// count the zero coefficients before it.

export const MAX_CODE_LENGTH = 16;
export const END_OF_BLOCK = 0x00;
export const SIXTEEN_ZEROS = 0xf0;
export const TableClass = { DC: 0, AC: 1 };

const CODE_SPACE = 2 ** MAX_CODE_LENGTH;
const MAX_DC_SIZE = 11;
const MAX_AC_SIZE = 10;

function isValidSymbol(symbol, tableClass) {
  "worklet";
  if (tableClass === TableClass.DC) return symbol <= MAX_DC_SIZE;
  const size = symbol & 15;
  return size === 0
    ? symbol === END_OF_BLOCK || symbol === SIXTEEN_ZEROS
    : size <= MAX_AC_SIZE;
}

/** Whether the codes of `table` fit in 16 bits without the all-ones code, which JPEG reserves. */
function fitsCodeSpace(table) {
  "worklet";
  const usedSpace = table.reduce(
    (sum, { length }) => sum + (CODE_SPACE >> length),
    0,
  );
  return usedSpace < CODE_SPACE;
}

/** Whether decoders accept `table`. They ignore unused AC symbols, but a DC symbol must be a size alone. */
export function isValidTable(table, tableClass) {
  "worklet";
  const symbols = table.map((entry) => entry.symbol);
  return (
    fitsCodeSpace(table) &&
    new Set(symbols).size === symbols.length &&
    (tableClass === TableClass.AC || symbols.every((symbol) => symbol <= 15))
  );
}

/** Adds `start` and `end`: the range of 16-bit values that begin with the entry's code. */
function assignCodes(table) {
  "worklet";
  let end = 0;
  return table.map(({ symbol, length }) => {
    const start = end;
    end += CODE_SPACE >> length;
    return { symbol, length, start, end };
  });
}

/** Indexed by the next 16 bits of a scan. Gives `length << 8 | symbol`, or 0 for an invalid code. */
export function createDecodeTable(table, tableClass) {
  "worklet";
  const decodeTable = new Uint16Array(CODE_SPACE);
  for (const { symbol, length, start, end } of assignCodes(table)) {
    if (isValidSymbol(symbol, tableClass)) {
      decodeTable.fill((length << 8) | symbol, start, end);
    }
  }
  return decodeTable;
}

/** Indexed by symbol. Gives `code << 8 | length`. */
export function createEncodeTable(table) {
  "worklet";
  const encodeTable = new Int32Array(256);
  for (const { symbol, length, start } of assignCodes(table)) {
    encodeTable[symbol] = ((start >> (MAX_CODE_LENGTH - length)) << 8) | length;
  }
  return encodeTable;
}

/**
 * An optimized JPEG has codes only for the symbols that it uses, and turned or edge blocks may
 * need others. Gives those the longest codes, and lengthens the rarest codes to make room.
 * Returns `table` itself when it lacks nothing.
 */
export function completeTable(table, tableClass) {
  "worklet";
  const symbols = table.map((entry) => entry.symbol);
  const completed = table.map((entry) => ({ ...entry }));
  for (let symbol = 0; symbol < 256; symbol++) {
    if (isValidSymbol(symbol, tableClass) && !symbols.includes(symbol)) {
      completed.push({ symbol, length: MAX_CODE_LENGTH });
    }
  }
  if (completed.length === table.length) return table;

  let index = completed.length - 1;
  while (!fitsCodeSpace(completed)) {
    while (completed[index].length === MAX_CODE_LENGTH) index -= 1;
    completed[index].length += 1;
  }
  return completed;
}

// The item structure that HEIC and AVIF share (ISO/IEC 14496-12 and 23008-12).
import { readAscii, readUint } from "../bytes";

// A "full box" begins with one version byte and three flag bytes.
const FULL_BOX_HEADER_LENGTH = 4;
const CONSTRUCTION_METHOD_IDAT = 1;
// Encoders write one extent per item or per layer. The limit bounds the work on a crafted file.
const MAX_EXTENT_COUNT = 32;

/** Reads consecutive big-endian integers from `data`. */
function createCursor(data, startOffset) {
  let offset = startOffset;
  return {
    hasMore: () => offset < data.length,
    read(byteCount) {
      offset += byteCount;
      return readUint(data, offset - byteCount, byteCount);
    },
  };
}

function readBoxes(bytes, startOffset = 0) {
  const boxes = [];
  let start = startOffset;
  while (start + 8 <= bytes.length) {
    // Size 1 announces a 64-bit size, and size 0 means "to the end".
    const shortSize = readUint(bytes, start, 4) || bytes.length - start;
    const size = shortSize === 1 ? readUint(bytes, start + 8, 8) : shortSize;
    const headerLength = shortSize === 1 ? 16 : 8;
    if (size < headerLength) break;
    boxes.push({
      type: readAscii(bytes, start + 4, 4),
      data: bytes.subarray(start + headerLength, start + size),
    });
    start += size;
  }
  return boxes;
}

/** The data of the first box of `type`; empty when there is none. */
export function findBoxData(boxes, type) {
  return boxes.find((box) => box.type === type)?.data ?? new Uint8Array(0);
}

function readItemEntries(iinfData) {
  const countLength = iinfData[0] === 0 ? 2 : 4;
  const entries = readBoxes(iinfData, FULL_BOX_HEADER_LENGTH + countLength);
  return entries.map(({ data }) => {
    const idLength = data[0] === 3 ? 4 : 2;
    return {
      id: readUint(data, FULL_BOX_HEADER_LENGTH, idLength),
      type: readAscii(data, FULL_BOX_HEADER_LENGTH + idLength + 2, 4),
    };
  });
}

function readExtentsById(ilocData, fileBytes, idatData) {
  const version = ilocData[0];
  const idLength = version < 2 ? 2 : 4;
  const offsetLength = ilocData[4] >> 4;
  const sizeLength = ilocData[4] & 0x0f;
  const baseOffsetLength = ilocData[5] >> 4;
  const indexLength = version === 0 ? 0 : ilocData[5] & 0x0f;
  const cursor = createCursor(ilocData, FULL_BOX_HEADER_LENGTH + 2);
  const itemCount = cursor.read(idLength);
  const extentsById = new Map();
  for (let index = 0; index < itemCount && cursor.hasMore(); index += 1) {
    const id = cursor.read(idLength);
    const method = version === 0 ? 0 : cursor.read(2) & 0x0f;
    const source = method === CONSTRUCTION_METHOD_IDAT ? idatData : fileBytes;
    cursor.read(2); // data_reference_index
    const baseOffset = cursor.read(baseOffsetLength);
    const extentCount = cursor.read(2);
    if (extentCount > MAX_EXTENT_COUNT) break;
    const extents = Array.from({ length: extentCount }, () => {
      cursor.read(indexLength); // extent_index
      const start = baseOffset + cursor.read(offsetLength);
      const size = cursor.read(sizeLength);
      const end = size === 0 ? source.length : start + size;
      const isComplete = start < end && end <= source.length;
      return { data: source.subarray(start, end), isComplete };
    });
    extentsById.set(id, extents);
  }
  return extentsById;
}

function readPropertiesById(iprpData) {
  const boxes = readBoxes(iprpData);
  const allProperties = readBoxes(findBoxData(boxes, "ipco"));
  const ipmaData = findBoxData(boxes, "ipma");
  const idLength = ipmaData[0] === 0 ? 2 : 4;
  // An association is an "essential" bit followed by a one-based index.
  const [indexLength, indexMask] = ipmaData[3] & 1 ? [2, 0x7fff] : [1, 0x7f];
  const cursor = createCursor(ipmaData, FULL_BOX_HEADER_LENGTH);
  const itemCount = cursor.read(4);
  const propertiesById = new Map();
  for (let index = 0; index < itemCount && cursor.hasMore(); index += 1) {
    const id = cursor.read(idLength);
    const properties = Array.from(
      { length: cursor.read(1) },
      () => allProperties[(cursor.read(indexLength) & indexMask) - 1],
    );
    propertiesById.set(id, properties.filter(Boolean));
  }
  return propertiesById;
}

function readReferences(irefData) {
  const idLength = irefData[0] === 0 ? 2 : 4;
  return readBoxes(irefData, FULL_BOX_HEADER_LENGTH).map(({ type, data }) => {
    const cursor = createCursor(data, 0);
    const fromId = cursor.read(idLength);
    const referenceCount = cursor.read(2);
    const toIds = [];
    while (toIds.length < referenceCount && cursor.hasMore()) {
      toIds.push(cursor.read(idLength));
    }
    return { type, fromId, toIds };
  });
}

/**
 * Returns `{ primaryId, itemsById, references }`. An item is `{ id, type, properties, extents }`,
 * with its property boxes in the order in which they apply. A reference is `{ type, fromId, toIds }`.
 */
export function readHeifItems(bytes) {
  const metaData = findBoxData(readBoxes(bytes), "meta");
  const metaBoxes = readBoxes(metaData, FULL_BOX_HEADER_LENGTH);
  const getData = (type) => findBoxData(metaBoxes, type);
  const extentsById = readExtentsById(getData("iloc"), bytes, getData("idat"));
  const propertiesById = readPropertiesById(getData("iprp"));
  const items = readItemEntries(getData("iinf")).map((entry) => ({
    ...entry,
    properties: propertiesById.get(entry.id) ?? [],
    extents: extentsById.get(entry.id) ?? [],
  }));
  const pitmData = getData("pitm");
  const idLength = pitmData[0] === 0 ? 2 : 4;
  return {
    primaryId: readUint(pitmData, FULL_BOX_HEADER_LENGTH, idLength),
    itemsById: new Map(items.map((item) => [item.id, item])),
    references: readReferences(getData("iref")),
  };
}

// File structures that sharp cannot write.
import { crc32 } from "node:zlib";

const PNG_HEADER_END = 33;

export function joinBytes(...parts) {
  const buffers = parts.map((part) => Buffer.from(part, "latin1"));
  return new Uint8Array(Buffer.concat(buffers));
}

export function encodeUints(byteCount, ...values) {
  const buffer = Buffer.alloc(byteCount * values.length);
  values.forEach((value, index) =>
    buffer.writeUIntBE(value, index * byteCount, byteCount),
  );
  return buffer;
}

export function findBytes(bytes, pattern) {
  const offset = Buffer.from(bytes).indexOf(joinBytes(pattern));
  if (offset === -1) throw new Error(`Not found: pattern=${pattern}`);
  return offset;
}

export function insertJpegSegment(jpegBytes, marker, ...parts) {
  const data = joinBytes(...parts);
  return joinBytes(
    [0xff, 0xd8, 0xff, marker],
    encodeUints(2, data.length + 2),
    data,
    jpegBytes.subarray(2),
  );
}

export function insertPngChunk(pngBytes, type, ...parts) {
  const typeAndData = joinBytes(type, ...parts);
  return joinBytes(
    pngBytes.subarray(0, PNG_HEADER_END),
    encodeUints(4, typeAndData.length - 4),
    typeAndData,
    encodeUints(4, crc32(typeAndData)),
    pngBytes.subarray(PNG_HEADER_END),
  );
}

export function createBox(type, ...parts) {
  const data = joinBytes(...parts);
  return joinBytes(encodeUints(4, data.length + 8), type, data);
}

function createFullBox(type, version, ...parts) {
  return createBox(type, [version, 0, 0, 0], ...parts);
}

function createMetaBox({ width, height, properties, items, dataOffset }) {
  const sizeBox = createFullBox("ispe", 0, encodeUints(4, width, height));
  const allProperties = [sizeBox, ...properties];
  const propertyIndexes = allProperties.map((_, index) => index + 1);
  const entries = items.map(({ id, type }) =>
    createFullBox("infe", 2, encodeUints(2, id, 0), `${type}\0`),
  );
  let offset = dataOffset;
  const locations = items.map(({ id, data }) => {
    const extent = encodeUints(4, offset, data.length);
    offset += data.length;
    return joinBytes(encodeUints(2, id, 0, 1), extent);
  });
  return createFullBox(
    "meta",
    0,
    createFullBox("pitm", 0, encodeUints(2, 1)),
    createFullBox("iinf", 0, encodeUints(2, items.length), ...entries),
    createFullBox("iloc", 0, [0x44, 0, 0, items.length], ...locations),
    createFullBox(
      "iref",
      0,
      createBox("cdsc", encodeUints(2, 2, 1, 1)),
      createBox("dimg", encodeUints(2, 1, 1, 3)),
    ),
    createBox(
      "iprp",
      createBox("ipco", ...allProperties),
      createFullBox("ipma", 0, encodeUints(4, 1), encodeUints(2, 1), [
        propertyIndexes.length,
        ...propertyIndexes,
      ]),
    ),
  );
}

/** A HEIC with a primary grid item, an Exif item and one tile. The tile is filler, so it cannot be decoded. */
export function createHeicContainer(options = {}) {
  const { width = 64, height = 32, properties = [], tiffBytes = [] } = options;
  const items = [
    { id: 1, type: "grid", data: encodeUints(2, 0, 0, width, height) },
    {
      id: 2,
      type: "Exif",
      data: joinBytes(encodeUints(4, 6), "Exif\0\0", tiffBytes),
    },
    { id: 3, type: "hvc1", data: Buffer.alloc(1000, 1) },
  ];
  const createHeader = (dataOffset) =>
    joinBytes(
      createBox("ftyp", "mif1\0\0\0\0mif1heic"),
      createMetaBox({ width, height, properties, items, dataOffset }),
    );
  return joinBytes(
    createHeader(createHeader(0).length + 8),
    createBox("mdat", ...items.map(({ data }) => data)),
  );
}

export function createXmp(attributes) {
  return `<x:xmpmeta xmlns:x="adobe:ns:meta/"><rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#"><rdf:Description ${attributes}/></rdf:RDF></x:xmpmeta>`;
}

/** The start of an MP4, as appended to a motion photo, with the ISO 6709 location that phones record. */
export const VIDEO_TRAILER = joinBytes(
  createBox("ftyp", "mp42\0\0\0\0isommp42"),
  createBox(
    "moov",
    createBox("udta", createBox("\xa9xyz", "+48.8584+002.2945/")),
  ),
);

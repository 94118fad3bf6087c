import { sumBy } from "es-toolkit";
import { strToU8 } from "fflate";

import { concatBytes, encodeAscii, encodeInteger } from "../formats/bytes";
import { FieldType } from "./allowedTags";

// Big-endian byte order, the TIFF magic number, and the offset of the first directory.
const TIFF_HEADER = [0x4d, 0x4d, 0, 42, 0, 0, 0, 8];
const ENTRY_LENGTH = 12;
const INLINE_VALUE_LENGTH = 4;
const CAPTURE_POINTER_ID = 0x8769;
const GPS_POINTER_ID = 0x8825;
const EXIF_VERSION_FIELD = {
  id: 0x9000,
  type: FieldType.Undefined,
  value: [...encodeAscii("0232")],
};
const GPS_VERSION_FIELD = { id: 0, type: FieldType.Byte, value: [2, 3, 0, 0] };

const TYPE_LENGTHS = {
  [FieldType.Byte]: 1,
  [FieldType.Ascii]: 1,
  [FieldType.Short]: 2,
  [FieldType.Long]: 4,
  [FieldType.Rational]: 8,
  [FieldType.Undefined]: 1,
  [FieldType.SignedRational]: 8,
};

function encodeValue({ type, value }) {
  // The type is named ASCII, but readers take it as UTF-8.
  if (type === FieldType.Ascii) return strToU8(`${value}\0`);
  // A rational is two 4-byte integers.
  const integerLength = Math.min(TYPE_LENGTHS[type], 4);
  return concatBytes(
    [value].flat(2).map((integer) => encodeInteger(integer, integerLength)),
  );
}

function padBytes(bytes, length) {
  return concatBytes([bytes, new Uint8Array(length - bytes.length)]);
}

/** Encodes a directory that will sit at `startOffset`, followed by the values too long for its entries. */
function encodeDirectory(fields, startOffset) {
  const entries = [];
  const longValues = [];
  let valueOffset = startOffset + 2 + fields.length * ENTRY_LENGTH + 4;
  for (const field of [...fields].sort((a, b) => a.id - b.id)) {
    const data = encodeValue(field);
    entries.push(
      encodeInteger(field.id, 2),
      encodeInteger(field.type, 2),
      encodeInteger(data.length / TYPE_LENGTHS[field.type], 4),
    );
    if (data.length <= INLINE_VALUE_LENGTH) {
      entries.push(padBytes(data, INLINE_VALUE_LENGTH));
    } else {
      // TIFF requires even offsets.
      const paddedLength = data.length + (data.length % 2);
      entries.push(encodeInteger(valueOffset, 4));
      longValues.push(padBytes(data, paddedLength));
      valueOffset += paddedLength;
    }
  }
  const entryCount = encodeInteger(fields.length, 2);
  const noNextDirectory = encodeInteger(0, 4);
  return concatBytes([entryCount, ...entries, noNextDirectory, ...longValues]);
}

/** Encodes a TIFF block from three lists of `{ id, type, value }`. An empty list makes no directory. */
export function encodeExif({ imageFields, captureFields, gpsFields }) {
  const subdirectories = [];
  if (captureFields.length > 0) {
    const fields = [EXIF_VERSION_FIELD, ...captureFields];
    subdirectories.push({ pointerId: CAPTURE_POINTER_ID, fields });
  }
  if (gpsFields.length > 0) {
    const fields = [GPS_VERSION_FIELD, ...gpsFields];
    subdirectories.push({ pointerId: GPS_POINTER_ID, fields });
  }

  // A pointer's value is inline, so each one lengthens the first directory by one entry.
  const subdirectoriesOffset =
    TIFF_HEADER.length +
    encodeDirectory(imageFields, 0).length +
    subdirectories.length * ENTRY_LENGTH;
  const pointerFields = [];
  const blocks = [];
  for (const { pointerId, fields } of subdirectories) {
    const offset = subdirectoriesOffset + sumBy(blocks, ({ length }) => length);
    pointerFields.push({ id: pointerId, type: FieldType.Long, value: offset });
    blocks.push(encodeDirectory(fields, offset));
  }
  return concatBytes([
    TIFF_HEADER,
    encodeDirectory([...imageFields, ...pointerFields], TIFF_HEADER.length),
    ...blocks,
  ]);
}

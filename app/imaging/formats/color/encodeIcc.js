import { concatBytes, encodeAscii, encodeInteger } from "../bytes";
import { ICC_HEADER_LENGTH, ICC_TAG_ENTRY_LENGTH } from "./parseIccProfile";

const VERSION_4_3 = [4, 0x30];
const CREATION_DATE = [2026, 1, 1];
const D50_WHITE = [0.9642, 1, 0.8249];

export function encodeIntegers(values, byteCount) {
  return concatBytes(values.map((value) => encodeInteger(value, byteCount)));
}

export function encodeFixedNumbers(values) {
  const fixedValues = values.map((value) => Math.round(value * 65536));
  return encodeIntegers(fixedValues, 4);
}

/** Tag data is a type signature, four reserved bytes and the content, padded to a multiple of four. */
export function encodeTagData(type, ...parts) {
  const data = concatBytes([encodeAscii(type), new Uint8Array(4), ...parts]);
  return concatBytes([data, new Uint8Array((4 - (data.length % 4)) % 4)]);
}

function encodeText(text) {
  const [recordCount, recordLength, textOffset] = [1, 12, 28];
  return encodeTagData(
    "mluc",
    encodeIntegers([recordCount, recordLength], 4),
    encodeAscii("enUS"),
    encodeIntegers([text.length * 2, textOffset], 4),
    encodeIntegers([...encodeAscii(text)], 2),
  );
}

function encodeHeader(profileLength, signatures) {
  const header = new Uint8Array(ICC_HEADER_LENGTH);
  header.set(encodeInteger(profileLength, 4), 0);
  header.set(VERSION_4_3, 8);
  header.set(encodeAscii(signatures.join("")), 12);
  header.set(encodeIntegers(CREATION_DATE, 2), 24);
  header.set(encodeAscii("acsp"), 36);
  header.set(encodeFixedNumbers(D50_WHITE), 68);
  return header;
}

/**
 * Encodes an ICC v4 profile. `name` is ASCII, `signatures` are the device class, the data color space and
 * the connection space, and `colorTags` maps tag names to their encoded data.
 */
export function encodeIccProfile(name, signatures, colorTags) {
  const tags = Object.entries({
    desc: encodeText(name),
    cprt: encodeText("No copyright"),
    wtpt: encodeTagData("XYZ ", encodeFixedNumbers(D50_WHITE)),
    ...colorTags,
  });
  const table = [encodeInteger(tags.length, 4)];
  let offset = ICC_HEADER_LENGTH + 4 + tags.length * ICC_TAG_ENTRY_LENGTH;
  for (const [tagName, data] of tags) {
    table.push(encodeAscii(tagName), encodeIntegers([offset, data.length], 4));
    offset += data.length;
  }
  const tagData = tags.map(([, data]) => data);
  return concatBytes([encodeHeader(offset, signatures), ...table, ...tagData]);
}

import { concatBytes, encodeAscii, encodeInteger } from "../bytes";
import { ICC_HEADER_LENGTH, ICC_TAG_ENTRY_LENGTH } from "./parseIccProfile";

const VERSION_4_3 = [4, 0x30];
const CREATION_DATE = [2026, 1, 1];
const D50_WHITE = [0.9642, 1, 0.8249];
// prettier-ignore
const D65_TO_D50 = [
  1.047882, 0.022919, -0.050201,
  0.029587, 0.990479, -0.017059,
  -0.009232, 0.015076, 0.751678,
];

function encodeIntegers(values, byteCount) {
  return concatBytes(values.map((value) => encodeInteger(value, byteCount)));
}

function encodeFixedNumbers(values) {
  const fixedValues = values.map((value) => Math.round(value * 65536));
  return encodeIntegers(fixedValues, 4);
}

/** Tag data is a type signature, four reserved bytes and the content, padded to a multiple of four. */
function encodeTagData(type, ...parts) {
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

function encodeCurve({ g, a, b, c, d }) {
  const functionType = 3;
  return encodeTagData(
    "para",
    encodeIntegers([functionType, 0], 2),
    encodeFixedNumbers([g, a, b, c, d]),
  );
}

function encodePrimary(toXyz, column) {
  const xyz = [toXyz[column], toXyz[column + 3], toXyz[column + 6]];
  return encodeTagData("XYZ ", encodeFixedNumbers(xyz));
}

function encodeHeader(profileLength) {
  const header = new Uint8Array(ICC_HEADER_LENGTH);
  header.set(encodeInteger(profileLength, 4), 0);
  header.set(VERSION_4_3, 8);
  // Device class, data color space and connection space.
  header.set(encodeAscii("mntrRGB XYZ "), 12);
  header.set(encodeIntegers(CREATION_DATE, 2), 24);
  header.set(encodeAscii("acsp"), 36);
  header.set(encodeFixedNumbers(D50_WHITE), 68);
  return header;
}

/** Encodes an ICC v4 matrix profile for an RGB space with a D65 white point. `name` is ASCII. */
export function buildIccProfile({ name, toXyz, transfer }) {
  const curve = encodeCurve(transfer);
  const tags = Object.entries({
    desc: encodeText(name),
    cprt: encodeText("No copyright"),
    wtpt: encodeTagData("XYZ ", encodeFixedNumbers(D50_WHITE)),
    chad: encodeTagData("sf32", encodeFixedNumbers(D65_TO_D50)),
    rXYZ: encodePrimary(toXyz, 0),
    gXYZ: encodePrimary(toXyz, 1),
    bXYZ: encodePrimary(toXyz, 2),
    rTRC: curve,
    gTRC: curve,
    bTRC: curve,
  });
  const table = [encodeInteger(tags.length, 4)];
  let offset = ICC_HEADER_LENGTH + 4 + tags.length * ICC_TAG_ENTRY_LENGTH;
  for (const [tagName, data] of tags) {
    table.push(encodeAscii(tagName), encodeIntegers([offset, data.length], 4));
    offset += data.length;
  }
  const tagData = tags.map(([, data]) => data);
  return concatBytes([encodeHeader(offset), ...table, ...tagData]);
}

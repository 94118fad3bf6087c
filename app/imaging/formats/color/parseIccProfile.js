import { matchesAscii, readAscii, readUint } from "../bytes";
import { SRGB_TO_XYZ } from "./gamuts";
import { createGammaTransfer, fitTransfer } from "./transferCurves";

export const ICC_HEADER_LENGTH = 128;
export const ICC_TAG_ENTRY_LENGTH = 12;
const MAX_TAG_COUNT = 100;

/** Reads an s15Fixed16Number. */
function readFixed(bytes, offset) {
  return (readUint(bytes, offset, 4) | 0) / 65536;
}

function readTags(bytes) {
  const tagCount = readUint(bytes, ICC_HEADER_LENGTH, 4);
  const tags = new Map();
  for (let index = 0; index < Math.min(tagCount, MAX_TAG_COUNT); index += 1) {
    const entryOffset = ICC_HEADER_LENGTH + 4 + index * ICC_TAG_ENTRY_LENGTH;
    const start = readUint(bytes, entryOffset + 4, 4);
    const end = start + readUint(bytes, entryOffset + 8, 4);
    if (end <= bytes.length) {
      tags.set(readAscii(bytes, entryOffset, 4), bytes.subarray(start, end));
    }
  }
  return tags;
}

function parseTabulatedCurve(data) {
  const entryCount = readUint(data, 8, 4);
  if (12 + entryCount * 2 > data.length) return null;
  const readEntry = (index) => readUint(data, 12 + index * 2, 2);
  if (entryCount === 0) return createGammaTransfer(1);
  if (entryCount === 1) return createGammaTransfer(readEntry(0) / 256);
  return fitTransfer((x) => {
    const position = x * (entryCount - 1);
    const lower = readEntry(Math.floor(position));
    const upper = readEntry(Math.ceil(position));
    return (lower + (upper - lower) * (position % 1)) / 65535;
  });
}

function parseParametricCurve(data) {
  const [g, a, b, c, d, e, f] = Array.from({ length: 7 }, (_, index) =>
    readFixed(data, 12 + index * 4),
  );
  const gamma = createGammaTransfer(g);
  const curvesByFunctionType = [
    gamma,
    { ...gamma, a, b, d: -b / a },
    { ...gamma, a, b, d: -b / a, e: c, f: c },
    { ...gamma, a, b, c, d },
    { g, a, b, c, d, e, f },
  ];
  return curvesByFunctionType[readUint(data, 8, 2)] ?? null;
}

function parseCurve(data) {
  if (data && matchesAscii(data, 0, "curv")) return parseTabulatedCurve(data);
  if (data && matchesAscii(data, 0, "para")) return parseParametricCurve(data);
  return null;
}

function parsePrimaries(tags) {
  const columns = ["rXYZ", "gXYZ", "bXYZ"].map((name) => tags.get(name));
  if (columns.includes(undefined)) return null;
  return [8, 12, 16].flatMap((offset) =>
    columns.map((data) => readFixed(data, offset)),
  );
}

/**
 * Returns `{ bytes, colorModel, transfer, toXyz, cicp, hasLookupTable }`, or null for an invalid header.
 * `transfer`, `toXyz` and `cicp` are null where the profile lacks them.
 */
export function parseIccProfile(iccBytes) {
  const byteLength = readUint(iccBytes, 0, 4);
  // Bytes past the declared length are not the profile's, and must never reach an export.
  const bytes = iccBytes.subarray(0, byteLength);
  if (bytes.length < byteLength || !matchesAscii(bytes, 36, "acsp")) {
    return null;
  }
  const tags = readTags(bytes);
  const colorModel = readAscii(bytes, 16, 4).trim().toLowerCase();
  const isGray = colorModel === "gray";
  const cicpData = tags.get("cicp");
  return {
    bytes,
    colorModel,
    // The three curves differ only in calibrated monitor profiles, and green carries most of the luminance.
    transfer: parseCurve(tags.get(isGray ? "kTRC" : "gTRC")),
    toXyz: isGray ? SRGB_TO_XYZ : parsePrimaries(tags),
    cicp: cicpData
      ? { primariesCode: cicpData[8], transferCode: cicpData[9] }
      : null,
    hasLookupTable: tags.has("A2B0"),
  };
}

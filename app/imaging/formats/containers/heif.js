import { matchesAscii, readAscii, readUint } from "../bytes";
import { findBoxData, readHeifItems } from "./heifItems";

const AVIF_BRANDS = ["avif", "avis"];
const HEIC_BRANDS = ["heic", "heix", "heim", "heis", "hevc", "hevx"];
const MAX_FILE_TYPE_LENGTH = 256;
const ALPHA_AUXILIARY_TYPES = [
  "urn:mpeg:mpegB:cicp:systems:auxiliary:alpha\0",
  "urn:mpeg:hevc:2015:auxid:1\0",
];
// EXIF orientations by clockwise quarter turns, without and with a horizontal flip before the turn.
const ORIENTATIONS = [1, 6, 3, 8];
const MIRRORED_ORIENTATIONS = [2, 7, 4, 5];

/** "heic" or "avif" by the brands of the leading ftyp box; null for other files, such as MP4. */
export function detectHeifFormat(bytes) {
  if (!matchesAscii(bytes, 4, "ftyp")) return null;
  const end = Math.min(readUint(bytes, 0, 4), MAX_FILE_TYPE_LENGTH);
  for (let offset = 8; offset < end; offset += 4) {
    const brand = readAscii(bytes, offset, 4);
    if (AVIF_BRANDS.includes(brand)) return "avif";
    if (HEIC_BRANDS.includes(brand)) return "heic";
  }
  return null;
}

/** The size before rotation: the coded size (ispe), reduced to the clean aperture (clap). */
function readStoredSize(properties) {
  const ispeData = findBoxData(properties, "ispe");
  const clapData = findBoxData(properties, "clap");
  function readDimension(ispeOffset, clapOffset) {
    const codedLength = readUint(ispeData, ispeOffset, 4);
    const numerator = readUint(clapData, clapOffset, 4);
    const denominator = readUint(clapData, clapOffset + 4, 4);
    if (denominator === 0) return codedLength;
    return Math.min(codedLength, Math.round(numerator / denominator));
  }
  return { width: readDimension(4, 0), height: readDimension(8, 8) };
}

function readOrientation(properties) {
  let clockwiseTurns = 0;
  let isMirrored = false;
  for (const { type, data } of properties) {
    // irot counts anticlockwise quarter turns.
    if (type === "irot") clockwiseTurns -= data[0] & 3;
    if (type === "imir") {
      // A flip reverses earlier turns, and a vertical flip is a horizontal one plus a half turn.
      const isHorizontal = data[0] & 1;
      clockwiseTurns = (isHorizontal ? 0 : 2) - clockwiseTurns;
      isMirrored = !isMirrored;
    }
  }
  const orientations = isMirrored ? MIRRORED_ORIENTATIONS : ORIENTATIONS;
  return orientations[clockwiseTurns & 3];
}

function readColorInformation(properties) {
  const findColorData = (...colorTypes) =>
    properties.find(
      ({ type, data }) =>
        type === "colr" && colorTypes.includes(readAscii(data, 0, 4)),
    )?.data;
  const nclxData = findColorData("nclx");
  return {
    iccBytes: findColorData("prof", "rICC")?.subarray(4),
    cicp: nclxData && {
      primariesCode: readUint(nclxData, 4, 2),
      transferCode: readUint(nclxData, 6, 2),
    },
  };
}

function isAlphaItem({ properties }) {
  const auxcData = findBoxData(properties, "auxC");
  return ALPHA_AUXILIARY_TYPES.some((urn) => matchesAscii(auxcData, 4, urn));
}

function isItemComplete(item) {
  return (
    item !== undefined &&
    item.extents.length > 0 &&
    item.extents.every(({ isComplete }) => isComplete)
  );
}

/** Describes the primary image. Thumbnails, depth maps and gain maps are other items, and are ignored. */
export function readHeif(bytes) {
  const { primaryId, itemsById, references } = readHeifItems(bytes);
  const primaryItem = itemsById.get(primaryId);
  if (!primaryItem) return null;
  const tiles = references
    .filter(({ type, fromId }) => type === "dimg" && fromId === primaryId)
    .flatMap(({ toIds }) => toIds.map((id) => itemsById.get(id)));
  const attachedItems = references
    .filter(({ toIds }) => toIds.includes(primaryId))
    .map(({ fromId }) => itemsById.get(fromId))
    .filter(Boolean);
  const findAttachedData = (itemType) =>
    attachedItems.find(({ type }) => type === itemType)?.extents[0]?.data;
  const alphaItems = attachedItems.filter(isAlphaItem);
  const exifData = findAttachedData("Exif");

  return {
    ...readStoredSize(primaryItem.properties),
    // Some encoders attach the color profile to a grid's tiles only.
    ...readColorInformation([
      ...primaryItem.properties,
      ...(tiles[0]?.properties ?? []),
    ]),
    orientation: readOrientation(primaryItem.properties),
    hasAlpha: alphaItems.length > 0,
    isComplete: [primaryItem, ...tiles, ...alphaItems].every(isItemComplete),
    // An Exif item begins with the offset of its TIFF header.
    exifBytes: exifData?.subarray(4 + readUint(exifData, 0, 4)),
    xmpBytes: findAttachedData("mime"),
  };
}

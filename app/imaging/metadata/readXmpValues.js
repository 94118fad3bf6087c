import { strFromU8 } from "fflate";

// Editors append long edit histories. The properties read here come before them.
const MAX_SEARCHED_BYTES = 65_536;
const XMP_DATE_PATTERN =
  /^(\d{4})-(\d\d)-(\d\d)T(\d\d:\d\d)(:\d\d)?(?:\.\d+)?(Z|[+-]\d\d:\d\d)?$/;

/**
 * The first of the simple properties `names`, written as an attribute or an element. Hermes has no
 * XML parser, so this matches plain ASCII values only and passes over any that hold an entity.
 */
function findProperty(xmpText, names) {
  return names
    .map((name) => new RegExp(`${name}(?:=["']|>)([\\w .,:+/|()-]+)["'<]`))
    .map((pattern) => pattern.exec(xmpText)?.[1].trim())
    .find(Boolean);
}

function convertDate(xmpDate = "") {
  const match = XMP_DATE_PATTERN.exec(xmpDate);
  if (!match) return {};
  const [, year, month, day, time, seconds = ":00", utcOffset] = match;
  return {
    DateTimeOriginal: `${year}:${month}:${day} ${time}${seconds}`,
    OffsetTimeOriginal: utcOffset === "Z" ? "+00:00" : utcOffset,
  };
}

/** The capture date, lens and latitude under their EXIF names. Some editors keep these in XMP only. */
export function readXmpValues(xmpBytes) {
  if (!xmpBytes) return {};
  const xmpText = strFromU8(xmpBytes.subarray(0, MAX_SEARCHED_BYTES), true);
  return {
    ...convertDate(
      findProperty(xmpText, ["exif:DateTimeOriginal", "photoshop:DateCreated"]),
    ),
    LensModel: findProperty(xmpText, ["exifEX:LensModel", "aux:Lens"]),
    GPSLatitude: findProperty(xmpText, ["exif:GPSLatitude"]),
  };
}

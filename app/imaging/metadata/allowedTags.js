// The only tags that an export can take from its source. Names are exifreader's.

/** TIFF field types. */
export const FieldType = {
  Byte: 1,
  Ascii: 2,
  Short: 3,
  Long: 4,
  Rational: 5,
  Undefined: 7,
  SignedRational: 10,
};

// The length keeps all text tags within one JPEG segment. Control characters mean binary data.
const TEXT_PATTERN = /^[^\0-\x08\x0b\x0c\x0e-\x1f\x7f]{1,2000}$/;
const DATE_PATTERN =
  /^[12]\d{3}:(0[1-9]|1[0-2]):(0[1-9]|[12]\d|3[01]) ([01]\d|2[0-3]):[0-5]\d:[0-5]\d$/;

function isIntegerInRange(value, min, max) {
  return Number.isInteger(value) && value >= min && value <= max;
}

function isFraction(value, minNumerator, max) {
  return (
    Array.isArray(value) &&
    value.length === 2 &&
    isIntegerInRange(value[0], minNumerator, max) &&
    isIntegerInRange(value[1], 1, max)
  );
}

function createTextKind(pattern) {
  return {
    type: FieldType.Ascii,
    isValid: (value) => typeof value === "string" && pattern.test(value),
  };
}

const TEXT = createTextKind(TEXT_PATTERN);
const DATE = createTextKind(DATE_PATTERN);
const UTC_OFFSET = createTextKind(/^[+-][01]\d:[0-5]\d$/);
const DIGITS = createTextKind(/^\d{1,9}$/);
const FLAG = {
  type: FieldType.Byte,
  isValid: (value) => isIntegerInRange(value, 0, 1),
};
const SHORT = {
  type: FieldType.Short,
  isValid: (value) => isIntegerInRange(value, 0, 0xffff),
};
const RATIONAL = {
  type: FieldType.Rational,
  isValid: (value) => isFraction(value, 0, 0xffffffff),
};
const SIGNED_RATIONAL = {
  type: FieldType.SignedRational,
  isValid: (value) => isFraction(value, -0x80000000, 0x7fffffff),
};
// Degrees, minutes and seconds.
const COORDINATE = {
  type: FieldType.Rational,
  isValid: (value) =>
    Array.isArray(value) && value.length === 3 && value.every(RATIONAL.isValid),
};

export const IMAGE_TAGS = [
  { id: 0x010f, name: "Make", ...TEXT },
  { id: 0x0110, name: "Model", ...TEXT },
  { id: 0x0132, name: "DateTime", ...DATE },
  { id: 0x013b, name: "Artist", ...TEXT },
  { id: 0x8298, name: "Copyright", ...TEXT },
];

export const CAPTURE_TAGS = [
  { id: 0x829a, name: "ExposureTime", ...RATIONAL },
  { id: 0x829d, name: "FNumber", ...RATIONAL },
  { id: 0x8822, name: "ExposureProgram", ...SHORT },
  { id: 0x8827, name: "ISOSpeedRatings", ...SHORT },
  { id: 0x9003, name: "DateTimeOriginal", ...DATE },
  { id: 0x9004, name: "DateTimeDigitized", ...DATE },
  { id: 0x9010, name: "OffsetTime", ...UTC_OFFSET },
  { id: 0x9011, name: "OffsetTimeOriginal", ...UTC_OFFSET },
  { id: 0x9012, name: "OffsetTimeDigitized", ...UTC_OFFSET },
  { id: 0x9204, name: "ExposureBiasValue", ...SIGNED_RATIONAL },
  { id: 0x9207, name: "MeteringMode", ...SHORT },
  { id: 0x9209, name: "Flash", ...SHORT },
  { id: 0x920a, name: "FocalLength", ...RATIONAL },
  { id: 0x9291, name: "SubSecTimeOriginal", ...DIGITS },
  { id: 0xa405, name: "FocalLengthIn35mmFilm", ...SHORT },
  { id: 0xa433, name: "LensMake", ...TEXT },
  { id: 0xa434, name: "LensModel", ...TEXT },
];

export const GPS_TAGS = [
  { id: 0x0001, name: "GPSLatitudeRef", ...createTextKind(/^[NS]$/) },
  { id: 0x0002, name: "GPSLatitude", ...COORDINATE },
  { id: 0x0003, name: "GPSLongitudeRef", ...createTextKind(/^[EW]$/) },
  { id: 0x0004, name: "GPSLongitude", ...COORDINATE },
  { id: 0x0005, name: "GPSAltitudeRef", ...FLAG },
  { id: 0x0006, name: "GPSAltitude", ...RATIONAL },
];

export const ALLOWED_TAGS = [...IMAGE_TAGS, ...CAPTURE_TAGS, ...GPS_TAGS];

/** The entries of `values` that one of `tagDefinitions` names and accepts. */
export function pickValidTags(values, tagDefinitions) {
  return Object.fromEntries(
    tagDefinitions
      .filter(({ name, isValid }) => isValid(values[name]))
      .map(({ name }) => [name, values[name]]),
  );
}

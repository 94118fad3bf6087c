// Names are ExifTool's. The lists are written out here, apart from the app's, so that a change to one is noticed.
const KEPT_TAGS = [
  "IFD0:Make",
  "IFD0:Model",
  "IFD0:ModifyDate",
  "IFD0:Artist",
  "IFD0:Copyright",
  "ExifIFD:ExposureTime",
  "ExifIFD:FNumber",
  "ExifIFD:ExposureProgram",
  "ExifIFD:ISO",
  "ExifIFD:DateTimeOriginal",
  "ExifIFD:CreateDate",
  "ExifIFD:OffsetTime",
  "ExifIFD:OffsetTimeOriginal",
  "ExifIFD:OffsetTimeDigitized",
  "ExifIFD:SubSecTimeOriginal",
  "ExifIFD:ExposureCompensation",
  "ExifIFD:MeteringMode",
  "ExifIFD:Flash",
  "ExifIFD:FocalLength",
  "ExifIFD:FocalLengthIn35mmFormat",
  "ExifIFD:LensMake",
  "ExifIFD:LensModel",
];

// What ExifTool reports about the file's coding, or derives from other tags.
const STRUCTURAL_TAG_PATTERNS = [
  /^(System|Composite|ICC[^:]*):/,
  /^ExifTool:ExifToolVersion$/,
  /^File:(FileType|FileTypeExtension|MIMEType|ImageWidth|ImageHeight)$/,
  /^File:(EncodingProcess|BitsPerSample|ColorComponents|YCbCrSubSampling)$/,
  /^JFIF:(JFIFVersion|ResolutionUnit|XResolution|YResolution)$/,
  /^PNG:(ImageWidth|ImageHeight|BitDepth|ColorType|Compression|Filter|Interlace|ProfileName)$/,
];
const EXIF_HEADER_TAGS = ["File:ExifByteOrder", "ExifIFD:ExifVersion"];
// What cameras write for a value that they do not have.
const PLACEHOLDER_PATTERN = /^([ :]*|undef|inf|0000:00:00 00:00:00)$/;

function formatValue(value = "") {
  return String(value).trim();
}

function listUnexpectedTags(tags, allowedNames) {
  return Object.keys(tags)
    .filter((name) => !allowedNames.includes(name))
    .filter((name) => !STRUCTURAL_TAG_PATTERNS.some((item) => item.test(name)))
    .map((name) => `unexpected tag ${name}=${tags[name]}`);
}

function listChangedTags(tags, sourceTags) {
  return KEPT_TAGS.filter((name) => {
    const expected = formatValue(sourceTags[name]);
    const isPlaceholder = PLACEHOLDER_PATTERN.test(expected);
    return !isPlaceholder && formatValue(tags[name]) !== expected;
  }).map((name) => `${name} is ${tags[name]}, expected ${sourceTags[name]}`);
}

/** Failures of a saved file's tags under the default metadata setting. */
export function checkTags(tags, sourceTags, exportTier) {
  if (exportTier === "social") return listUnexpectedTags(tags, []);
  return [
    ...listUnexpectedTags(tags, [...KEPT_TAGS, ...EXIF_HEADER_TAGS]),
    ...listChangedTags(tags, sourceTags),
  ];
}

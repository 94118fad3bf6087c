import { AppError, ErrorCode } from "../../utils/errors";
import { detectFormat } from "../formats/readContainer";
import { CAPTURE_TAGS, GPS_TAGS, IMAGE_TAGS } from "./allowedTags";
import { encodeExif } from "./encodeExif";
import { replaceJpegMetadata } from "./replaceJpegMetadata";
import { replacePngMetadata } from "./replacePngMetadata";

const METADATA_REPLACERS = {
  jpeg: replaceJpegMetadata,
  png: replacePngMetadata,
};

function listFields(tagDefinitions, tags) {
  return tagDefinitions
    .filter(({ name }) => tags[name] !== undefined)
    .map(({ id, type, name }) => ({ id, type, value: tags[name] }));
}

function buildExif(tags, { keepCameraDate, keepLocation }) {
  const imageFields = keepCameraDate ? listFields(IMAGE_TAGS, tags) : [];
  const captureFields = keepCameraDate ? listFields(CAPTURE_TAGS, tags) : [];
  const gpsFields = keepLocation ? listFields(GPS_TAGS, tags) : [];
  const isEmpty = [imageFields, captureFields, gpsFields].flat().length === 0;
  return isEmpty ? null : encodeExif({ imageFields, captureFields, gpsFields });
}

/**
 * Takes a JPEG or PNG as an encoder wrote it, never a user's file. Returns the parts of a file whose only metadata is
 * the profile `iccBytes` (or none) and the tags of `metadata` that `policy` ({ keepCameraDate, keepLocation }) allows.
 * The parts share `encodedBytes`, because copying a large file would block the interface.
 */
export function writeMetadata(
  encodedBytes,
  { metadata, policy, iccBytes = null },
) {
  const format = detectFormat(encodedBytes);
  const replaceMetadata = METADATA_REPLACERS[format];
  if (!replaceMetadata) {
    throw new AppError(
      ErrorCode.RenderFailed,
      `encodedBytes must be JPEG or PNG: format=${format}`,
    );
  }
  const exifBytes = buildExif(metadata.tags, policy);
  return replaceMetadata(encodedBytes, { exifBytes, iccBytes });
}

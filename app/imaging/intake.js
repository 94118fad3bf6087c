import { nanoid } from "nanoid/non-secure";

import { AppError, ErrorCode } from "../utils/errors";
import { concatBytes } from "./formats/bytes";
import { canSkipJpegScan } from "./formats/containers/jpeg";
import { assertByteLimit } from "./formats/photoLimits";
import { probeImage } from "./formats/probeImage";
import { detectFormat } from "./formats/readContainer";

const EXTENSION_PATTERN = /\.(jpe?g|png|webp|gif|hei[cf]|avif)$/i;

// Holds the metadata and the thumbnail of a camera's JPEG.
const HEAD_BYTE_COUNT = 256 * 1024;
const TAIL_BYTE_COUNT = 4;

/** Decoders go by content, but React Native's iOS file loader appends ".png" to a path with no extension. */
function getExtension(fileName) {
  return EXTENSION_PATTERN.exec(fileName)?.[1].toLowerCase() ?? "jpg";
}

/** The file's bytes, without most of its scan where it is a JPEG that the probe can judge from both ends. */
async function readBytesToProbe(files, path, byteLength) {
  if (byteLength <= HEAD_BYTE_COUNT) return files.readBytes(path);
  const [head, tail] = await Promise.all([
    files.readRange(path, 0, HEAD_BYTE_COUNT),
    files.readRange(path, byteLength - TAIL_BYTE_COUNT, byteLength),
  ]);
  return detectFormat(head) === "jpeg" && canSkipJpegScan(head, tail)
    ? concatBytes([head, tail])
    : files.readBytes(path);
}

/** Describes the stored file at `path` as a Photo. Throws SourceMissing, PhotoTooLarge or PhotoUnreadable. */
export async function readPhoto(files, path) {
  const byteLength = await files.getFileSize(path);
  if (byteLength === null) {
    throw new AppError(ErrorCode.SourceMissing, `No such file: path=${path}`);
  }
  assertByteLimit(byteLength);
  const name = path.slice(path.lastIndexOf("/") + 1);
  const bytes = await readBytesToProbe(files, path, byteLength);
  return { path, name, byteLength, ...probeImage(bytes) };
}

/** Moves an incoming temporary copy into the app's storage and describes it. A refused file is deleted. */
export async function importPhoto(files, { uri, name }) {
  const path = `photos/${nanoid()}.${getExtension(name)}`;
  try {
    await files.importFile(uri, path);
    return { ...(await readPhoto(files, path)), name };
  } catch (error) {
    await files.deletePath(path);
    throw error;
  }
}

import { nanoid } from "nanoid/non-secure";

import { AppError, ErrorCode } from "../utils/errors";
import { assertByteLimit } from "./formats/photoLimits";
import { probeImage } from "./formats/probeImage";

const EXTENSION_PATTERN = /\.(jpe?g|png|webp|gif|hei[cf]|avif)$/i;

/** Decoders go by content, but React Native's iOS file loader appends ".png" to a path with no extension. */
function getExtension(fileName) {
  return EXTENSION_PATTERN.exec(fileName)?.[1].toLowerCase() ?? "jpg";
}

/** Describes the stored file at `path` as a Photo. Throws SourceMissing, PhotoTooLarge or PhotoUnreadable. */
export async function readPhoto(files, path) {
  const byteLength = await files.getFileSize(path);
  if (byteLength === null) {
    throw new AppError(ErrorCode.SourceMissing, `No such file: path=${path}`);
  }
  assertByteLimit(byteLength);
  const name = path.slice(path.lastIndexOf("/") + 1);
  return { path, name, byteLength, ...probeImage(await files.readBytes(path)) };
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

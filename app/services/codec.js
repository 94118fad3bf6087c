import { Skia } from "@shopify/react-native-skia";
import { File } from "expo-file-system";
import { Image } from "expo-image";
import { ImageManipulator } from "expo-image-manipulator";

import { decodeWithSkia } from "../imaging/decode/skiaDecoder";
import { createSkiaEncoder } from "../imaging/export/skiaEncoder";
import { AppError, ErrorCode } from "../utils/errors";
import { isStorageFullError } from "./storageErrors";

async function readAndDeleteFile(uri) {
  const file = new File(uri);
  try {
    return await file.bytes();
  } finally {
    file.delete();
  }
}

/** Decodes `uri` upright with the system's codec, at most `longSide` long, and encodes a rect of it as `format`. */
async function transcodeFile(uri, { longSide, format, getCropRect }) {
  const sharedObjects = [];
  function track(sharedObject) {
    sharedObjects.push(sharedObject);
    return sharedObject;
  }

  try {
    // The manipulator decodes a file at full size; expo-image downsamples while it decodes.
    const source = longSide
      ? track(
          await Image.loadAsync(uri, {
            maxWidth: longSide,
            maxHeight: longSide,
          }),
        )
      : uri;
    // Rendered before the crop for its size in pixels, which expo-image reports scaled by the screen's density.
    const context = track(ImageManipulator.manipulate(source));
    const decoded = track(await context.renderAsync());
    const decodedSize = { width: decoded.width, height: decoded.height };
    const { x, y, width, height } = getCropRect(decodedSize);
    const cropped = track(
      await context
        .crop({ originX: x, originY: y, width, height })
        .renderAsync(),
    );
    const saved = await cropped.saveAsync({ format, compress: 1 });
    return { bytes: await readAndDeleteFile(saved.uri), decodedSize };
  } catch (cause) {
    const code = isStorageFullError(cause)
      ? ErrorCode.StorageFull
      : ErrorCode.PhotoUnreadable;
    throw new AppError(code, `The system codec failed: uri=${uri}`, { cause });
  } finally {
    sharedObjects.forEach((sharedObject) => sharedObject.release());
    // loadAsync keeps a copy of the photo in its disk cache, and has no option against that.
    if (longSide) await Image.clearDiskCache();
  }
}

export function createCodec(files, runner) {
  const transcode = async (path, plan) =>
    transcodeFile(await files.getUri(path), plan);
  return {
    decode: (photo, request) =>
      decodeWithSkia({ files, runner, transcode }, photo, request),
    createEncoder: async (size) =>
      createSkiaEncoder({ skia: Skia, runner }, size),
  };
}

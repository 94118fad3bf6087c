import { transfer } from "comlink";

import { AppError, ErrorCode } from "../../app/utils/errors";
import { createWorkerClient } from "./workerClient";

/**
 * The codec on the browser's decoder and encoder, in a worker. They stand in for the phone's native
 * Skia, which has SIMD; CanvasKit's copies of the same libraries have none.
 */
export function createBrowserCodec(files) {
  const client = createWorkerClient(
    () => new Worker(new URL("./codecWorker", window.location.href)),
  );

  async function callWorker(errorCode, methodName, ...args) {
    try {
      return await client.call(methodName, ...args);
    } catch (cause) {
      if (cause instanceof AppError) throw cause;
      throw new AppError(
        errorCode,
        `Codec failed: methodName=${methodName}, reason=${cause.message}`,
        { cause },
      );
    }
  }

  const callHandle = (methodName, handleId, ...args) =>
    callWorker(ErrorCode.RenderFailed, methodName, handleId, ...args);

  return {
    async decode(photo, request) {
      const uri = await files.getUri(photo.path);
      const { handleId, isSrgb } = await callWorker(
        ErrorCode.PhotoUnreadable,
        "decode",
        uri,
        photo,
        request,
      );
      return {
        colorProfile: isSrgb ? null : photo.colorProfile,
        readRegion: (region) => callHandle("readRegion", handleId, region),
        close: () => callHandle("close", handleId),
      };
    },

    async createEncoder(size) {
      const handleId = await callWorker(
        ErrorCode.RenderFailed,
        "createEncoder",
        size,
      );
      return {
        writeTile: (raster, position) =>
          callHandle(
            "writeTile",
            handleId,
            transfer(raster, [raster.pixels.buffer]),
            position,
          ),
        encode: (options) => callHandle("encode", handleId, options),
        close: () => callHandle("close", handleId),
      };
    },
  };
}

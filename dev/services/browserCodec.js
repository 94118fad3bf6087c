import { transfer } from "comlink";
import { isEqual, noop, sumBy } from "es-toolkit";

import { AppError, ErrorCode } from "../../app/utils/errors";
import { closeBand, decodeFrame } from "./codec/decodeFrame";
import { planFrame } from "./codec/planFrame";
import { createWorkerClient } from "./workerClient";

/**
 * The codec on the browser's decoder and encoder, in a worker. They stand in for the phone's native
 * Skia, which has SIMD; CanvasKit's copies of the same libraries have none.
 */
export function createBrowserCodec(files, runner) {
  const client = createWorkerClient(
    () => new Worker(new URL("./codecWorker", window.location.href)),
  );

  async function callWorker(methodName, ...args) {
    try {
      return await client.call(methodName, ...args);
    } catch (cause) {
      if (cause instanceof AppError) throw cause;
      const code =
        methodName === "decode"
          ? ErrorCode.PhotoUnreadable
          : ErrorCode.RenderFailed;
      throw new AppError(
        code,
        `Codec failed: methodName=${methodName}, reason=${cause.message}`,
        { cause },
      );
    }
  }

  const decodeBytes = ({ buffer }, options) =>
    callWorker("decode", transfer(buffer, [buffer]), options);

  return {
    async decode(photo, request) {
      const plan = planFrame(photo, request);
      const frame = await decodeFrame(
        { files, runner, decodeBytes },
        photo,
        request.bounds,
        plan,
      );
      return {
        colorProfile: plan.isSrgb ? null : photo.colorProfile,
        pixelCount: sumBy(frame.bands, ({ rect }) => rect.width * rect.height),
        canServe: (otherRequest) =>
          isEqual(planFrame(photo, otherRequest), plan),
        // Posting a VideoFrame shares its pixels.
        readRegion: (region) =>
          runner.run("readFrameRegion", { frame, region }),
        close: () => frame.bands.forEach(closeBand),
      };
    },

    async createEncoder(size) {
      const encoderId = await callWorker("createEncoder", size);
      return {
        writeTile: (raster, position) =>
          callWorker(
            "writeTile",
            encoderId,
            transfer(raster, [raster.pixels.buffer]),
            position,
          ),
        encode: (options) => callWorker("encode", encoderId, options),
        // This fails only if the worker dies, which frees the encoder too.
        close: () => callWorker("closeEncoder", encoderId).catch(noop),
      };
    },
  };
}

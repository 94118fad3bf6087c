// On a phone an SkImage crosses between runtimes by reference. A CanvasKit image cannot leave its
// worker, so here a job's `image` arrives as a Raster and an SkImage result leaves as one.
import { JsiSkApi } from "@shopify/react-native-skia/lib/module/skia/web";
import initializeCanvasKit from "canvaskit-wasm/bin/full/canvaskit";
import { transfer } from "comlink";
import { isPlainObject, once } from "es-toolkit";

import { createImageFromRaster, readRaster } from "../../app/imaging/raster";
import { withResources } from "../../app/imaging/render/resourceScope";
import { JOBS } from "../../app/imaging/runner/jobs";
import { exposeWorker } from "./exposeWorker";

const getSkia = once(async (wasmUrl) =>
  JsiSkApi(await initializeCanvasKit({ locateFile: () => wasmUrl })),
);

function listBuffers(value) {
  if (ArrayBuffer.isView(value)) return [value.buffer];
  return isPlainObject(value) ? Object.values(value).flatMap(listBuffers) : [];
}

function toPlainData(result) {
  const isSkImage = Boolean(result?.readPixels);
  return isSkImage
    ? withResources((track) => readRaster(track(result), true))
    : result;
}

exposeWorker({
  async loadSkia(wasmUrl) {
    await getSkia(wasmUrl);
  },

  async runJob(wasmUrl, jobName, input) {
    const Skia = await getSkia(wasmUrl);
    const image = input.image && createImageFromRaster(Skia, input.image);
    const result = toPlainData(JOBS[jobName](Skia, { ...input, image }));
    return result && transfer(result, listBuffers(result));
  },
});

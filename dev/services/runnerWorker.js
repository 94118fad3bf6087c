// On a phone an SkImage crosses between runtimes by reference. A CanvasKit image cannot leave its
// worker, so here a job's `image` arrives as a Raster and an SkImage result leaves as one.
import { JsiSkApi } from "@shopify/react-native-skia/lib/module/skia/web";
import initializeCanvasKit from "canvaskit-wasm/bin/full/canvaskit";
import { transfer } from "comlink";
import { isPlainObject, once } from "es-toolkit";

import {
  createImageFromRaster,
  copyToRaster,
  readRaster,
} from "../../app/imaging/raster";
import { withResources } from "../../app/imaging/render/resourceScope";
import { AlphaType } from "../../app/imaging/render/skiaEnums";
import { JOBS } from "../../app/imaging/runner/jobs";
import { readFrameRegion } from "./codec/readFrameRegion";
import { releaseRaster } from "./codec/releaseRaster";
import { exposeWorker } from "./exposeWorker";
import { createPremultipliedSurface } from "./premultipliedSurface";

const getSkia = once(async (wasmUrl) => {
  const CanvasKit = await initializeCanvasKit({ locateFile: () => wasmUrl });
  const colorSpace = CanvasKit.ColorSpace.SRGB;
  const makeSurface = (width, height) =>
    createPremultipliedSurface(CanvasKit, { width, height, colorSpace });
  // Inherits and does not copy, because CanvasKit replaces its heap views when its memory grows.
  return JsiSkApi(
    Object.create(CanvasKit, { MakeSurface: { value: makeSurface } }),
  );
});

function listBuffers(value) {
  if (ArrayBuffer.isView(value)) return [value.buffer];
  return isPlainObject(value) ? Object.values(value).flatMap(listBuffers) : [];
}

function isOpaque({ pixels }) {
  const words = new Int32Array(pixels.buffer);
  let commonBits = -1;
  for (let index = 0; index < words.length; index += 1)
    commonBits &= words[index];
  return commonBits >>> 24 === 0xff;
}

/** Unpremultiplied, for the browser's canvas. Converting is slow, and changes nothing in an opaque image. */
function takeRaster(image) {
  return withResources((track) => {
    const raster = copyToRaster(track(image));
    return isOpaque(raster)
      ? raster
      : readRaster(image, { ...raster, alphaType: AlphaType.Unpremul });
  });
}

function runSkiaJob(Skia, jobName, input) {
  const image = input.image && createImageFromRaster(Skia, input.image);
  if (image) releaseRaster(input.image);
  const result = JOBS[jobName](Skia, { ...input, image });
  const isSkImage = Boolean(result?.readPixels);
  return isSkImage ? takeRaster(result) : result;
}

exposeWorker({
  async loadSkia(wasmUrl) {
    await getSkia(wasmUrl);
  },

  async runJob(wasmUrl, jobName, input) {
    // The browser codec's counterpart of resampleRegion.
    const result =
      jobName === "readFrameRegion"
        ? await readFrameRegion(input)
        : runSkiaJob(await getSkia(wasmUrl), jobName, input);
    return result && transfer(result, listBuffers(result));
  },
});

import {
  createCopyPaint,
  createImageFromFile,
  createSurface,
  readRaster,
} from "../raster";
import { withResources } from "../render/resourceScope";
import { AlphaType } from "../render/skiaEnums";
import { halveImage } from "./sampleImage";

function isBlank(canvas) {
  "worklet";
  const { pixels } = readRaster(canvas, {
    width: 1,
    height: 1,
    alphaType: AlphaType.Premul,
  });
  return pixels[3] === 0;
}

/**
 * Job: decodes `bytes`, halves them `halvingCount` times, turns them upright with `matrix` and returns the pixels
 * of `rect`, or null for an undecodable file. Native Skia decodes lazily, and again at every draw of a large
 * image; the copy does not.
 */
export function decodeFile(
  Skia,
  { bytes, hasAlpha, halvingCount, matrix, rect },
) {
  "worklet";
  return withResources((track) => {
    let image = track(createImageFromFile(Skia, bytes));
    if (!image) return null;
    for (let step = 0; step < halvingCount; step += 1) {
      image = track(halveImage(Skia, image));
    }
    const surface = track(createSurface(Skia, rect));
    const canvas = surface.getCanvas();
    canvas.translate(-rect.x, -rect.y);
    canvas.concat(matrix);
    canvas.drawImage(image, 0, 0, track(createCopyPaint(Skia)));
    // A lazy decode that fails draws nothing and reports nothing, which would save a black picture.
    return !hasAlpha && isBlank(canvas) ? null : surface.makeImageSnapshot();
  });
}

import { drawToImage, readRaster } from "../raster";
import { createBackdrop } from "../render/backdrop";
import { withResources } from "../render/resourceScope";
import { FilterMode, MipmapMode } from "../render/skiaEnums";

function readReducedRaster(Skia, image, size, hasAlpha) {
  "worklet";
  if (size.width === image.width() && size.height === image.height())
    return readRaster(image, hasAlpha);
  return withResources((track) => {
    const reduced = drawToImage(Skia, size, (canvas) => {
      canvas.scale(size.width / image.width(), size.height / image.height());
      canvas.drawImageOptions(
        image,
        0,
        0,
        FilterMode.Linear,
        MipmapMode.Linear,
      );
    });
    return readRaster(track(reduced), hasAlpha);
  });
}

/** Job: the Raster of the blurred backdrop for `image`, which it disposes. */
export function prepareBackdrop(Skia, { image, hasAlpha }) {
  "worklet";
  return withResources((track) =>
    readRaster(track(createBackdrop(Skia, track(image))), hasAlpha),
  );
}

/** Job: the Rasters that a Picture is built from. Disposes `image`. */
export function preparePicture(Skia, { image, hasAlpha, size, saliencySize }) {
  "worklet";
  return withResources((track) => {
    track(image);
    return {
      workingCopy: readReducedRaster(Skia, image, size, hasAlpha),
      saliencyInput: readReducedRaster(Skia, image, saliencySize, hasAlpha),
      backdrop: readRaster(track(createBackdrop(Skia, image)), hasAlpha),
    };
  });
}

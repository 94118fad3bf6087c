import { drawToRaster } from "../raster";
import { createBackdrop } from "../render/backdrop";
import { withResources } from "../render/resourceScope";
import { FilterMode, MipmapMode } from "../render/skiaEnums";

function resizeToRaster(Skia, image, size, hasAlpha) {
  "worklet";
  return drawToRaster(Skia, size, hasAlpha, (canvas) => {
    if (size.width === image.width() && size.height === image.height()) {
      canvas.drawImage(image, 0, 0);
    } else {
      canvas.scale(size.width / image.width(), size.height / image.height());
      canvas.drawImageOptions(
        image,
        0,
        0,
        FilterMode.Linear,
        MipmapMode.Linear,
      );
    }
  });
}

function createBackdropRaster(Skia, image, hasAlpha) {
  "worklet";
  return withResources((track) => {
    const backdrop = track(createBackdrop(Skia, image));
    return resizeToRaster(
      Skia,
      backdrop,
      { width: backdrop.width(), height: backdrop.height() },
      hasAlpha,
    );
  });
}

/** Job: the Raster of the blurred backdrop for `image`, which it disposes. */
export function prepareBackdrop(Skia, { image, hasAlpha }) {
  "worklet";
  return withResources((track) =>
    createBackdropRaster(Skia, track(image), hasAlpha),
  );
}

/** Job: the Rasters that a Picture is built from. Disposes `image`. */
export function preparePicture(Skia, { image, hasAlpha, size, saliencySize }) {
  "worklet";
  return withResources((track) => {
    track(image);
    return {
      workingCopy: resizeToRaster(Skia, image, size, hasAlpha),
      saliencyInput: resizeToRaster(Skia, image, saliencySize, hasAlpha),
      backdrop: createBackdropRaster(Skia, image, hasAlpha),
    };
  });
}

import {
  createImageFromFile,
  createImageFromRaster,
  drawToImage,
  requireResult,
} from "../raster";
import { createFontSet } from "../render/fontSet";
import { renderSession } from "../render/renderSession";
import { withResources } from "../render/resourceScope";

/**
 * Job: draws `tileRect` of a canvas of `size` and returns it. `image` shows `picture.region` and is disposed.
 * `assets` is { fontFiles, logoBytes, backdrop }: plain data, because a Skia object serves one runtime at a time.
 */
export function renderTile(
  Skia,
  { image, picture, assets, session, size, tileRect },
) {
  "worklet";
  return withResources((track) => {
    track(image);
    const { fontFiles, logoBytes, backdrop } = assets;
    const fontSet = createFontSet(Skia, fontFiles);
    track(fontSet.provider);
    const tilePicture = {
      ...picture,
      image,
      fontSet,
      backdrop: backdrop && track(createImageFromRaster(Skia, backdrop)),
      logoImage:
        logoBytes &&
        track(
          requireResult(
            createImageFromFile(Skia, logoBytes),
            "MakeImageFromEncoded",
          ),
        ),
    };
    return drawToImage(Skia, tileRect, (canvas) => {
      canvas.translate(-tileRect.x, -tileRect.y);
      renderSession(Skia, canvas, tilePicture, session, size, tileRect);
    });
  });
}

/** Job: `renderTile` for a photo that is held as a Raster. */
export function renderRasterTile(Skia, input) {
  "worklet";
  return renderTile(Skia, {
    ...input,
    image: createImageFromRaster(Skia, input.raster),
  });
}

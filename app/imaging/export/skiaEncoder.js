import { createCopyPaint, createSurface, requireResult } from "../raster";
import { withResources } from "../render/resourceScope";
import { ImageFormat } from "../render/skiaEnums";

/** Job: encodes `image` as "jpeg" or "png". `quality` is 0–100. */
export function encodeImage(Skia, { image, format, quality }) {
  "worklet";
  const imageFormat = format === "jpeg" ? ImageFormat.JPEG : ImageFormat.PNG;
  return requireResult(
    image.encodeToBytes(imageFormat, quality),
    "encodeToBytes",
  );
}

/** The phone's `codec.createEncoder`. Writing a tile is one memory copy; encoding happens on the runner. */
export function createSkiaEncoder({ skia, runner }, size) {
  const surface = createSurface(skia, size);
  return {
    async writeTile(image, { x, y }) {
      withResources((track) => {
        surface
          .getCanvas()
          .drawImage(track(image), x, y, track(createCopyPaint(skia)));
      });
    },

    encode({ format, quality }) {
      // A native snapshot shares the surface's pixels.
      const image = surface.makeImageSnapshot();
      return runner
        .run("encodeImage", { image, format, quality })
        .finally(() => image.dispose());
    },

    close: () => surface.dispose(),
  };
}

import { releaseRaster } from "./releaseRaster";

/** Collects unpremultiplied Rasters on a canvas and encodes it. */
export function createCanvasEncoder({ width, height }) {
  const canvas = new OffscreenCanvas(width, height);
  // This option keeps the canvas in main memory, where no texture limit applies.
  const context = canvas.getContext("2d", { willReadFrequently: true });

  return {
    writeTile(raster, { x, y }) {
      const data = new Uint8ClampedArray(raster.pixels.buffer);
      context.putImageData(new ImageData(data, raster.width), x, y);
      releaseRaster(raster);
    },

    async encode({ format, quality }) {
      const blob = await canvas.convertToBlob({
        type: `image/${format}`,
        quality: quality / 100,
      });
      return new Uint8Array(await blob.arrayBuffer());
    },

    close() {
      // Frees the pixels without waiting for garbage collection.
      canvas.width = 0;
    },
  };
}

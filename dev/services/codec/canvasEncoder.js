import { createContext, releaseContext } from "./softwareCanvas";

export function createCanvasEncoder(size) {
  const context = createContext(size);
  return {
    writeTile({ pixels, width, height }, { x, y }) {
      context.putImageData(
        new ImageData(new Uint8ClampedArray(pixels.buffer), width, height),
        x,
        y,
      );
    },

    async encode({ format, quality }) {
      const blob = await context.canvas.convertToBlob({
        type: `image/${format}`,
        quality: quality / 100,
      });
      return new Uint8Array(await blob.arrayBuffer());
    },

    close: () => releaseContext(context),
  };
}

/** A 2D context in main memory, which no texture limit applies to. */
export function createContext({ width, height }) {
  return new OffscreenCanvas(width, height).getContext("2d", {
    willReadFrequently: true,
  });
}

/** Frees the pixels without waiting for garbage collection. */
export function releaseContext({ canvas }) {
  canvas.width = 0;
}

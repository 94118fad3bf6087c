import { createCopyPaint, createImageFromFile, drawToImage } from "../raster";
import { withResources } from "../render/resourceScope";

/**
 * Job: decodes `bytes`, turns them upright with `matrix` and returns the pixels of `rect`, or null for
 * an undecodable file. Native Skia decodes lazily, and again at every draw of a large image; the copy does not.
 */
export function decodeFile(Skia, { bytes, matrix, rect }) {
  "worklet";
  return withResources((track) => {
    const image = track(createImageFromFile(Skia, bytes));
    if (!image) return null;
    return drawToImage(Skia, rect, (canvas) => {
      canvas.translate(-rect.x, -rect.y);
      canvas.concat(matrix);
      canvas.drawImage(image, 0, 0, track(createCopyPaint(Skia)));
    });
  });
}

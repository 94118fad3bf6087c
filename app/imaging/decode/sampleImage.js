import { createCopyPaint, drawToImage } from "../raster";
import { createLinearShader } from "../render/drawImage";
import { MipmapMode } from "../render/skiaEnums";

/** Returns `rect` of `shader` as an image of `size`, and disposes `shader`. */
export function sampleShader(Skia, shader, rect, size) {
  "worklet";
  return drawToImage(Skia, size, (canvas, track) => {
    const paint = track(createCopyPaint(Skia));
    paint.setShader(track(shader));
    canvas.scale(size.width / rect.width, size.height / rect.height);
    canvas.translate(-rect.x, -rect.y);
    canvas.drawPaint(paint);
  });
}

/** Averages each 2×2 pixels of `image`. An odd last row or column is repeated. */
export function halveImage(Skia, image) {
  "worklet";
  const width = Math.ceil(image.width() / 2);
  const height = Math.ceil(image.height() / 2);
  const rect = { x: 0, y: 0, width: 2 * width, height: 2 * height };
  const shader = createLinearShader(image, MipmapMode.None);
  return sampleShader(Skia, shader, rect, { width, height });
}

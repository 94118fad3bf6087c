import { createImagePaint, needsConversionShader } from "./imagePaint";
import { FilterMode, MipmapMode, TileMode } from "./skiaEnums";

// Under this scale a cubic filter skips source pixels and aliases; above it, mipmaps blur.
const MIN_CUBIC_SCALE = 0.7;
const CATMULL_ROM = { b: 0, c: 0.5 };
const PIXEL_TOLERANCE = 0.01;

/** Whether `matrix` maps every pixel of `image` onto exactly one canvas pixel. */
function isPixelAligned(image, matrix) {
  "worklet";
  const longSide = Math.max(image.width(), image.height());
  const hasIntegerTerms = matrix.every((value, index) => {
    const isTranslation = index % 3 === 2;
    const error = Math.abs(value - Math.round(value));
    return error * (isTranslation ? 1 : longSide) < PIXEL_TOLERANCE;
  });
  const [a, b, , c, d] = matrix.map((value) => Math.abs(Math.round(value)));
  return hasIntegerTerms && a + b === 1 && c + d === 1;
}

export function createLinearShader(image, mipmapMode) {
  "worklet";
  const { Clamp } = TileMode;
  return image.makeShaderOptions(Clamp, Clamp, FilterMode.Linear, mipmapMode);
}

// An image shader, because drawImageRect ignores mipmaps.
function createImageShader(image, matrix) {
  "worklet";
  const { Clamp } = TileMode;
  if (isPixelAligned(image, matrix)) {
    return image.makeShaderOptions(
      Clamp,
      Clamp,
      FilterMode.Nearest,
      MipmapMode.None,
    );
  }
  const [a, b, , c, d] = matrix;
  const scale = Math.min(Math.hypot(a, c), Math.hypot(b, d));
  if (scale < MIN_CUBIC_SCALE) {
    return createLinearShader(image, MipmapMode.Linear);
  }
  return image.makeShaderCubic(Clamp, Clamp, CATMULL_ROM.b, CATMULL_ROM.c);
}

/**
 * Draws `image` through `matrix` (image pixels to canvas pixels): as a copy where they align,
 * otherwise with the filter that suits the scale. `colorEffects` is { colorMatrix, conversion, opacity }.
 */
export function drawImage(context, image, matrix, colorEffects) {
  "worklet";
  const { canvas, track } = context;
  canvas.save();
  if (isPixelAligned(image, matrix) && !needsConversionShader(colorEffects)) {
    canvas.concat(matrix.map(Math.round));
    canvas.drawImage(
      image,
      0,
      0,
      createImagePaint(context, null, colorEffects),
    );
  } else {
    const shader = track(createImageShader(image, matrix));
    canvas.concat(matrix);
    canvas.drawRect(
      { x: 0, y: 0, width: image.width(), height: image.height() },
      createImagePaint(context, shader, colorEffects),
    );
  }
  canvas.restore();
}

// A Raster is { pixels, width, height, alphaType }: RGBA bytes as plain data, which any thread can receive.
import { withResources } from "./render/resourceScope";
import { AlphaType, BlendMode, ColorType } from "./render/skiaEnums";

const BYTES_PER_PIXEL = 4;

/** Native Skia reports a failed allocation, decode or encode by returning null. */
export function requireResult(result, operationName) {
  "worklet";
  if (!result)
    throw new Error(`Skia returned null: operation=${operationName}`);
  return result;
}

export function createSurface(Skia, { width, height }) {
  "worklet";
  // A raster surface, because a GPU surface over the texture limit aborts the process on iOS.
  return requireResult(Skia.Surface.Make(width, height), "Surface.Make");
}

/** A paint that replaces the canvas's pixels, which is cheaper than blending with them. */
export function createCopyPaint(Skia) {
  "worklet";
  const paint = Skia.Paint();
  paint.setAntiAlias(false);
  paint.setBlendMode(BlendMode.Src);
  return paint;
}

/** Calls `draw(canvas, track)` on a transparent canvas of `size` and returns the result. The caller disposes it. */
export function drawToImage(Skia, size, draw) {
  "worklet";
  return withResources((track) => {
    const surface = track(createSurface(Skia, size));
    draw(surface.getCanvas(), track);
    return requireResult(surface.makeImageSnapshot(), "makeImageSnapshot");
  });
}

export function createImageFromRaster(
  Skia,
  { pixels, width, height, alphaType },
) {
  "worklet";
  return withResources((track) => {
    const info = { width, height, alphaType, colorType: ColorType.RGBA_8888 };
    const data = track(Skia.Data.fromBytes(pixels));
    return requireResult(
      Skia.Image.MakeImage(info, data, width * BYTES_PER_PIXEL),
      "MakeImage",
    );
  });
}

/** Returns null when Skia cannot read `bytes`. */
export function createImageFromFile(Skia, bytes) {
  "worklet";
  return withResources((track) =>
    Skia.Image.MakeImageFromEncoded(track(Skia.Data.fromBytes(bytes))),
  );
}

/** Reads from the top left of an SkImage or an SkCanvas. */
export function readRaster(imageOrCanvas, { width, height, alphaType }) {
  "worklet";
  const info = { width, height, alphaType, colorType: ColorType.RGBA_8888 };
  const pixels = requireResult(
    imageOrCanvas.readPixels(0, 0, info),
    "readPixels",
  );
  return { pixels, width, height, alphaType };
}

/** A plain copy, in the image's own alpha type. */
export function copyToRaster(image) {
  return readRaster(image, image.getImageInfo());
}

/** Reads the canvas and not a snapshot: natively, reading an image starts a GPU context on the calling thread. */
export function drawToRaster(Skia, size, hasAlpha, draw) {
  "worklet";
  return withResources((track) => {
    const canvas = track(createSurface(Skia, size)).getCanvas();
    draw(canvas);
    const alphaType = hasAlpha ? AlphaType.Unpremul : AlphaType.Opaque;
    return readRaster(canvas, { ...size, alphaType });
  });
}

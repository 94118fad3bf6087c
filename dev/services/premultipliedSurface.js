/** A transparent raster surface that is premultiplied, as a phone's is. CanvasKit's default is not, and blends slowly. */
export function createPremultipliedSurface(
  CanvasKit,
  { width, height, colorSpace },
) {
  const bytesPerRow = width * 4;
  const pixels = CanvasKit.Malloc(Uint8Array, bytesPerRow * height);
  pixels.toTypedArray().fill(0);
  const info = {
    width,
    height,
    colorSpace,
    colorType: CanvasKit.ColorType.RGBA_8888,
    alphaType: CanvasKit.AlphaType.Premul,
  };
  const surface = CanvasKit.MakeRasterDirectSurface(info, pixels, bytesPerRow);
  surface.dispose = () => {
    surface.delete();
    CanvasKit.Free(pixels);
  };
  return surface;
}

/**
 * Skia's web view ignores `colorSpace="srgb"`: it draws sRGB values and then labels its canvas
 * Display P3, which oversaturates every picture. A phone honors the prop.
 */
export function keepCanvasesSrgb() {
  Object.defineProperty(
    WebGL2RenderingContext.prototype,
    "drawingBufferColorSpace",
    { set() {} },
  );
}

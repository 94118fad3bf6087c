import { getPixel } from "./inspectImage";
import { loadSkia } from "./loadSkia";
import { loadNativeLikeSkia, MAX_TEXTURE_SIDE } from "./nativeLikeSkia";
import { createP3RedPhoto } from "./photoFixtures";
import { createTestImage, drawPixels, expectColor } from "./renderFixtures";

let Skia;
beforeAll(async () => {
  Skia = await loadNativeLikeSkia();
});

test.each([
  ["CanvasKit converts", loadSkia, [255, 0, 0]],
  ["the native-like Skia does not convert", loadNativeLikeSkia, [234, 51, 35]],
])("%s a tagged image", async (_, loadVariant, expectedColor) => {
  const variant = await loadVariant();
  const image = variant.Image.MakeImageFromEncoded(
    variant.Data.fromBytes(await createP3RedPhoto({ format: "png" })),
  );
  const pixels = drawPixels(variant, { width: 1, height: 1 }, (canvas) =>
    canvas.drawImage(image, 0, 0),
  );
  expectColor(getPixel(pixels, 0, 0), expectedColor, 2);
});

test("Data.fromBytes reads a subarray's whole buffer", async () => {
  const prefixed = Uint8Array.of(0, ...(await createP3RedPhoto()));
  expect(
    Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(prefixed.subarray(1))),
  ).toBeNull();
});

test("a mask filter has no dispose method", () => {
  expect(Skia.MaskFilter.MakeBlur(0, 1, true).dispose).toBeUndefined();
});

test("an explicit undefined argument throws", () => {
  const canvas = Skia.Surface.Make(1, 1).getCanvas();
  expect(() =>
    canvas.drawImage(createTestImage(Skia, {}), 0, 0, undefined),
  ).toThrow("undefined argument");
});

test("a disposed object throws when it is used", () => {
  const image = createTestImage(Skia, {});
  image.dispose();
  expect(() => image.width()).toThrow("disposed object");
});

test("a GPU surface over the texture limit throws", () => {
  expect(() => Skia.Surface.MakeOffscreen(MAX_TEXTURE_SIDE + 1, 1)).toThrow(
    "Texture limit",
  );
});

test("an image over the texture limit throws on screen, also through a shader", () => {
  const image = createTestImage(Skia, {
    width: MAX_TEXTURE_SIDE + 1,
    height: 1,
  });
  const paint = Skia.Paint();
  paint.setShader(image.makeShaderOptions(0, 0, 0, 0));
  const canvas = Skia.PictureRecorder().beginRecording();
  expect(() => canvas.drawPaint(paint)).toThrow("Texture limit");
});

import { createBackdrop } from "../../app/imaging/render/backdrop";
import { createFontSet, loadFontFiles } from "../../app/imaging/render/fontSet";
import { renderSession } from "../../app/imaging/render/renderSession";
import { withResources } from "../../app/imaging/render/resourceScope";
import { AlphaType, ColorType } from "../../app/imaging/render/skiaEnums";
import { createSession } from "../../app/utils/session";
import { loadSkia } from "./loadSkia";
import { loadNativeLikeSkia } from "./nativeLikeSkia";
import { createNodeFonts } from "./nodeFonts";

/** For `describe.each`: a name and a function that loads that Skia. */
export const SKIA_VARIANTS = [
  ["CanvasKit", loadSkia],
  ["native-like Skia", loadNativeLikeSkia],
];

export const CAMERA_METADATA = {
  camera: "Canon EOS R5",
  lens: "RF50mm F1.8 STM",
  focalLength: "50 mm",
  aperture: "f/2.8",
  shutter: "1/250 s",
  iso: "ISO 200",
};

/** `createScene` options that reach every part of the renderer. */
export const EVERY_FEATURE_OPTIONS = {
  photo: { width: 500, height: 250, getColor: (x, y) => [x / 2, y, 120] },
  logo: { color: [255, 200, 0, 200] },
  size: { width: 300, height: 375 },
  padMode: "blur",
  flipH: true,
  color: { brightness: 10, contrast: 10, saturation: 20 },
  border: { thicknessPct: 3, radiusPct: 8, showCaption: true },
  watermark: { text: "Ada", secondLine: "Photos", layout: "tileDiagonal" },
};

const fonts = createNodeFonts();

/** An SkImage whose pixel (x, y) is `getColor(x, y)`, or `color` everywhere: [r, g, b] or [r, g, b, a]. */
export function createTestImage(Skia, options) {
  const { width = 200, height = 200, color = [0, 0, 0] } = options;
  const { getColor = () => color } = options;
  const pixels = new Uint8Array(width * height * 4);
  for (let y = 0, offset = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const pixel = getColor(x, y);
      for (let channel = 0; channel < 4; channel++) {
        pixels[offset++] = pixel[channel] ?? 255;
      }
    }
  }
  const alphaType =
    getColor(0, 0).length === 4 ? AlphaType.Unpremul : AlphaType.Opaque;
  const info = { width, height, alphaType, colorType: ColorType.RGBA_8888 };
  return Skia.Image.MakeImage(info, Skia.Data.fromBytes(pixels), width * 4);
}

/**
 * A picture and a session. `photo` and `logo` are `createTestImage` options, `picture` overrides Picture
 * fields, `border` and `watermark` switch those features on, and any other option is a session field.
 */
export async function createScene(Skia, options) {
  const {
    photo = {},
    logo,
    picture,
    size,
    border,
    watermark,
    color,
    ...fields
  } = options;
  const image = createTestImage(Skia, photo);
  const { width, height, alphaType } = image.getImageInfo();
  const metadata = picture?.metadata ?? CAMERA_METADATA;
  const defaults = createSession({ path: "photo", width, height, metadata });
  const session = {
    ...defaults,
    ...fields,
    color: { ...defaults.color, ...color },
    border: { ...defaults.border, enabled: Boolean(border), ...border },
    watermark: {
      ...defaults.watermark,
      enabled: Boolean(watermark),
      opacity: 1,
      logoPath: logo ? "logo" : null,
      ...watermark,
    },
  };
  return {
    session,
    size: size ?? { width, height },
    picture: {
      image,
      metadata,
      region: { x: 0, y: 0, w: 1, h: 1 },
      hasAlpha: alphaType !== AlphaType.Opaque,
      backdrop: session.padMode === "blur" ? createBackdrop(Skia, image) : null,
      colorProfile: null,
      keepsColorProfile: false,
      fontSet: createFontSet(
        Skia,
        await loadFontFiles(fonts, session, metadata),
      ),
      logoImage: logo ? createTestImage(Skia, logo) : null,
      ...picture,
    },
  };
}

/** Calls `draw(canvas)` and returns RGBA `{ data, width, height }`. */
export function drawPixels(Skia, { width, height }, draw) {
  return withResources((track) => {
    const canvas = track(Skia.Surface.Make(width, height)).getCanvas();
    draw(canvas);
    const info = {
      width,
      height,
      alphaType: AlphaType.Unpremul,
      colorType: ColorType.RGBA_8888,
    };
    return { width, height, data: canvas.readPixels(0, 0, info) };
  });
}

/** Returns an async function from `createScene` options to the rendered pixels. */
export function createRenderer(loadSkiaVariant) {
  return async (options) => {
    const Skia = await loadSkiaVariant();
    const { picture, session, size } = await createScene(Skia, options);
    const pixels = drawPixels(Skia, size, (canvas) =>
      renderSession(Skia, canvas, picture, session, size),
    );
    picture.image.dispose();
    picture.fontSet.provider.dispose();
    return pixels;
  };
}

/** The bounds, centroid and count of the pixels in `rect` whose red channel is over half. */
export function measureBrightPixels(pixels, rect = {}) {
  const { x: startX = 0, y: startY = 0 } = rect;
  const { width = pixels.width - startX, height = pixels.height - startY } =
    rect;
  const bounds = { left: Infinity, top: Infinity, right: 0, bottom: 0 };
  const { min, max } = Math;
  let [count, sumX, sumY] = [0, 0, 0];
  for (let y = startY; y < startY + height; y++) {
    for (let x = startX; x < startX + width; x++) {
      if (pixels.data[(y * pixels.width + x) * 4] < 128) continue;
      bounds.left = min(bounds.left, x);
      bounds.top = min(bounds.top, y);
      bounds.right = max(bounds.right, x + 1);
      bounds.bottom = y + 1;
      count += 1;
      sumX += x + 0.5;
      sumY += y + 0.5;
    }
  }
  return {
    ...bounds,
    count,
    width: bounds.right - bounds.left,
    height: bounds.bottom - bounds.top,
    centerX: sumX / count,
    centerY: sumY / count,
  };
}

export function expectWithin(actual, expected, tolerance) {
  expect(actual).toBeGreaterThanOrEqual(expected - tolerance);
  expect(actual).toBeLessThanOrEqual(expected + tolerance);
}

export function expectColor(actualColor, expectedColor, tolerance = 0) {
  expectedColor.forEach((value, index) =>
    expectWithin(actualColor[index], value, tolerance),
  );
}

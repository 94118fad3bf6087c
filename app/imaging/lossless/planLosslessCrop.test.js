import sharp from "sharp";

import {
  getMeanDifference,
  readPixels,
} from "../../../test/helpers/inspectImage";
import { createPhoto } from "../../../test/helpers/photoFixtures";
import { cropJpegBytes } from "../../../test/helpers/storeJpeg";
import { getPixelCrop } from "../../utils/pixelCrop";
import {
  createSession,
  DEFAULT_BORDER,
  DEFAULT_WATERMARK,
  NEUTRAL_COLOR,
} from "../../utils/session";
import { probeImage } from "../formats/probeImage";
import { canExportLosslessly, planLosslessCrop } from "./planLosslessCrop";

// Neither side is a whole number of MCUs, so each orientation has a different grid offset.
const SIZE = { width: 195, height: 163 };
const CROP_RECT = { x: 33 / 195, y: 18 / 163, w: 145 / 195, h: 111 / 163 };

// Steep enough that a shift of one pixel exceeds the tolerance.
const getSawtoothColor = (x, y) => [(x * 5) % 256, (y * 7) % 256, 128];

const GEOMETRIES = [0, 90, 180, 270].flatMap((rotation) =>
  [0, 1, 2, 3].map((flags) => ({
    rotation,
    flipH: Boolean(flags & 1),
    flipV: Boolean(flags & 2),
  })),
);

async function renderWithSharp(bytes, session) {
  const { x, y, width, height } = getPixelCrop(session);
  // sharp has a fixed order of operations, so each step is a pipeline of its own.
  const steps = [
    (image) => image.autoOrient().extract({ left: x, top: y, width, height }),
    (image) => image.rotate(session.rotation),
    (image) => image.flop(session.flipH).flip(session.flipV),
  ];
  let result = bytes;
  for (const applyStep of steps) {
    result = await applyStep(sharp(result))
      .png({ compressionLevel: 0 })
      .toBuffer();
  }
  return result;
}

test.each([1, 2, 3, 4, 5, 6, 7, 8])(
  "orientation %i gives the crop seen on screen, in every turn and flip",
  async (orientation) => {
    const bytes = await createPhoto({
      ...SIZE,
      orientation,
      getColor: getSawtoothColor,
    });
    const photo = probeImage(bytes);
    for (const geometry of GEOMETRIES) {
      const session = {
        ...createSession(photo),
        presetId: "free",
        cropRect: CROP_RECT,
        ...geometry,
      };
      const actual = await readPixels(
        await cropJpegBytes(bytes, planLosslessCrop(photo, session)),
      );
      const expected = await readPixels(await renderWithSharp(bytes, session));
      expect(getMeanDifference(actual, expected)).toBeLessThan(0.5);
    }
  },
);

describe("canExportLosslessly", () => {
  const photo = {
    ...SIZE,
    orientation: 1,
    colorProfile: null,
    blockGrid: { stepX: 16, stepY: 16, offsetX: 0, offsetY: 0 },
  };
  const session = createSession(photo);

  test.each([
    ["an sRGB photo", null, true],
    ["a wide-gamut photo, whose profile is kept", { isWideGamut: true }, true],
    ["a photo whose profile is converted", { isWideGamut: false }, false],
  ])("for %s", (_, colorProfile, expected) => {
    expect(canExportLosslessly({ ...photo, colorProfile }, session)).toBe(
      expected,
    );
  });

  test("is false for a photo with no block grid", () => {
    expect(canExportLosslessly({ ...photo, blockGrid: null }, session)).toBe(
      false,
    );
  });

  test.each([
    ["the Social tier", { exportTier: "social" }],
    ["PNG", { format: "png" }],
    ["straightening", { straighten: 1 }],
    ["a carousel", { presetId: "instagram-square", slideCount: 2 }],
    ["padding", { presetId: "instagram-square", padMode: "solid" }],
    [
      "a border",
      { border: { ...DEFAULT_BORDER, enabled: true, radiusPct: 5 } },
    ],
    [
      "a watermark",
      { watermark: { ...DEFAULT_WATERMARK, enabled: true, text: "A" } },
    ],
    ["a color adjustment", { color: { ...NEUTRAL_COLOR, contrast: 1 } }],
    ["a flip that puts a partial block first", { flipH: true }],
  ])("is false with %s", (_, changes) => {
    expect(canExportLosslessly(photo, { ...session, ...changes })).toBe(false);
  });
});

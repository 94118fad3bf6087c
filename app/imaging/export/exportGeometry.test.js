import { range } from "es-toolkit";
import sharp from "sharp";

import { createExportFixture } from "../../../test/helpers/exportFixture";
import {
  getMeanDifference,
  getPixel,
  readImageInfo,
  readPixels,
} from "../../../test/helpers/inspectImage";
import { loadNativeLikeSkia } from "../../../test/helpers/nativeLikeSkia";
import {
  createPhoto,
  createQuartersPhoto,
  createSolidPhoto,
  QUARTER_COLORS,
} from "../../../test/helpers/photoFixtures";
import { expectColor } from "../../../test/helpers/renderFixtures";

const TOP_RIGHT_QUARTER = {
  presetId: "free",
  cropRect: { x: 0.5, y: 0, w: 0.5, h: 0.5 },
};

/** Every pixel differs from its neighbors, so a lost, repeated or blended one shows. */
function createIndexedPng(width, height) {
  return createPhoto({
    width,
    height,
    format: "png",
    getColor: (x, y) => [(x * 37) % 256, (y * 59) % 256, x >> 4],
  });
}

async function expectSamePixels(bytes, expectedImage) {
  const expected = await readPixels(
    await expectedImage.png({ compressionLevel: 0 }).toBuffer(),
  );
  expect(getMeanDifference(await readPixels(bytes), expected)).toBe(0);
}

let fixture;
beforeEach(async () => {
  fixture = await createExportFixture({ skia: await loadNativeLikeSkia() });
});

describe.each([
  ["jpeg", "jpeg"],
  ["jpeg", "png"],
  ["png", "png"],
  ["webp", "jpeg"],
])("a %s saved as %s", (sourceFormat, format) => {
  it.each(range(1, 9))(
    "keeps the quarter seen on screen in orientation %i",
    async (orientation) => {
      const source = await createQuartersPhoto({
        format: sourceFormat,
        orientation,
      });
      const pixels = await readPixels(
        await fixture.exportBytes(source, { ...TOP_RIGHT_QUARTER, format }),
      );
      expect(pixels).toMatchObject({ width: 32, height: 16 });
      expectColor(getPixel(pixels, 16, 8), QUARTER_COLORS.topRight, 6);
    },
  );

  it("has upright pixels and no orientation tag when untouched", async () => {
    const source = await createQuartersPhoto({
      format: sourceFormat,
      orientation: 6,
    });
    const bytes = await fixture.exportBytes(source, { format });
    expect(await readImageInfo(bytes)).toMatchObject({
      format,
      width: 64,
      height: 32,
      orientation: 1,
    });
    expectColor(
      getPixel(await readPixels(bytes), 8, 24),
      QUARTER_COLORS.bottomLeft,
      6,
    );
  });
});

describe("the Original tier", () => {
  it("saves a 12 MP photo at exactly 4:5 on the free tier", async () => {
    const source = await createSolidPhoto({ width: 4032, height: 3024 });
    const bytes = await fixture.exportBytes(source, {
      presetId: "instagram-portrait",
    });
    expect(await readImageInfo(bytes)).toMatchObject({
      width: 2416,
      height: 3020,
    });
  });

  it.each([
    [1, 1],
    [9000, 200],
  ])("saves %i×%i at its own size", async (width, height) => {
    const source = await createSolidPhoto({
      width,
      height,
      format: "png",
      color: [200, 40, 90],
    });
    const pixels = await readPixels(await fixture.exportBytes(source));
    expect([pixels.width, pixels.height]).toEqual([width, height]);
    expectColor(getPixel(pixels, width - 1, height - 1), [200, 40, 90], 3);
  });

  it.each([0, 90, 180, 270])(
    "copies every pixel of a flipped crop that is turned by %i°",
    async (rotation) => {
      const source = await createIndexedPng(1000, 1000);
      const cropRect = { x: 0.013, y: 0.027, w: 0.951, h: 0.903 };
      const bytes = await fixture.exportBytes(source, {
        presetId: "free",
        cropRect,
        rotation,
        flipH: true,
        format: "png",
      });
      const turned = await sharp(source)
        .extract({ left: 13, top: 27, width: 951, height: 903 })
        .rotate(rotation)
        .toBuffer();
      await expectSamePixels(bytes, sharp(turned).flop());
    },
  );

  it("fits a photo into padding without resampling it", async () => {
    const source = await createIndexedPng(800, 300);
    const bytes = await fixture.exportBytes(source, {
      presetId: "instagram-square",
      padMode: "solid",
      format: "png",
    });
    await expectSamePixels(
      source,
      sharp(bytes).extract({ left: 0, top: 250, width: 800, height: 300 }),
    );
  });

  it("leaves no transparent pixel in a straightened photo", async () => {
    const source = await createSolidPhoto({ width: 1200, height: 900 });
    const bytes = await fixture.exportBytes(source, {
      straighten: 17,
      format: "png",
    });
    expect((await sharp(bytes).stats()).isOpaque).toBe(true);
  });
});

describe("the Social tier", () => {
  it("enlarges a small crop to the preset's size, with nothing from outside the crop", async () => {
    const source = await createQuartersPhoto({
      width: 64,
      height: 64,
      format: "png",
    });
    const options = {
      ...TOP_RIGHT_QUARTER,
      isCropPlaced: true,
      presetId: "x-avatar",
      exportTier: "social",
      format: "png",
    };
    const pixels = await readPixels(await fixture.exportBytes(source, options));
    expect([pixels.width, pixels.height]).toEqual([400, 400]);
    expectColor(getPixel(pixels, 0, 399), QUARTER_COLORS.topRight);
  });

  it("limits an uncropped photo's long side to 2048", async () => {
    const source = await createSolidPhoto({ width: 9000, height: 200 });
    const bytes = await fixture.exportBytes(source, { exportTier: "social" });
    expect(await readImageInfo(bytes)).toMatchObject({
      width: 2048,
      height: 46,
    });
  });
});

it("cuts a carousel into slides in order, with no column lost or repeated", async () => {
  const source = await createIndexedPng(3240, 1350);
  const options = {
    presetId: "instagram-portrait",
    slideCount: 3,
    exportTier: "social",
    format: "png",
  };
  await fixture.savePhoto(await fixture.importBytes(source), options);

  const { savedPhotos } = fixture.services.photoLibrary;
  expect(savedPhotos).toHaveLength(3);
  for (const [index, { bytes }] of savedPhotos.entries()) {
    await expectSamePixels(
      bytes,
      sharp(source).extract({
        left: index * 1080,
        top: 0,
        width: 1080,
        height: 1350,
      }),
    );
  }
});

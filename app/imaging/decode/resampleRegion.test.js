import sharp from "sharp";

import { createExportFixture } from "../../../test/helpers/exportFixture";
import { readPixels } from "../../../test/helpers/inspectImage";
import { loadNativeLikeSkia } from "../../../test/helpers/nativeLikeSkia";
import {
  createPhoto,
  createStripesPhoto,
} from "../../../test/helpers/photoFixtures";
import { computePsnr } from "../../../test/helpers/psnr";
import { drawPixels } from "../../../test/helpers/renderFixtures";
import { createImageFromFile } from "../raster";
import { getSizeRect } from "../rects";
import { FilterMode, MipmapMode } from "../render/skiaEnums";
import { resampleRegion } from "./resampleRegion";

const ZONE_PLATE_SIDE = 600;

/** Rings that grow finer up to the pixel pitch: the standard picture for showing moiré. */
function createZonePlate() {
  const { cos, PI } = Math;
  const center = ZONE_PLATE_SIDE / 2;
  function getColor(x, y) {
    const value =
      128 +
      127 *
        cos((PI * ((x - center) ** 2 + (y - center) ** 2)) / ZONE_PLATE_SIDE);
    return [value, value, value];
  }
  return createPhoto({
    width: ZONE_PLATE_SIDE,
    height: ZONE_PLATE_SIDE,
    format: "png",
    getColor,
  });
}

let Skia;
let zonePlate;
beforeAll(async () => {
  Skia = await loadNativeLikeSkia();
  zonePlate = await createZonePlate();
});

function resampleFile(bytes, size, rect) {
  const image = createImageFromFile(Skia, bytes);
  const bounds = getSizeRect(image.getImageInfo());
  const result = resampleRegion(Skia, {
    pieces: [{ image, rect: bounds }],
    bounds,
    rect: rect ?? bounds,
    size,
  });
  return drawPixels(Skia, size, (canvas) => canvas.drawImage(result, 0, 0));
}

function getRedRange({ data }) {
  const values = new Set(data.filter((_, index) => index % 4 === 0));
  return [Math.min(...values), Math.max(...values)];
}

it.each([4000, 2400, 1600])(
  "reduces one-pixel stripes from %i px to 1080 px as an even gray",
  async (width) => {
    const stripes = await createStripesPhoto({
      width: width + 20,
      height: width / 40,
      format: "png",
    });
    const rect = { x: 10, y: 0, width, height: width / 40 };
    const [darkest, brightest] = getRedRange(
      resampleFile(stripes, { width: 1080, height: 27 }, rect),
    );
    expect(darkest).toBeGreaterThanOrEqual(126);
    expect(brightest).toBeLessThanOrEqual(129);
  },
);

it("averages each 2×2 pixels when it reduces exactly twice", async () => {
  const getColor = (x, y) => [40 * x, 40 * y, 0];
  const source = await createPhoto({
    width: 6,
    height: 6,
    format: "png",
    getColor,
  });
  const { data } = resampleFile(
    source,
    { width: 2, height: 1 },
    { x: 1, y: 3, width: 4, height: 2 },
  );
  expect([...data]).toEqual([60, 140, 0, 255, 140, 140, 0, 255]);
});

it("saves one-pixel stripes as an even gray in the Social tier", async () => {
  const { exportBytes } = await createExportFixture();
  const stripes = await createStripesPhoto({
    width: 7600,
    height: 40,
    format: "png",
  });
  const [darkest, brightest] = getRedRange(
    await readPixels(await exportBytes(stripes, { exportTier: "social" })),
  );
  expect(brightest - darkest).toBeLessThanOrEqual(3);
});

it.each([1.35, 1.8, 2.2, 2.8, 3.7, 6])(
  "is 4 dB closer to Lanczos3 than a bilinear draw when reducing %f times",
  async (reduction) => {
    const side = Math.round(ZONE_PLATE_SIDE / reduction);
    const size = { width: side, height: side };
    const reference = await readPixels(
      await sharp(zonePlate).resize(side).toBuffer(),
    );
    const bilinear = drawPixels(Skia, size, (canvas) => {
      canvas.scale(side / ZONE_PLATE_SIDE, side / ZONE_PLATE_SIDE);
      canvas.drawImageOptions(
        createImageFromFile(Skia, zonePlate),
        0,
        0,
        FilterMode.Linear,
        MipmapMode.None,
      );
    });
    expect(
      computePsnr(resampleFile(zonePlate, size), reference),
    ).toBeGreaterThan(computePsnr(bilinear, reference) + 4);
  },
);

it.each([700, 270, 110])(
  "gives a band the pixels that it has in the whole picture at %i px",
  (side) => {
    const whole = resampleFile(zonePlate, { width: side, height: side });
    const [top, height] = [37, 20];
    const scale = ZONE_PLATE_SIDE / side;
    const band = resampleFile(
      zonePlate,
      { width: side, height },
      { x: 0, y: top * scale, width: ZONE_PLATE_SIDE, height: height * scale },
    );
    expect(
      computePsnr(band, { data: whole.data.subarray(top * side * 4) }),
    ).toBeGreaterThan(60);
  },
);

// The Jest tests cover the phone's codec. These cover the browser's, and its workers.
import sharp from "sharp";

import { buildLargeJpeg } from "../helpers/buildLargeJpeg";
import { readQuartersHeic } from "../helpers/heicFixture";
import {
  getColorDistance,
  getMeanDifference,
  getPixel,
  readImageInfo,
  readPixels,
} from "../helpers/inspectImage";
import {
  createP3RedPhoto,
  createPhoto,
  createQuartersPhoto,
  createSolidPhoto,
  createStripesPhoto,
  QUARTER_COLORS,
} from "../helpers/photoFixtures";
import {
  choosePreset,
  confirmSave,
  expect,
  openApp,
  openPhoto,
  pressButton,
  savePhoto,
  test,
} from "./support";

const SOCIAL_PNG = { tier: "Social optimized", format: "PNG" };

async function expectColorAt(bytes, [x, y], expectedColor, tolerance) {
  const color = getPixel(await readPixels(bytes, { ignoreIcc: true }), x, y);
  expect(getColorDistance(color, expectedColor)).toBeLessThanOrEqual(tolerance);
}

test.beforeEach(({ page }) => openApp(page));

test("HEIC bytes named .jpg open and save", async ({ page }) => {
  await openPhoto(page, await readQuartersHeic());
  await expectColorAt(
    await savePhoto(page),
    [96, 16],
    QUARTER_COLORS.topRight,
    8,
  );
});

test("magenta ink in a CMYK JPEG with no profile saves as it would print", async ({
  page,
}) => {
  const printedMagenta = [236, 0, 140];
  const rgbBytes = await createSolidPhoto({ color: printedMagenta });
  await openPhoto(page, await sharp(rgbBytes).toColorspace("cmyk").toBuffer());

  await expectColorAt(await savePhoto(page), [8, 8], printedMagenta, 30);
});

test("a PNG holds exactly the decoded pixels of a mirrored JPEG", async ({
  page,
}) => {
  const getColor = (x, y) => [(x * 7) % 256, (y * 5) % 256, 128];
  const source = await createPhoto({
    width: 1001,
    height: 803,
    orientation: 7,
    getColor,
  });
  await openPhoto(page, source);

  const saved = await readPixels(await savePhoto(page, { format: "PNG" }));

  const expected = await readPixels(
    await sharp(source, { autoOrient: true, ignoreIcc: true }).png().toBuffer(),
  );
  expect(getMeanDifference(saved, expected)).toBe(0);
});

for (const hasRestartMarkers of [false, true]) {
  test(`a JPEG decodes exactly in bands (restart markers: ${hasRestartMarkers})`, async ({
    page,
  }) => {
    const source = buildLargeJpeg({ hasRestartMarkers, orientation: 7 });
    await openPhoto(page, source);

    const saved = await readPixels(await savePhoto(page, { format: "PNG" }));

    const expected = await sharp(source, { autoOrient: true }).png().toBuffer();
    expect(getMeanDifference(saved, await readPixels(expected))).toBe(0);
  });
}

test("a reduced decode of a Display P3 JPEG is the same in bands as in one piece", async ({
  page,
}) => {
  async function saveAvatar({ progressive }) {
    const source = sharp(buildLargeJpeg())
      .withIccProfile("p3")
      .resize(1643, 1643)
      .jpeg({ progressive });
    await openApp(page);
    await openPhoto(page, await source.toBuffer());
    await choosePreset(page, "X Avatar 1:1 400×400");
    return readPixels(await savePhoto(page, SOCIAL_PNG));
  }

  const fromBands = await saveAvatar({ progressive: false });

  // A progressive JPEG has the same coefficients, and is not split.
  expect(
    getMeanDifference(fromBands, await saveAvatar({ progressive: true })),
  ).toBe(0);
});

test("Display P3 red becomes sRGB red in Social", async ({ page }) => {
  await openPhoto(page, await createP3RedPhoto());
  await expectColorAt(
    await savePhoto(page, SOCIAL_PNG),
    [5, 5],
    [255, 0, 0],
    6,
  );
});

test("a half-transparent PNG keeps its colour and its transparency", async ({
  page,
}) => {
  const color = [200, 100, 50, 128];
  await openPhoto(page, await createSolidPhoto({ format: "png", color }));
  await expectColorAt(
    await savePhoto(page, { format: "PNG" }),
    [5, 5],
    color,
    1,
  );
});

test("one-pixel stripes reduce from 4000 px to an even grey", async ({
  page,
}) => {
  const stripes = await createStripesPhoto({
    width: 4000,
    height: 1,
    format: "png",
  });
  const source = await sharp(stripes)
    .resize(4000, 2200, { fit: "fill", kernel: "nearest" })
    .jpeg({ quality: 95 })
    .toBuffer();
  await openPhoto(page, source);
  await choosePreset(page, "Instagram Landscape 1.91:1 1080×566");

  const { channels } = await sharp(await savePhoto(page, SOCIAL_PNG)).stats();

  expect(channels[0].min).toBeGreaterThanOrEqual(124);
  expect(channels[0].max).toBeLessThanOrEqual(131);
});

test("a worker that dies during a save gives a message, and the next save works", async ({
  page,
}) => {
  await openPhoto(page, await createQuartersPhoto());
  await pressButton(page, "Save");
  for (const worker of page.workers()) {
    await worker.evaluate(() => {
      globalThis.postMessage = () => globalThis.close();
    });
  }

  await pressButton(page, "Save to Photos");
  await expect(
    page.getByText("The picture couldn't be finished"),
  ).toBeVisible();
  for (const worker of page.workers())
    await worker.evaluate(() => setTimeout(() => globalThis.close()));
  await expect.poll(() => page.workers()).toEqual([]);
  await pressButton(page, "OK");

  const [bytes] = await confirmSave(page, 1);
  expect(await readImageInfo(bytes)).toMatchObject({ width: 64, height: 32 });
});

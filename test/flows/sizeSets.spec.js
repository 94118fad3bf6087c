import sharp from "sharp";
import { getMeanDifference, readPixels } from "../helpers/inspectImage";
import {
  createGradientPhoto,
  createPhoto,
  createQuartersPhoto,
} from "../helpers/photoFixtures";
import {
  chooseOption,
  choosePreset,
  confirmSave,
  expect,
  openApp,
  openPanel,
  openPhoto,
  pressButton,
  savePhoto,
  test,
} from "./support";
import { readColorAt, readSizeText } from "./support/measurements";

const EXTRA_PRESETS = [
  /^X .* 1600×900/,
  /^Pinterest .* 1000×1500/,
  /^TikTok .* 1080×1920/,
  /^LinkedIn .* 1200×627/,
];
const EXPECTED_SIZES = [
  "1080×1350",
  "1600×900",
  "1000×1500",
  "1080×1920",
  "1200×627",
];

test.beforeEach(({ page }) => openApp(page));

test.describe("a set of five platforms", () => {
  test.beforeEach(async ({ page }) => {
    await openPhoto(
      page,
      await createQuartersPhoto({ width: 1200, height: 900 }),
    );
    await choosePreset(page, "Instagram Portrait 4:5 1080×1350");
    await pressButton(page, "Save");
    await chooseOption(page, "Social optimized");
    await pressButton(page, "More sizes");
    for (const name of EXTRA_PRESETS)
      await page.getByRole("checkbox", { name }).click();
  });

  test("saves each size, as one recent edit", async ({ page }) => {
    const files = await confirmSave(page, 5);
    await pressButton(page, "Close");

    expect(await Promise.all(files.map(readSizeText))).toEqual(EXPECTED_SIZES);
    await expect(
      page.getByRole("button", { name: /^Recent edit/ }),
    ).toHaveCount(1);
  });

  test("pads only the size that was adjusted", async ({ page }) => {
    await page.getByRole("button", { name: /^Adjust TikTok/ }).click();
    await chooseOption(page, "Fit with colour");
    await pressButton(page, "Done");

    const files = await confirmSave(page, 5);

    const cornerColors = await Promise.all(
      files.map((bytes) => readColorAt(bytes, 0.05, 0.05)),
    );
    expect(cornerColors.map((color) => Math.min(...color) > 250)).toEqual([
      false,
      false,
      false,
      true,
      false,
    ]);
  });

  test("is repeated on a new photo in three taps", async ({ page }) => {
    await confirmSave(page, 5);
    await pressButton(page, "Close");
    await openPhoto(
      page,
      await createQuartersPhoto({ width: 600, height: 900 }),
    );

    await pressButton(page, "Save");
    await page.getByRole("button", { name: /^Last set/ }).click();
    const files = await confirmSave(page, 5);

    expect(await Promise.all(files.map(readSizeText))).toEqual(EXPECTED_SIZES);
  });
});

test("three carousel slides are saved in order, with no column lost or repeated", async ({
  page,
}) => {
  const sourceBytes = await createGradientPhoto({
    width: 3240,
    height: 1350,
    format: "png",
  });
  await openPhoto(page, sourceBytes);
  await openPanel(page, "Preset");
  await pressButton(page, "More slides");
  await pressButton(page, "More slides");
  await pressButton(page, "Save");
  await chooseOption(page, "PNG");

  const slides = await confirmSave(page, 3);

  for (const [index, slideBytes] of slides.entries()) {
    const expectedBytes = await sharp(sourceBytes)
      .extract({ left: index * 1080, top: 0, width: 1080, height: 1350 })
      .toBuffer();
    expect(
      getMeanDifference(
        await readPixels(slideBytes),
        await readPixels(expectedBytes),
      ),
    ).toBe(0);
  }
});

test("a preset's first crop includes a subject that a center crop would miss", async ({
  page,
}) => {
  const getColor = (x, y) =>
    Math.hypot(x - 900, y - 400) < 60 ? [230, 40, 30] : [90, 130, 90];
  await openPhoto(
    page,
    await createPhoto({ width: 1200, height: 800, getColor }),
  );
  await choosePreset(page, "Instagram Story 9:16 1080×1920");

  const { channels } = await sharp(await savePhoto(page)).stats();

  expect(channels[0].max).toBeGreaterThan(200);
});

import sharp from "sharp";
import { createSolidPhoto } from "../helpers/photoFixtures";
import {
  choosePreset,
  expect,
  getControl,
  openApp,
  openPhoto,
  pressButton,
  savePhoto,
  test,
} from "./support";
import { captureFrame, readColorAt } from "./support/measurements";

const GRAY_LEVEL = 200;

async function readLevelAt(page, x, y) {
  const [red] = await readColorAt(await captureFrame(page), x, y);
  return red;
}

test.beforeEach(async ({ page }) => {
  await openApp(page, "?pro=1");
  const color = [GRAY_LEVEL, GRAY_LEVEL, GRAY_LEVEL];
  await openPhoto(
    page,
    await createSolidPhoto({ width: 600, height: 600, color, format: "png" }),
  );
});

test("a story's controls are shaded on the canvas until Safe zones is switched off", async ({
  page,
}) => {
  await choosePreset(page, "Instagram Story 9:16 1080×1920");
  await expect.poll(() => readLevelAt(page, 0.5, 0.5)).toBe(GRAY_LEVEL);
  expect(await readLevelAt(page, 0.5, 0.9)).toBeLessThan(150);

  await getControl(page, "switch", "Safe zones").click();

  await expect.poll(() => readLevelAt(page, 0.5, 0.9)).toBe(GRAY_LEVEL);
});

test("the second slide of a story is shaded too", async ({ page }) => {
  await choosePreset(page, "Instagram Story 9:16 1080×1920");
  await pressButton(page, "More slides");

  await expect.poll(() => readLevelAt(page, 0.75, 0.5)).toBe(GRAY_LEVEL);
  expect(await readLevelAt(page, 0.75, 0.9)).toBeLessThan(150);
});

test("a header is shaded where the avatar covers it", async ({ page }) => {
  await choosePreset(page, "X Header 3:1 1500×500");

  await expect.poll(() => readLevelAt(page, 0.85, 0.8)).toBe(GRAY_LEVEL);
  expect(await readLevelAt(page, 0.15, 0.8)).toBeLessThan(150);
});

test("safe zones that are showing are not in the saved file", async ({
  page,
}) => {
  await choosePreset(page, "Instagram Story 9:16 1080×1920");
  await expect(getControl(page, "switch", "Safe zones")).toBeChecked();

  const savedBytes = await savePhoto(page, { format: "PNG" });

  const { channels } = await sharp(savedBytes).stats();
  expect(channels[0]).toMatchObject({ min: GRAY_LEVEL, max: GRAY_LEVEL });
});

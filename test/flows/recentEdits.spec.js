import { createGradientPhoto } from "../helpers/photoFixtures";
import {
  chooseOption,
  choosePreset,
  expect,
  getControl,
  openApp,
  openPanel,
  openPhoto,
  pressButton,
  savePhoto,
  setDial,
  test,
} from "./support";
import { dragMouse, getBoxPoint, getFrameBox } from "./support/gestures";
import { deleteStoredFiles, listStoredFiles } from "./support/storedFiles";

const PORTRAIT_PRESET = "Instagram Portrait 4:5 1080×1350";
const LONG_PRESS_MS = 1200;

const getTiles = (page) => getControl(page, "button", "Recent edit");
const getWatermarkField = (page) =>
  getControl(page, "textbox", "Watermark text");

let photo;

test.beforeEach(async ({ page }) => {
  photo = await createGradientPhoto({ width: 400, height: 300 });
  await openApp(page);
});

/** Opens a photo, runs `editPhoto`, saves, returns to Home, and resolves to the saved bytes. */
async function saveEdit(page, editPhoto, saveOptions) {
  await openPhoto(page, photo);
  await editPhoto?.(page);
  const bytes = await savePhoto(page, saveOptions);
  await pressButton(page, "Close");
  return bytes;
}

async function addBorderAndWatermark(page) {
  await openPanel(page, "Border");
  await setDial(page, "Thickness", 2);
  await openPanel(page, "Watermark");
  await getWatermarkField(page).fill("© Zoë");
}

async function applyEveryFeature(page) {
  await choosePreset(page, PORTRAIT_PRESET);
  await addBorderAndWatermark(page);
  await chooseOption(page, "Tiled diagonal");
  await openPanel(page, "Colour");
  await setDial(page, "Contrast", 4);
  await dragMouse(page, getBoxPoint(await getFrameBox(page)), { x: 40, y: 0 });
  await pressButton(page, "Flip horizontal");
}

test("a fresh install shows the empty message and Open photo", async ({
  page,
}) => {
  await expect(page.getByText("No recent edits yet")).toBeVisible();
  await expect(getControl(page, "button", "Open photo")).toBeVisible();
});

test("the eleventh save evicts the oldest edit, and its tile restores it exactly", async ({
  page,
}) => {
  test.slow();
  await saveEdit(page, () =>
    choosePreset(page, "Instagram Square 1:1 1080×1080"),
  );
  for (let count = 1; count < 10; count += 1) await saveEdit(page);
  await expect(getTiles(page).nth(9)).toContainText("Instagram Square");

  const expectedBytes = await saveEdit(page, applyEveryFeature, {
    tier: "Social optimized",
  });

  await expect(getTiles(page)).toHaveCount(10);
  await expect(page.getByText("Instagram Square")).toHaveCount(0);
  await getTiles(page).first().click();
  expect((await savePhoto(page)).equals(expectedBytes)).toBe(true);
});

test("an edit reopened after a restart saves the same file and stays one tile", async ({
  page,
}) => {
  const expectedBytes = await saveEdit(page, applyEveryFeature, {
    format: "PNG",
  });
  await saveEdit(page, null, { tier: "Social optimized", format: "JPEG" });

  await openApp(page);
  await getTiles(page).last().click();
  expect((await savePhoto(page)).equals(expectedBytes)).toBe(true);

  await pressButton(page, "Close");
  await expect(getTiles(page)).toContainText([
    "Instagram Portrait",
    "Original",
  ]);
  await expect(getTiles(page)).toHaveCount(2);
});

test("the last border and watermark prefill the next photo after a restart", async ({
  page,
}) => {
  await saveEdit(page, addBorderAndWatermark);

  await openApp(page);
  await openPhoto(page, photo);

  await openPanel(page, "Border");
  await expect(getControl(page, "slider", "Thickness")).toHaveAttribute(
    "aria-valuenow",
    "2",
  );
  await openPanel(page, "Watermark");
  await expect(getWatermarkField(page)).toHaveValue("© Zoë");
});

test("a long press removes one edit with its photo", async ({ page }) => {
  await saveEdit(page, () => choosePreset(page, PORTRAIT_PRESET));
  await saveEdit(page);

  await getTiles(page).first().click({ delay: LONG_PRESS_MS });
  await pressButton(page, "Remove");

  await expect(getTiles(page)).toHaveText([/Instagram Portrait/]);
  await expect.poll(() => listStoredFiles(page, "photos")).toHaveLength(1);
});

test("Clear all asks first, then leaves no edit and no file", async ({
  page,
}) => {
  await saveEdit(page);

  await pressButton(page, "Clear all");
  await pressButton(page, "Cancel");
  await expect(getTiles(page)).toHaveCount(1);

  await pressButton(page, "Clear all");
  await pressButton(page, "Clear");
  await expect(page.getByText("No recent edits yet")).toBeVisible();
  await expect.poll(() => listStoredFiles(page)).toEqual([]);
});

test("an edit whose original is gone says so and can only be removed", async ({
  page,
}) => {
  await saveEdit(page);
  await deleteStoredFiles(page, "photos");

  await openApp(page);
  await expect(getTiles(page)).toContainText("Original unavailable");
  await getTiles(page).click();
  await pressButton(page, "Remove");

  await expect(page.getByText("No recent edits yet")).toBeVisible();
});

test("a purged thumbnail is drawn again", async ({ page }) => {
  await saveEdit(page);
  await expect(getTiles(page).locator("img")).toBeVisible();
  await deleteStoredFiles(page, "cache");

  await openApp(page);

  await expect(getTiles(page).locator("img")).toBeVisible();
  expect(await listStoredFiles(page, "cache/thumbnails")).toHaveLength(1);
});

test.describe("an unsaved edit that the system killed", () => {
  test.beforeEach(async ({ page }) => {
    await openPhoto(page, photo);
    await addBorderAndWatermark(page);
    await openApp(page);
  });

  test("is offered on Home, and is still unsaved when it resumes", async ({
    page,
  }) => {
    await pressButton(page, "Resume");
    await openPanel(page, "Watermark");
    await expect(getWatermarkField(page)).toHaveValue("© Zoë");

    await pressButton(page, "Close");
    await expect(page.getByText("Discard your edits?")).toBeVisible();
  });

  test("leaves no file when it is discarded", async ({ page }) => {
    await pressButton(page, "Discard");
    await pressButton(page.getByRole("alertdialog"), "Discard");

    await expect(page.getByText("Unsaved edit")).toBeHidden();
    await expect.poll(() => listStoredFiles(page)).toEqual([]);
  });
});

import {
  createQuartersPhoto,
  createSolidPhoto,
  createTruncatedJpeg,
} from "../helpers/photoFixtures";
import {
  expect,
  getControl,
  openApp,
  openPhoto,
  pickFiles,
  pressButton,
  savePhoto,
  test,
} from "./support";
import { startTouch } from "./support/gestures";
import { readQuarterAt } from "./support/measurements";

for (const format of ["jpeg", "png", "webp", "gif", "avif"]) {
  test(`a ${format} photo opens and saves upright`, async ({ page }) => {
    await openApp(page);
    await openPhoto(
      page,
      await createQuartersPhoto({
        format,
        orientation: format === "gif" ? 1 : 6,
      }),
    );

    expect(await readQuarterAt(await savePhoto(page), 0.8, 0.2)).toBe(
      "topRight",
    );
  });
}

test("half a JPEG says that it couldn't be opened", async ({ page }) => {
  await openApp(page);
  await pickFiles(page, "Open photo", [await createTruncatedJpeg()]);

  await expect(page.getByText("This photo couldn't be opened.")).toBeVisible();
});

test("denied picker access links to the system settings", async ({ page }) => {
  await openApp(page, "?picker=denied");
  await pressButton(page, "Open photo");

  await expect(getControl(page, "button", "Open Settings")).toBeVisible();
});

test.describe("with unsaved edits", () => {
  test.use({ hasTouch: true });

  test.beforeEach(async ({ page }) => {
    await openApp(page);
    await openPhoto(page, await createSolidPhoto());
    await pressButton(page, "Rotate");
  });

  test("a swipe down leaves the Editor open", async ({ page }) => {
    const liftFinger = await startTouch(page, (progress) => [
      { x: 100, y: 30 + progress * 700 },
    ]);
    await liftFinger();

    await expect(page.getByTestId("output-size")).toHaveText("32×64");
    await expect(page.getByRole("alertdialog")).toBeHidden();
  });

  test("Close asks first, and Keep editing loses nothing", async ({ page }) => {
    await pressButton(page, "Close");
    await pressButton(page, "Keep editing");

    await expect(page.getByTestId("output-size")).toHaveText("32×64");
  });

  test("a double tap on Close leaves its question open", async ({ page }) => {
    await page.getByRole("button", { name: "Close", exact: true }).dblclick();

    await expect(page.getByText("Discard your edits?")).toBeVisible();
  });

  test("picking the same photo again opens a fresh Editor", async ({
    page,
  }) => {
    await pressButton(page, "Close");
    await pressButton(page, "Discard");
    await openPhoto(page, await createSolidPhoto());

    await expect(page.getByTestId("output-size")).toHaveText("64×32");
  });
});

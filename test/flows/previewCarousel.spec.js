import {
  choosePreset,
  expect,
  getControl,
  openApp,
  openPhoto,
  pressButton,
  test,
} from "./support";
import { getBoxPoint, startTouch } from "./support/gestures";
import {
  createBandsPhoto,
  getPicture,
  openTab,
  readBandAt,
} from "./support/preview";

test.beforeEach(({ page }) => openApp(page));

test.describe("a three-slide carousel", () => {
  test.use({ hasTouch: true });

  test.beforeEach(async ({ page }) => {
    await openPhoto(
      page,
      await createBandsPhoto({ width: 1200, height: 400, edgeWidth: 400 }),
    );
    await choosePreset(page, "Instagram Square 1:1 1080×1080");
    await pressButton(page, "More slides");
    await pressButton(page, "More slides");
    await pressButton(page, "Preview");
    await openTab(page, "Feed");
    await expect.poll(() => readBandAt(page, 0.9)).toBe("red");
  });

  test("is swiped to its next slide in the feed", async ({ page }) => {
    const box = await getPicture(page).boundingBox();

    const endTouch = await startTouch(page, (progress) => [
      getBoxPoint(box, 0.9 - 0.7 * progress),
    ]);
    // A pause cancels the fling, which in Chromium can pass more than one slide.
    await page.waitForTimeout(300);
    await endTouch();

    await expect(page.getByText("Slide 2 of 3")).toBeVisible();
    await expect.poll(() => readBandAt(page, 0.05)).toBe("green");
  });

  test("is stepped to its last slide with buttons", async ({ page }) => {
    await pressButton(page, "Next slide");
    await expect(page.getByText("Slide 2 of 3")).toBeVisible();
    await pressButton(page, "Next slide");

    await expect(getControl(page, "button", "Next slide")).toBeDisabled();
    await expect.poll(() => readBandAt(page, 0.05)).toBe("blue");
  });

  test("stays on its slide when the phone is turned", async ({ page }) => {
    await pressButton(page, "Next slide");
    await expect(page.getByText("Slide 2 of 3")).toBeVisible();

    await page.setViewportSize({ width: 844, height: 390 });

    await expect
      .poll(async () => (await getPicture(page).boundingBox())?.width)
      .toBeLessThan(300);
    await expect.poll(() => readBandAt(page, 0.5)).toBe("green");
    await expect(page.getByText("Slide 2 of 3")).toBeVisible();
  });

  test("shows only its first slide in a profile", async ({ page }) => {
    await openTab(page, "Profile");

    await expect(page.getByText("First slide")).toBeVisible();
    await expect.poll(() => readBandAt(page, 0.9)).toBe("red");
  });
});

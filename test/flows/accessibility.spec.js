import axe from "axe-core";
import { createGpsPhoto, createTruncatedJpeg } from "../helpers/photoFixtures";
import {
  choosePreset,
  confirmSave,
  expect,
  getControl,
  openApp,
  openPanel,
  openPhoto,
  pickFiles,
  pressButton,
  test,
} from "./support";
import { sharePhotos } from "./support/standIns";

test.use({ contextOptions: { reducedMotion: "reduce" } });

/** Fails the test, without stopping it, on what axe rates serious or critical on the current screen. */
async function expectAccessible(page, screenName) {
  const findViolations = () =>
    page.evaluate(async () => {
      const { violations } = await window.axe.run({
        resultTypes: ["violations"],
      });
      return violations
        .filter(({ impact }) => ["serious", "critical"].includes(impact))
        .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
    });
  // Polled, because text has a low contrast while it fades in.
  await expect
    .configure({ soft: true })
    .poll(findViolations, { message: screenName })
    .toEqual([]);
}

test.beforeEach(async ({ page }) => {
  await page.addInitScript(axe.source);
  await openApp(page);
});

test("axe finds nothing serious in the Editor and its panels", async ({
  page,
}) => {
  await openPhoto(page, await createGpsPhoto());
  await choosePreset(page, "Instagram Story 9:16 1080×1920");
  for (const name of ["Preset", "Watermark", "Colour", "Metadata", "Border"]) {
    await openPanel(page, name);
    await expectAccessible(page, name);
  }
  await pressButton(page, "Custom stroke colour");
  await expectAccessible(page, "Color picker");
  await pressButton(page, "Close");
  await expectAccessible(page, "Discard dialog");
});

test("axe finds nothing serious from an empty Home, through a save, to its recent edit", async ({
  page,
}) => {
  await expectAccessible(page, "Empty Home");
  await openPhoto(page, await createGpsPhoto());
  await pressButton(page, "Save");
  await pressButton(page, "More sizes");
  await expectAccessible(page, "Export sheet");
  await confirmSave(page, 1);
  await expectAccessible(page, "Toast");
  await pressButton(page, "Close");
  await expectAccessible(page, "Home");
});

test("axe finds nothing serious in the tablet Editor", async ({ page }) => {
  await page.setViewportSize({ width: 1194, height: 834 });
  await openPhoto(page, await createGpsPhoto());
  await expectAccessible(page, "Tablet Editor");
});

test("axe finds nothing serious in Preview", async ({ page }) => {
  await openPhoto(page, await createGpsPhoto());
  await pressButton(page, "Preview");
  for (const name of [
    "Final",
    "Profile",
    "Feed",
    "Immersive",
    "Masonry",
    "Watch",
  ]) {
    await getControl(page, "tab", name).click();
    await expectAccessible(page, name);
  }
});

test("axe finds nothing serious in Batch", async ({ page }) => {
  await pickFiles(page, "Batch", [
    await createGpsPhoto(),
    await createTruncatedJpeg(),
  ]);
  await expect(getControl(page, "button", "Start batch")).toBeEnabled();
  await expectAccessible(page, "Batch");
  await pressButton(page, "Start batch");
  await getControl(page, "button", "Details").waitFor();
  await expectAccessible(page, "Batch result");
  await pressButton(page, "Details");
  await expectAccessible(page, "Batch details");
});

test("axe finds nothing serious on the Share screen", async ({ page }) => {
  await sharePhotos(page, [await createGpsPhoto()]);
  await expect(getControl(page, "button", "Edit")).toBeEnabled();
  await expectAccessible(page, "Share");
});

test("axe finds nothing serious in Unlock, Settings and a document", async ({
  page,
}) => {
  await pressButton(page, "Unlock");
  await expectAccessible(page, "Unlock");
  await pressButton(page, "Back");
  await pressButton(page, "Settings");
  await expectAccessible(page, "Settings");
  await page.getByText("Privacy policy").click();
  await expectAccessible(page, "Privacy policy");
});

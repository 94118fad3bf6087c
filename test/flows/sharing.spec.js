import { createSolidPhoto } from "../helpers/photoFixtures";
import {
  chooseOption,
  expect,
  getControl,
  openApp,
  openPhoto,
  pickFiles,
  pressButton,
  savePhoto,
  test,
} from "./support";
import { readSizeText } from "./support/measurements";
import { pressDevButton, sharePhotos } from "./support/standIns";

const getThumbnails = (page) => getControl(page, "img", "Shared photo");

let photo;

test.beforeEach(async ({ page }) => {
  photo = await createSolidPhoto({ width: 320, height: 240 });
  await openApp(page);
});

test("a share that starts the app opens its photo in the Editor", async ({
  page,
}) => {
  await sharePhotos(page, [photo], { isColdStart: true });
  await pressButton(page, "Edit");
  expect(await readSizeText(await savePhoto(page))).toBe("320×240");
});

test("the same photo shared twice opens twice", async ({ page }) => {
  await sharePhotos(page, [photo]);
  await pressButton(page, "Edit");
  await pressButton(page, "Close");

  await sharePhotos(page, [photo]);
  await pressButton(page, "Edit");

  await expect(getControl(page, "img", "Crop area")).toBeVisible();
});

test("several shared files become a batch that counts the unreadable one", async ({
  page,
}) => {
  await sharePhotos(page, [photo, "not a photo", photo]);
  await expect(getThumbnails(page)).toHaveCount(2);

  await pressButton(page, "Batch");
  await pressButton(page, "Start batch");

  await expect(page.getByText("Saved 2 · Failed 1 · Skipped 0")).toBeVisible();
});

test.describe("a share over unsaved edits", () => {
  test.beforeEach(async ({ page }) => {
    await openPhoto(page, await createSolidPhoto({ width: 200, height: 100 }));
    await pressButton(page, "Rotate");
    await sharePhotos(page, [photo]);
    await pressButton(page, "Edit");
  });

  test("loses neither when the user keeps editing", async ({ page }) => {
    await pressButton(page, "Keep editing");
    await expect(getThumbnails(page)).toBeVisible();
    await pressButton(page, "Back");
    expect(await readSizeText(await savePhoto(page))).toBe("100×200");
  });

  test("replaces the edit when the user discards it", async ({ page }) => {
    await pressButton(page, "Discard");
    expect(await readSizeText(await savePhoto(page))).toBe("320×240");
  });
});

test("a share that arrives during Close's question survives Discard", async ({
  page,
}) => {
  await openPhoto(page, await createSolidPhoto({ width: 200, height: 100 }));
  await pressButton(page, "Rotate");
  await pressButton(page, "Close");
  await sharePhotos(page, [photo]);
  await page.getByText("Shared with Matboard").waitFor();

  await pressButton(page, "Discard");
  await pressButton(page, "Edit");

  await expect(page.getByTestId("output-size")).toHaveText("320×240");
});

test("a share over a changed batch asks once before it replaces the batch", async ({
  page,
}) => {
  await pickFiles(page, "Batch", [photo, photo]);
  await chooseOption(page, "Social optimized");
  await sharePhotos(page, [photo]);

  await pressButton(page, "Edit");
  await pressButton(page, "Discard");

  await expect(getControl(page, "img", "Crop area")).toBeVisible();
});

test("a share during a running batch waits for the batch to finish", async ({
  page,
}) => {
  await pickFiles(page, "Batch", Array(30).fill(photo));
  await pressButton(page, "Start batch");

  await sharePhotos(page, [photo]);

  await expect(page.getByText("will open when saving finishes")).toBeVisible();
  await expect(getThumbnails(page)).toBeVisible({ timeout: 120_000 });
  await pressButton(page, "Back");
  await expect(page.getByText("Saved 30 · Failed 0 · Skipped 0")).toBeVisible();
});

test("a share with no items shows a message", async ({ page }) => {
  await page.evaluate(() =>
    window.dispatchEvent(new CustomEvent("matboard:share", { detail: [] })),
  );
  await expect(page.getByRole("alertdialog")).toContainText(
    "no photos to open",
  );
});

test("a share with only a link shows a message and never requests the link", async ({
  page,
}) => {
  const requestedUrls = [];
  page.context().on("request", (request) => requestedUrls.push(request.url()));

  await pressDevButton(page, "Only a link");

  await expect(page.getByRole("alertdialog")).toContainText(
    "no photos to open",
  );
  expect(requestedUrls.filter((url) => url.includes("shared-link"))).toEqual(
    [],
  );
});

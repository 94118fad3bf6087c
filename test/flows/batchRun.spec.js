import {
  createGpsPhoto,
  createSolidPhoto,
  createTruncatedJpeg,
} from "../helpers/photoFixtures";
import {
  chooseOption,
  collectSavedFiles,
  expect,
  getControl,
  openApp,
  pickFiles,
  pressButton,
  test,
} from "./support";
import { getResultLine, startBatch } from "./support/batch";
import { readSizeText } from "./support/measurements";
import { listStoredFiles } from "./support/storedFiles";

// Enough photos for the run to outlast a few taps.
const LONG_BATCH_SIZE = 50;

let photo;

test.beforeEach(async ({ page }) => {
  photo = await createGpsPhoto({ width: 400, height: 200 });
  await openApp(page);
});

async function toggleFullStorage(page) {
  await pressButton(page, "Dev panel");
  await getControl(page, "checkbox", "Storage full").click();
  await pressButton(getControl(page, "dialog", "Stand-ins"), "Done");
}

test("a free batch with a corrupt and a 20 MP photo ends as Saved 3 · Failed 1 · Skipped 1", async ({
  page,
}) => {
  const largePhoto = await createSolidPhoto({ width: 5472, height: 3648 });
  await pickFiles(page, "Batch", [
    photo,
    await createTruncatedJpeg(),
    photo,
    largePhoto,
    photo,
  ]);
  await chooseOption(page, "Original full size");
  await expect(getControl(page, "button", "Photo 4")).toContainText(
    "Needs Pro",
  );

  await startBatch(page, 3);

  await expect(getResultLine(page)).toHaveText(
    "Saved 3 · Failed 1 · Skipped 1",
  );
  await pressButton(page, "Details");
  const details = getControl(page, "dialog", "Details");
  await expect(details).toContainText(
    "photo-2.jpgThis photo couldn't be opened.",
  );
  await expect(details).toContainText("photo-4.jpgPro required");
});

test("a photo skipped for its size can be saved at Social size", async ({
  page,
}) => {
  await pickFiles(page, "Batch", [
    photo,
    await createSolidPhoto({ width: 5000, height: 5000 }),
  ]);
  await startBatch(page, 1);
  await pressButton(page, "Details");

  const [bytes] = await collectSavedFiles(page, 1, () =>
    pressButton(page, "Save skipped at Social size"),
  );

  expect(await readSizeText(bytes)).toBe("2048×2048");
  await expect(getResultLine(page)).toHaveText(
    "Saved 2 · Failed 0 · Skipped 0",
  );
});

test("Details retries the photos that failed on a full disk", async ({
  page,
}) => {
  await pickFiles(page, "Batch", [photo, photo]);
  await expect(getControl(page, "button", "Start batch")).toBeEnabled();
  await toggleFullStorage(page);
  await pressButton(page, "Start batch");
  await expect(getResultLine(page)).toHaveText(
    "Saved 0 · Failed 2 · Skipped 0",
  );
  await toggleFullStorage(page);

  await pressButton(page, "Details");
  await expect(page.getByText("This device is out of storage.")).toHaveCount(2);
  await pressButton(page, "Retry failed");

  await expect(getResultLine(page)).toHaveText(
    "Saved 2 · Failed 0 · Skipped 0",
  );
});

test("the result shows on a small phone whose panel was open at the start", async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await pickFiles(page, "Batch", [photo]);
  await pressButton(page, "Border");

  await startBatch(page, 1);

  await expect(getResultLine(page)).toBeInViewport();
});

test("a double tap on Start batch does not cancel it", async ({ page }) => {
  await pickFiles(page, "Batch", Array(10).fill(photo));

  await getControl(page, "button", "Start batch").dblclick();

  await expect(getResultLine(page)).toHaveText(
    "Saved 10 · Failed 0 · Skipped 0",
  );
});

test.describe("while a batch runs", () => {
  test.beforeEach(async ({ page }) => {
    await pickFiles(page, "Batch", Array(LONG_BATCH_SIZE).fill(photo));
    await pressButton(page, "Start batch");
  });

  test("Cancel skips the rest, which can be saved afterwards with no photo twice", async ({
    page,
  }) => {
    await pressButton(page, "Cancel");
    const resultText = await getResultLine(page).textContent();
    const [savedCount, failedCount, skippedCount] = resultText
      .match(/\d+/g)
      .map(Number);
    expect([savedCount + skippedCount, failedCount]).toEqual([
      LONG_BATCH_SIZE,
      0,
    ]);

    await pressButton(page, "Details");
    await expect(page.getByText("Cancelled")).toHaveCount(skippedCount);
    await collectSavedFiles(page, skippedCount, async () => {
      await pressButton(page, "Save skipped");
      await page
        .getByText(`Saved ${LONG_BATCH_SIZE} · Failed 0 · Skipped 0`)
        .waitFor();
    });
  });

  test("Back asks, and stopping leaves no copy of a photo", async ({
    page,
  }) => {
    await pressButton(page, "Back");
    await expect(page.getByText("Stop this batch?")).toBeVisible();
    await pressButton(page, "Stop");

    await expect(page.getByText("No recent edits yet")).toBeVisible();
    await expect.poll(() => listStoredFiles(page)).toEqual([]);
  });
});

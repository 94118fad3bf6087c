import { readTags } from "../helpers/inspectImage";
import { createGpsPhoto, createSolidPhoto } from "../helpers/photoFixtures";
import {
  expect,
  getControl,
  openApp,
  openPhoto,
  pressButton,
  savePhoto,
  test,
} from "./support";
import { readSizeText } from "./support/measurements";
import { dragPhotos, dropPhotos } from "./support/standIns";

let photo;

test.beforeEach(async ({ page }) => {
  photo = await createGpsPhoto({ width: 320, height: 240 });
  await openApp(page);
});

test("the drop target shows only while a drag is over the window", async ({
  page,
}) => {
  const endDrag = await dragPhotos(page, [photo]);
  await expect(page.getByText("Drop to open")).toBeVisible();
  await endDrag("dragleave");
  await expect(page.getByText("Drop to open")).toBeHidden();
});

test("a dropped photo keeps its camera and date in the export", async ({
  page,
}) => {
  await dropPhotos(page, [photo]);
  expect(await readTags(await savePhoto(page))).toMatchObject({
    Model: "Canon EOS R5",
    DateTimeOriginal: "2024:05:17 14:30:05",
  });
});

test("several dropped photos open in Batch", async ({ page }) => {
  await dropPhotos(page, [photo, photo]);
  await expect(getControl(page, "button", "Start batch")).toBeEnabled();
});

test("a drop on the Editor asks before it replaces unsaved edits", async ({
  page,
}) => {
  await openPhoto(page, await createSolidPhoto());
  await pressButton(page, "Rotate");

  await dropPhotos(page, [photo]);
  await pressButton(page, "Discard");

  await expect(getControl(page, "button", "Undo")).toBeDisabled();
  expect(await readSizeText(await savePhoto(page))).toBe("320×240");
});

test("a dropped document shows a message", async ({ page }) => {
  await dropPhotos(page, [Buffer.from("Notes")], "text/plain");
  await expect(page.getByRole("alertdialog")).toContainText(
    "no photos to open",
  );
});

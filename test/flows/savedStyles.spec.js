import { createGradientPhoto } from "../helpers/photoFixtures";
import {
  chooseOption,
  expect,
  getControl,
  openApp,
  openPanel,
  openPhoto,
  pickFiles,
  pressButton,
  savePhoto,
  setDial,
  test,
} from "./support";
import { startBatch } from "./support/batch";

const getNameField = (page) => getControl(page, "textbox", "Style name");

let photo;

// Every test starts in an unsaved edit whose border and watermark are the style "Studio".
test.beforeEach(async ({ page }) => {
  photo = await createGradientPhoto({ width: 400, height: 300 });
  await openApp(page);
  await openPhoto(page, photo);
  await openPanel(page, "Watermark");
  await getControl(page, "textbox", "Watermark text").fill("© Zoë");
  await openPanel(page, "Border");
  await setDial(page, "Thickness", 2);
  await pressButton(page, "New style");
  await getNameField(page).fill("Studio");
  await pressButton(page, "Save style");
});

test("a saved style gives a batch, after a restart, the file that the editor saves", async ({
  page,
}) => {
  await expect(getControl(page, "radio", "Studio")).toBeChecked();
  await openApp(page);
  await pickFiles(page, "Batch", [photo]);
  await openPanel(page, "Border");
  await chooseOption(page, "Studio");
  const [batchBytes] = await startBatch(page, 1);
  await pressButton(page, "Done");

  await pressButton(page, "Resume");
  expect(batchBytes.equals(await savePhoto(page))).toBe(true);
});

test("applying a style is one undo step", async ({ page }) => {
  await chooseOption(page, "Darkroom");
  await expect(getControl(page, "button", "Colour, active")).toBeVisible();

  await pressButton(page, "Undo");

  await expect(getControl(page, "radio", "Studio")).toBeChecked();
});

test("a name that is taken is refused beside the field", async ({ page }) => {
  await pressButton(page, "New style");
  await getNameField(page).fill(" studio ");
  await pressButton(page, "Save style");
  await expect(
    page.getByText("There is already a style with this name."),
  ).toBeVisible();
});

test("a style is renamed", async ({ page }) => {
  await pressButton(page, "Manage styles");
  await pressButton(page, "Rename Studio");
  await getNameField(page).fill("Prints");
  await pressButton(page, "Rename");
  await pressButton(page, "Dismiss");

  await expect(getControl(page, "radio", "Prints")).toBeChecked();
});

test("deleting a style leaves the edit as it is", async ({ page }) => {
  await pressButton(page, "Manage styles");
  await pressButton(page, "Delete Studio");
  await pressButton(page, "Delete");

  await expect(getControl(page, "button", "Watermark, active")).toBeVisible();
  await expect(getControl(page, "radio", "Studio")).toHaveCount(0);
});

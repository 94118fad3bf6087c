import { createSolidPhoto } from "../helpers/photoFixtures";
import {
  collectSavedFiles,
  expect,
  getControl,
  openApp,
  openPanel,
  openPhoto,
  pressButton,
  test,
} from "./support";
import { readSizeText } from "./support/measurements";

async function readSizeSavedBy(page, shortcut) {
  const [bytes] = await collectSavedFiles(page, 1, () =>
    page.keyboard.press(shortcut),
  );
  return readSizeText(bytes);
}

async function typeWatermark(page) {
  await openPanel(page, "Watermark");
  const textField = getControl(page, "textbox", "Watermark text");
  await textField.press("A");
  return textField;
}

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await openPhoto(page, await createSolidPhoto({ width: 200, height: 100 }));
  await pressButton(page, "Rotate");
});

for (const modifier of ["Meta", "Control"]) {
  test(`${modifier}+Z undoes, and ${modifier}+S saves at once`, async ({
    page,
  }) => {
    await page.keyboard.press(`${modifier}+z`);
    expect(await readSizeSavedBy(page, `${modifier}+s`)).toBe("200×100");
  });
}

test("⇧⌘Z redoes", async ({ page }) => {
  await pressButton(page, "Undo");
  await page.keyboard.press("Meta+Shift+Z");
  expect(await readSizeSavedBy(page, "Meta+s")).toBe("100×200");
});

test("⌘P opens Preview while a text field has the focus", async ({ page }) => {
  await typeWatermark(page);
  await page.keyboard.press("Meta+p");
  await expect(page.getByRole("tab", { name: "Final" })).toBeVisible();
});

test("⌘Z undoes an edit again after typing", async ({ page }) => {
  const textField = await typeWatermark(page);
  await textField.blur();

  await page.keyboard.press("Meta+z");

  await expect(textField).toHaveValue("");
  await expect(getControl(page, "button", "Redo")).toBeEnabled();
});

test("a focused text field keeps its own undo", async ({ page }) => {
  const textField = await typeWatermark(page);

  await page.keyboard.press("ControlOrMeta+z");

  await expect(textField).toHaveValue("");
  await expect(getControl(page, "button", "Redo")).toBeDisabled();
});

test("⌘Z does nothing while Preview covers the Editor", async ({ page }) => {
  await pressButton(page, "Preview");
  await page.getByRole("tab", { name: "Final" }).waitFor();

  await page.keyboard.press("Meta+z");

  await pressButton(page, "Back");
  await expect(getControl(page, "button", "Undo")).toBeEnabled();
});

test("shortcuts do nothing while a size is being adjusted", async ({
  page,
}) => {
  await pressButton(page, "Save");
  await pressButton(page, "Adjust Original 100×200");

  await page.keyboard.press("Meta+z");

  await pressButton(page, "Done");
  expect(await readSizeSavedBy(page, "Meta+s")).toBe("100×200");
});

for (const key of ["Space", "Enter"]) {
  test(`${key} toggles a focused switch`, async ({ page }) => {
    await openPanel(page, "Border");

    await getControl(page, "switch", "Show border").press(key);

    await expect(getControl(page, "switch", "Show border")).toBeChecked();
  });
}

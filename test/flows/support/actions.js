import { expect } from "@playwright/test";
import { escapeRegExp } from "es-toolkit";
import { readFile } from "node:fs/promises";

/** The control of `role` whose name is `name`, alone or followed by a state such as ", active". */
export function getControl(page, role, name) {
  return page.getByRole(role, {
    name: new RegExp(`^${escapeRegExp(name)}($|,)`),
  });
}

export function pressButton(page, name) {
  return getControl(page, "button", name).click();
}

export function chooseOption(page, name) {
  return getControl(page, "radio", name).click();
}

/** `query` steers the stand-ins, for example "?pro=1". */
export async function openApp(page, query = "") {
  await page.goto(`/${query}`);
  await getControl(page, "button", "Open photo").waitFor();
}

/** Presses `buttonName` and answers the file chooser. Each of `photos` is a file's bytes. */
export async function pickFiles(page, buttonName, photos) {
  const [chooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    pressButton(page, buttonName),
  ]);
  await chooser.setFiles(
    photos.map((bytes, index) => ({
      name: `photo-${index + 1}.jpg`,
      mimeType: "image/jpeg",
      buffer: Buffer.from(bytes),
    })),
  );
}

export async function openPhoto(page, bytes) {
  await pickFiles(page, "Open photo", [bytes]);
  await getControl(page, "img", "Crop area").waitFor();
}

export async function openPanel(page, name) {
  const button = getControl(page, "button", name);
  if ((await button.getAttribute("aria-expanded")) !== "true")
    await button.click();
}

export async function choosePreset(page, label) {
  await openPanel(page, "Preset");
  await chooseOption(page, label);
}

/** Steps a dial to `value` with the arrow keys. */
export async function setDial(page, name, value) {
  const dial = getControl(page, "slider", name);
  const readDistance = async () =>
    value - Number(await dial.getAttribute("aria-valuenow"));
  const direction = Math.sign(await readDistance());
  while ((await readDistance()) * direction > 0)
    await dial.press(direction > 0 ? "ArrowRight" : "ArrowLeft");
  await expect(dial).toHaveAttribute("aria-valuenow", String(value));
}

/** Runs `action`, and resolves to the bytes of the `fileCount` files that it saves, in order. */
export async function collectSavedFiles(page, fileCount, action) {
  const downloads = [];
  const recordDownload = (download) => downloads.push(download);
  page.on("download", recordDownload);
  await action();
  await expect
    .poll(() => downloads.length, { timeout: 120_000 })
    .toBe(fileCount);
  page.off("download", recordDownload);
  return Promise.all(
    downloads.map(async (download) => readFile(await download.path())),
  );
}

/** Presses Save to Photos in the open export sheet, and waits for the confirmation. */
export async function confirmSave(page, fileCount) {
  return collectSavedFiles(page, fileCount, async () => {
    await pressButton(page, "Save to Photos");
    await getControl(page, "dialog", "Export").waitFor({
      state: "hidden",
      timeout: 120_000,
    });
  });
}

/** Saves through the export sheet and resolves to the file's bytes. `tier` and `format` are control names. */
export async function savePhoto(page, { tier, format } = {}) {
  await pressButton(page, "Save");
  if (tier) await chooseOption(page, tier);
  if (format) await chooseOption(page, format);
  const [bytes] = await confirmSave(page, 1);
  return bytes;
}

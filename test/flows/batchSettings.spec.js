import { getColorDistance, readTags } from "../helpers/inspectImage";
import { createGpsPhoto } from "../helpers/photoFixtures";
import {
  chooseOption,
  choosePreset,
  expect,
  getControl,
  openApp,
  openPanel,
  pickFiles,
  pressButton,
  setDial,
  test,
} from "./support";
import { getResultLine, startBatch } from "./support/batch";
import { dragMouse, getBoxPoint, getFrameBox } from "./support/gestures";
import {
  readColorAt,
  readQuarterAt,
  readSizeText,
} from "./support/measurements";

const SQUARE_PRESET = "Instagram Square 1:1 1080×1080";

let photo;

test.beforeEach(async ({ page }) => {
  photo = await createGpsPhoto({ width: 400, height: 200 });
  await openApp(page);
});

/** Drags a photo sideways under its frame. `from` and `to` are fractions of the frame's width. */
async function dragPhotoCrop(page, tileName, { from, to }) {
  await pressButton(page, tileName);
  const frameBox = await getFrameBox(page);
  await dragMouse(page, getBoxPoint(frameBox, from), {
    x: (to - from) * frameBox.width,
    y: 0,
  });
  await pressButton(page, "Done");
}

test("a fresh install frames a whole batch with the editor's Border panel", async ({
  page,
}) => {
  await pickFiles(page, "Batch", [photo, photo]);
  await openPanel(page, "Border");
  await setDial(page, "Thickness", 3);
  await chooseOption(page, "PNG");

  for (const bytes of await startBatch(page, 2)) {
    expect(
      getColorDistance(await readColorAt(bytes, 0.25, 0.01), [255, 255, 255]),
    ).toBe(0);
  }
});

test("a change of the watermark's layout shows on the second photo", async ({
  page,
}) => {
  await pickFiles(page, "Batch", [photo, photo]);
  const thumbnail = getControl(page, "button", "Photo 2").locator("img").last();
  const plainSource = await thumbnail.getAttribute("src");
  await openPanel(page, "Watermark");
  await getControl(page, "textbox", "Watermark text").fill("© Zoë");
  await expect(thumbnail).not.toHaveAttribute("src", plainSource);
  const singleMarkSource = await thumbnail.getAttribute("src");

  await chooseOption(page, "Tiled diagonal");

  await expect(thumbnail).not.toHaveAttribute("src", singleMarkSource);
});

test("the files hold the metadata that the screen says", async ({ page }) => {
  await pickFiles(page, "Batch", [photo]);
  await expect(
    page.getByText("Keeps camera and date. Location is removed."),
  ).toBeVisible();

  const [bytes] = await startBatch(page, 1);

  const tags = await readTags(bytes);
  expect(tags.Make).toBe("Canon");
  expect(tags.latitude).toBeUndefined();
});

test("a tap adjusts one photo's crop", async ({ page }) => {
  await pickFiles(page, "Batch", [photo, photo]);
  await choosePreset(page, SQUARE_PRESET);
  await dragPhotoCrop(page, "Photo 1", { from: 0.05, to: 0.95 });
  await dragPhotoCrop(page, "Photo 2", { from: 0.95, to: 0.05 });

  const [firstBytes, secondBytes] = await startBatch(page, 2);

  expect(await readQuarterAt(firstBytes, 0.8, 0.25)).toBe("topLeft");
  expect(await readQuarterAt(secondBytes, 0.2, 0.25)).toBe("topRight");
});

test("a photo that is taken out is not counted", async ({ page }) => {
  await pickFiles(page, "Batch", [photo, photo]);
  await pressButton(page, "Photo 1");
  await pressButton(page, "Remove");

  await startBatch(page, 1);

  await expect(getResultLine(page)).toHaveText(
    "Saved 1 · Failed 0 · Skipped 0",
  );
});

test("taking out the last photo returns to Home", async ({ page }) => {
  await pickFiles(page, "Batch", [photo]);
  await chooseOption(page, "PNG");
  await pressButton(page, "Photo 1");
  await pressButton(page, "Remove");
  await expect(page.getByText("No recent edits yet")).toBeVisible();
});

test("More sizes saves each photo in every ticked size", async ({ page }) => {
  await pickFiles(page, "Batch", [photo, photo]);
  await choosePreset(page, SQUARE_PRESET);
  await openPanel(page, "More sizes");
  await getControl(
    page,
    "checkbox",
    "Instagram Portrait 4:5 1080×1350",
  ).click();

  const sizes = await Promise.all(
    (await startBatch(page, 4)).map(readSizeText),
  );

  expect(sizes).toEqual(["200×200", "160×200", "200×200", "160×200"]);
});

import { range } from "es-toolkit";
import {
  getColorDistance,
  getMeanDifference,
  getPixel,
  readPixels,
} from "../helpers/inspectImage";
import { createSolidPhoto } from "../helpers/photoFixtures";
import {
  chooseOption,
  choosePreset,
  confirmSave,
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
import { dragMouse, getBoxPoint } from "./support/gestures";
import { captureFrame, readColorAt } from "./support/measurements";

const PHOTO_COLOR = [40, 90, 140];

for (const [shortSide, expectedWidth] of [
  [1000, 20],
  [4000, 80],
]) {
  test(`a 2% border is ${expectedWidth} px on a short side of ${shortSide} px`, async ({
    page,
  }) => {
    await openApp(page, "?pro=1");
    await openPhoto(
      page,
      await createSolidPhoto({
        width: shortSide + 200,
        height: shortSide,
        color: PHOTO_COLOR,
      }),
    );
    await openPanel(page, "Border");
    await setDial(page, "Thickness", 2);

    const pixels = await readPixels(
      await savePhoto(page, { tier: "Original full size" }),
    );

    expect(
      range(200).findIndex((x) => getPixel(pixels, x, shortSide / 2)[0] < 150),
    ).toBe(expectedWidth);
  });
}

test.describe("with a photo open", () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page);
    await openPhoto(
      page,
      await createSolidPhoto({
        width: 800,
        height: 600,
        color: PHOTO_COLOR,
        format: "png",
      }),
    );
  });

  async function dragBrightness(page, distance) {
    await openPanel(page, "Colour");
    const dial = getControl(page, "slider", "Brightness");
    await dragMouse(page, getBoxPoint(await dial.boundingBox(), 0.9), {
      x: -distance,
      y: 0,
    });
    await expect(dial).not.toHaveAttribute("aria-valuenow", "0");
    return dial;
  }

  async function measureColorChange(page) {
    return getColorDistance(
      await readColorAt(await captureFrame(page), 0.5, 0.5),
      PHOTO_COLOR,
    );
  }

  test("one drag of a dial is one undo step", async ({ page }) => {
    const dial = await dragBrightness(page, 150);
    await pressButton(page, "Undo");

    await expect(dial).toHaveAttribute("aria-valuenow", "0");
  });

  test("a double tap resets a dial", async ({ page }) => {
    const dial = await dragBrightness(page, 150);
    await dial.dblclick();

    await expect(dial).toHaveAttribute("aria-valuenow", "0");
  });

  test("Colour is marked active until Reset all", async ({ page }) => {
    await dragBrightness(page, 150);
    await expect(getControl(page, "button", "Colour")).toHaveAccessibleName(
      "Colour, active",
    );
    await pressButton(page, "Reset all");

    await expect(getControl(page, "button", "Colour")).toHaveAccessibleName(
      "Colour",
    );
  });

  test("holding the photo shows it as it was", async ({ page }) => {
    await dragBrightness(page, 250);
    await expect.poll(() => measureColorChange(page)).toBeGreaterThan(20);
    await getControl(page, "img", "Crop area").hover();
    await page.mouse.down();

    await expect.poll(() => measureColorChange(page)).toBeLessThan(3);
  });

  test("typing switches the watermark on, and one tap switches it off", async ({
    page,
  }) => {
    await openPanel(page, "Watermark");
    await getControl(page, "textbox", "Watermark text").fill("Matboard");
    await expect(getControl(page, "button", "Watermark")).toHaveAccessibleName(
      "Watermark, active",
    );
    await getControl(page, "switch", "Show watermark").click();

    await expect(getControl(page, "button", "Watermark")).toHaveAccessibleName(
      "Watermark",
    );
  });

  test("a typed word is one undo step", async ({ page }) => {
    await openPanel(page, "Watermark");
    await getControl(page, "textbox", "Watermark text").pressSequentially(
      "Mat",
    );
    await pressButton(page, "Undo");

    await expect(getControl(page, "textbox", "Watermark text")).toHaveValue("");
  });

  test("a logo is drawn at the chosen grid position", async ({ page }) => {
    await openPanel(page, "Watermark");
    await pickFiles(page, "Add logo", [
      await createSolidPhoto({ color: [255, 0, 0], format: "png" }),
    ]);
    await getControl(page, "button", "Remove logo").waitFor();
    await chooseOption(page, "Centre");

    const [red] = await readColorAt(await savePhoto(page), 0.5, 0.5);

    expect(red).toBeGreaterThan(200);
  });

  test("Fit with colour pads with a color typed as a hex code", async ({
    page,
  }) => {
    await choosePreset(page, "Instagram Story 9:16 1080×1920");
    await chooseOption(page, "Fit with colour");
    await pressButton(page, "Custom background colour");
    await getControl(page, "textbox", "Hex code").fill("#12ab34");

    expect(
      await readColorAt(await savePhoto(page, { format: "PNG" }), 0.5, 0.05),
    ).toEqual([0x12, 0xab, 0x34, 255]);
  });
});

test("a watermark in several scripts is the same on every slide of a carousel", async ({
  page,
}) => {
  await openApp(page);
  await openPhoto(
    page,
    await createSolidPhoto({
      width: 1200,
      height: 400,
      color: PHOTO_COLOR,
      format: "png",
    }),
  );
  await choosePreset(page, "Instagram Square 1:1 1080×1080");
  await openPanel(page, "Watermark");
  await getControl(page, "textbox", "Watermark text").fill(
    "© Zoë 写真 مرحبا 📷",
  );
  const expectedPixels = await readPixels(
    await savePhoto(page, { tier: "Social optimized", format: "PNG" }),
  );
  await openPanel(page, "Preset");
  await pressButton(page, "More slides");
  await pressButton(page, "More slides");
  await pressButton(page, "Save");

  const slides = await confirmSave(page, 3);

  for (const bytes of slides) {
    expect(
      getMeanDifference(await readPixels(bytes), expectedPixels),
    ).toBeLessThan(0.05);
  }
});

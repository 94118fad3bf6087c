import { minBy, range } from "es-toolkit";
import sharp from "sharp";
import { getMeanDifference, readPixels } from "../helpers/inspectImage";
import { CAMERA_EXIF, createGradientPhoto } from "../helpers/photoFixtures";
import {
  chooseOption,
  choosePreset,
  expect,
  getControl,
  openApp,
  openPanel,
  openPhoto,
  pressButton,
  savePhoto,
  setDial,
  test,
} from "./support";
import {
  getBoxPoint,
  getFrameBox,
  startMouseDrag,
  startTwoFingerTouch,
} from "./support/gestures";
import { captureFrame } from "./support/measurements";

const MAX_SHIFT = 3;

test.use({ deviceScaleFactor: 2, hasTouch: true });

test.beforeEach(async ({ page }) => {
  // React reports each commit to this hook, in production builds too.
  await page.addInitScript(() => {
    window.commitCount = 0;
    window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
      supportsFiber: true,
      renderers: new Map(),
      inject: () => 1,
      onCommitFiberRoot: () => {
        window.commitCount += 1;
        window.lastCommitTime = performance.now();
      },
    };
  });
  await openApp(page);
  await openPhoto(
    page,
    await createGradientPhoto({
      width: 1600,
      height: 1200,
      exif: CAMERA_EXIF,
      iccProfile: "p3",
    }),
  );
});

async function addDiagonalTiles(page) {
  await openPanel(page, "Watermark");
  await getControl(page, "textbox", "Watermark text").fill("© Matboard");
  await chooseOption(page, "Tiled diagonal");
}

/** Closes the Watermark panel, and resolves to a screenshot of the frame and the saved file at the same size. */
async function captureScreenAndFile(page) {
  await pressButton(page, "Watermark");
  const savedBytes = await savePhoto(page);
  await getControl(page, "button", "Open Photos").waitFor({ state: "hidden" });
  const screenBytes = await captureFrame(page);
  const { width, height } = await sharp(screenBytes).metadata();
  return {
    screenBytes,
    fileBytes: await sharp(savedBytes)
      .resize(width, height, { fit: "fill" })
      .png()
      .toBuffer(),
  };
}

async function readShiftedPixels(bytes, { x, y }) {
  const { width, height } = await sharp(bytes).metadata();
  const region = {
    left: MAX_SHIFT + x,
    top: MAX_SHIFT + y,
    width: width - 2 * MAX_SHIFT,
    height: height - 2 * MAX_SHIFT,
  };
  return readPixels(await sharp(bytes).extract(region).toBuffer());
}

/** The offset in pixels at which the file matches the screen best. */
async function findBestShift({ screenBytes, fileBytes }) {
  const screenPixels = await readShiftedPixels(screenBytes, { x: 0, y: 0 });
  const offsets = range(-MAX_SHIFT, MAX_SHIFT + 1);
  const shifts = offsets.flatMap((x) => offsets.map((y) => ({ x, y })));
  for (const shift of shifts)
    shift.difference = getMeanDifference(
      screenPixels,
      await readShiftedPixels(fileBytes, shift),
    );
  return minBy(shifts, (shift) => shift.difference);
}

async function countCommits(page, action) {
  // Renders that follow the previous step, such as a panel's layout, must not be counted.
  await page.waitForFunction(
    () => performance.now() - window.lastCommitTime > 1000,
  );
  const initialCount = await page.evaluate(() => window.commitCount);
  expect(initialCount).toBeGreaterThan(0);
  await action();
  return (await page.evaluate(() => window.commitCount)) - initialCount;
}

test("diagonal tiles at 40% opacity lie within a pixel on screen and in the saved file", async ({
  page,
}) => {
  await addDiagonalTiles(page);
  await setDial(page, "Opacity", 40);

  const { x, y } = await findBestShift(await captureScreenAndFile(page));

  expect(Math.max(Math.abs(x), Math.abs(y))).toBeLessThanOrEqual(1);
});

test("the canvas and the saved file agree within 3/255 with every feature in use", async ({
  page,
}) => {
  await choosePreset(page, "Instagram Square 1:1 1080×1080");
  await chooseOption(page, "Fit with blur");
  await setDial(page, "Straighten", 0.5);
  await pressButton(page, "Rotate");
  await pressButton(page, "Flip horizontal");
  await openPanel(page, "Border");
  await chooseOption(page, "Soft");
  await chooseOption(page, "Terracotta");
  await getControl(page, "switch", "Camera caption").click();
  await openPanel(page, "Colour");
  for (const name of ["Brightness", "Contrast", "Saturation"])
    await setDial(page, name, -8);
  await addDiagonalTiles(page);

  const { screenBytes, fileBytes } = await captureScreenAndFile(page);

  expect(
    getMeanDifference(
      await readPixels(screenBytes),
      await readPixels(fileBytes),
    ),
  ).toBeLessThan(3);
});

test("React does not render during a pinch", async ({ page }) => {
  await getControl(page, "img", "Crop area").hover();
  const center = getBoxPoint(await getFrameBox(page));

  expect(
    await countCommits(page, () =>
      startTwoFingerTouch(page, center, { scale: 4 }),
    ),
  ).toBe(0);
});

test("React does not render during the drag of a dial", async ({ page }) => {
  await openPanel(page, "Colour");
  const dial = getControl(page, "slider", "Contrast");
  // The Colour button renders when it loses the pointer and the focus, so both move first.
  await dial.hover();
  await dial.focus();
  const start = getBoxPoint(await dial.boundingBox());

  expect(
    await countCommits(page, () =>
      startMouseDrag(page, start, { x: -120, y: 0 }),
    ),
  ).toBe(0);
});

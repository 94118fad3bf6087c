import { createQuartersPhoto } from "../helpers/photoFixtures";
import {
  choosePreset,
  expect,
  getControl,
  openApp,
  openPanel,
  openPhoto,
  pressButton,
  savePhoto,
  test,
} from "./support";
import {
  dragMouse,
  getBoxPoint,
  getFrameBox,
  startTwoFingerTouch,
} from "./support/gestures";
import {
  captureFrame,
  readColorAt,
  readQuarterAt,
  readSizeText,
} from "./support/measurements";

const FULL_SIZE = "800×600";

test.use({ hasTouch: true });

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await openPhoto(page, await createQuartersPhoto({ width: 800, height: 600 }));
});

async function pinchIntoTopLeft(page) {
  const liftFingers = await startTwoFingerTouch(
    page,
    getBoxPoint(await getFrameBox(page), 0.15, 0.15),
    { scale: 6 },
  );
  await liftFingers();
  await expect(page.getByTestId("output-size")).not.toHaveText(FULL_SIZE);
}

test("a pinch zooms about the fingers", async ({ page }) => {
  await pinchIntoTopLeft(page);

  expect(await readQuarterAt(await savePhoto(page), 0.75, 0.75)).toBe(
    "topLeft",
  );
});

test("a pinch is one undo step", async ({ page }) => {
  await pinchIntoTopLeft(page);
  await pressButton(page, "Undo");

  await expect(getControl(page, "button", "Undo")).toBeDisabled();
});

test("a double tap resets the crop", async ({ page }) => {
  await pinchIntoTopLeft(page);
  await getControl(page, "img", "Crop area").dblclick();

  await expect(page.getByTestId("output-size")).toHaveText(FULL_SIZE);
});

test("a twist of 70° snaps to a quarter turn", async ({ page }) => {
  const liftFingers = await startTwoFingerTouch(
    page,
    getBoxPoint(await getFrameBox(page)),
    { degrees: 70 },
  );
  await liftFingers();

  expect(await readQuarterAt(await savePhoto(page), 0.1, 0.1)).toBe(
    "bottomLeft",
  );
});

test("the wheel zooms about the pointer", async ({ page }) => {
  const pointer = getBoxPoint(await getFrameBox(page), 0.9, 0.9);
  await page.mouse.move(pointer.x, pointer.y);
  await page.mouse.wheel(0, -700);
  await expect(page.getByTestId("output-size")).not.toHaveText(FULL_SIZE);

  expect(await readQuarterAt(await savePhoto(page), 0.1, 0.1)).toBe(
    "bottomRight",
  );
});

test("a long drag stops with the photo's edge at the frame", async ({
  page,
}) => {
  await choosePreset(page, "Instagram Story 9:16 1080×1920");
  await dragMouse(page, getBoxPoint(await getFrameBox(page), 0.1), {
    x: 260,
    y: 80,
  });

  expect(await readQuarterAt(await savePhoto(page), 0.99, 0.01)).toBe(
    "topLeft",
  );
});

test("a corner handle resizes a Free crop", async ({ page }) => {
  await choosePreset(page, "Free");
  const frame = await getFrameBox(page);
  await dragMouse(page, getBoxPoint(frame, 0, 1), {
    x: frame.width * 0.6,
    y: -frame.height * 0.6,
  });

  expect(await readQuarterAt(await savePhoto(page), 0.02, 0.98)).toBe(
    "topRight",
  );
});

test("the keyboard zooms the crop", async ({ page }) => {
  await getControl(page, "img", "Crop area").press("+");

  await expect(page.getByTestId("output-size")).toHaveText("695×521");
});

test("a 4:5 crop is still 4:5 after a turn", async ({ page }) => {
  await choosePreset(page, "Instagram Portrait 4:5 1080×1350");
  await pressButton(page, "Rotate");

  expect(await readSizeText(await savePhoto(page))).toBe("600×750");
});

test("Flip vertical saves the photo upside down", async ({ page }) => {
  await pressButton(page, "Flip vertical");

  expect(await readQuarterAt(await savePhoto(page), 0.1, 0.1)).toBe(
    "bottomLeft",
  );
});

test("flip, rotate, undo, redo shows the picture from before the undo", async ({
  page,
}) => {
  for (const name of ["Flip horizontal", "Rotate", "Undo", "Redo"])
    await pressButton(page, name);

  await expect
    .poll(async () => readQuarterAt(await captureFrame(page), 0.1, 0.1))
    .toBe("bottomRight");
});

test("straightening leaves no empty corner", async ({ page }) => {
  await openPanel(page, "Preset");
  const dial = getControl(page, "slider", "Straighten");
  await dragMouse(page, getBoxPoint(await dial.boundingBox(), 0.9), {
    x: -250,
    y: 0,
  });
  await expect(dial).not.toHaveAttribute("aria-valuenow", "0");

  const bytes = await savePhoto(page, { format: "PNG" });

  for (const [x, y] of [
    [0, 0],
    [0.999, 0],
    [0, 0.999],
    [0.999, 0.999],
  ]) {
    expect((await readColorAt(bytes, x, y))[3]).toBe(255);
  }
});

test("a custom ratio is saved exactly", async ({ page }) => {
  await choosePreset(page, "Custom");
  await getControl(page, "textbox", "Width").fill("5");
  await getControl(page, "textbox", "Height").fill("7");
  await pressButton(page, "Apply");

  expect(await readSizeText(await savePhoto(page))).toBe("425×595");
});

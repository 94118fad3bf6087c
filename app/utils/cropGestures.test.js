import { panCrop, zoomCrop } from "./cropGestures";
import { dragHandle, findHandle } from "./cropHandles";
import { flipSession } from "./orientationEdits";
import { getPixelCrop } from "./pixelCrop";
import { createSession } from "./session";

const frameRect = { x: 20, y: 50, width: 400, height: 300 };
const session = {
  ...createSession({ width: 4000, height: 3000 }),
  presetId: "free",
};
const zoomed = zoomCrop(session, frameRect, { x: 220, y: 200 }, 2);

test("a pinch keeps the pixel under the fingers still", () => {
  const crop = getPixelCrop(
    zoomCrop(session, frameRect, { x: 120, y: 125 }, 2),
  );
  expect([crop.x + crop.width / 4, crop.y + crop.height / 4]).toEqual([
    1000, 750,
  ]);
});

test("dragging the photo right moves the crop left", () => {
  expect(getPixelCrop(panCrop(zoomed, frameRect, { x: 40, y: 0 })).x).toBe(800);
});

test("dragging a mirrored photo right moves the crop right", () => {
  expect(
    getPixelCrop(
      panCrop(flipSession(zoomed, "flipH"), frameRect, { x: 40, y: 0 }),
    ).x,
  ).toBe(1200);
});

test("dragging a corner leaves the opposite corner still", () => {
  const dragged = dragHandle(
    session,
    frameRect,
    { x: -1, y: -1 },
    { x: 100, y: 50 },
  );
  expect(getPixelCrop(dragged.session)).toEqual({
    x: 1000,
    y: 500,
    width: 3000,
    height: 2500,
  });
});

test("a handle stops at the photo's edge", () => {
  const dragged = dragHandle(
    zoomed,
    frameRect,
    { x: 1, y: 0 },
    { x: 900, y: 0 },
  );
  expect(getPixelCrop(dragged.session)).toEqual({
    x: 1000,
    y: 750,
    width: 3000,
    height: 1500,
  });
});

test.each([
  [
    { x: 15, y: 55 },
    { x: -1, y: -1 },
  ],
  [
    { x: 425, y: 200 },
    { x: 1, y: 0 },
  ],
  [{ x: 200, y: 200 }, null],
  [{ x: 200, y: 5 }, null],
])("the point %o is on the handle %o", (point, expectedHandle) => {
  expect(findHandle(frameRect, point)).toEqual(expectedHandle);
});

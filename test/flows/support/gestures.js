const MOVE_STEP_COUNT = 8;

export function getFrameBox(page) {
  return page.getByTestId("crop-frame").last().boundingBox();
}

/** The point at the fractions `x` and `y` of `box`. */
export function getBoxPoint(box, x = 0.5, y = 0.5) {
  return { x: box.x + box.width * x, y: box.y + box.height * y };
}

/** Presses the mouse at `start` and moves it by `offset`, leaving the button down. */
export async function startMouseDrag(page, start, offset) {
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(start.x + offset.x, start.y + offset.y, {
    steps: MOVE_STEP_COUNT,
  });
}

export async function dragMouse(page, start, offset) {
  await startMouseDrag(page, start, offset);
  await page.mouse.up();
}

/**
 * Moves fingers through `getPoints(progress)` for progress from 0 to 1.
 * Resolves to a function that lifts them.
 */
export async function startTouch(page, getPoints) {
  const client = await page.context().newCDPSession(page);
  const dispatchTouch = (type, points) =>
    client.send("Input.dispatchTouchEvent", {
      type,
      touchPoints: points.map((point, id) => ({ ...point, id })),
    });
  await dispatchTouch("touchStart", getPoints(0));
  for (let step = 1; step <= MOVE_STEP_COUNT; step += 1) {
    await dispatchTouch("touchMove", getPoints(step / MOVE_STEP_COUNT));
  }
  return () => dispatchTouch("touchEnd", []);
}

/** Two fingers that spread by `scale` and twist by `degrees` about `center`. */
export function startTwoFingerTouch(page, center, { scale = 1, degrees = 0 }) {
  return startTouch(page, (progress) => {
    const radius = 25 * (1 + (scale - 1) * progress);
    const angle = (degrees * progress * Math.PI) / 180;
    return [-1, 1].map((sign) => ({
      x: center.x - sign * radius * Math.sin(angle),
      y: center.y + sign * radius * Math.cos(angle),
    }));
  });
}

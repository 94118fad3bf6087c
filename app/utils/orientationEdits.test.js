import { getSourceMatrix } from "./canvasLayout";
import { DIALS, setDialValue } from "./dialCatalog";
import { flipSession, rotateSession } from "./orientationEdits";
import { getOutputSize } from "./outputSize";
import { getPixelCrop, snapCropToPixels } from "./pixelCrop";
import { createSession } from "./session";
import { selectPreset } from "./sessionEdits";

const blockGrid = { stepX: 16, stepY: 16, offsetX: 0, offsetY: 0 };
const portrait = selectPreset(
  createSession({ width: 4032, height: 3024, blockGrid }),
  "instagram-portrait",
);

/** The source pixel position that the output's top-left corner shows. */
function getOutputOrigin(session) {
  const [xx, xy, x0, yx, yy, y0] = getSourceMatrix(session, {
    x: 0,
    y: 0,
    ...getOutputSize(session),
  });
  return { x: Math.abs(xx * x0 + yx * y0), y: Math.abs(xy * x0 + yy * y0) };
}

test("Rotate turns a mirrored photo clockwise on screen", () => {
  const mirrored = flipSession(
    createSession({ width: 40, height: 20 }),
    "flipH",
  );
  // The mirrored photo's bottom left, which is the source's bottom right, moves to the top left.
  expect(getOutputOrigin(rotateSession(mirrored))).toEqual({ x: 40, y: 20 });
});

test("four turns of a positioned crop lose no pixels", () => {
  let session = { ...portrait, isCropPlaced: true };
  for (let turn = 0; turn < 4; turn += 1) session = rotateSession(session);
  expect(getOutputSize(session)).toEqual(getOutputSize(portrait));
});

test("straightening and returning to 0 restores the full crop", () => {
  const tilted = setDialValue(DIALS.straighten, portrait, 20);
  expect(getOutputSize(setDialValue(DIALS.straighten, tilted, 0))).toEqual(
    getOutputSize(portrait),
  );
});

describe("a crop in the middle of a JPEG", () => {
  const cropped = snapCropToPixels({
    ...portrait,
    presetId: "free",
    cropRect: { x: 0.21, y: 0.17, w: 0.3, h: 0.41 },
  });
  const orientations = [0, 90, 180, 270].flatMap((rotation) =>
    [false, true].flatMap((flipH) =>
      [false, true].map((flipV) => ({ rotation, flipH, flipV })),
    ),
  );

  test.each(orientations)(
    "starts its output on the block grid with %o",
    (orientation) => {
      const { x, y } = getOutputOrigin(
        snapCropToPixels({ ...cropped, ...orientation }),
      );
      expect([x % 16, y % 16]).toEqual([0, 0]);
    },
  );

  test("returns to its position when flipped twice", () => {
    expect(
      getPixelCrop(flipSession(flipSession(cropped, "flipH"), "flipH")),
    ).toEqual(getPixelCrop(cropped));
  });
});

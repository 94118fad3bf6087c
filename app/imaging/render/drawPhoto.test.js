import { range } from "es-toolkit";

import { getPixel } from "../../../test/helpers/inspectImage";
import {
  createRenderer,
  expectColor,
  expectWithin,
  measureBrightPixels,
  SKIA_VARIANTS,
} from "../../../test/helpers/renderFixtures";

const getPatternColor = (x, y) => [
  (x * 73) % 256,
  (y * 151) % 256,
  (x * y) % 256,
];

function listPixels({ width, height }, getColor) {
  return range(height).flatMap((y) =>
    range(width).map((x) => getColor(x, y).slice(0, 3)),
  );
}

describe.each(SKIA_VARIANTS)("the photo on %s", (_, loadSkia) => {
  const renderPixels = createRenderer(loadSkia);

  test.each([
    ["an unturned", {}, (x, y) => [7 + x, 3 + y]],
    ["a turned", { rotation: 90 }, (x, y) => [7 + y, 23 - x]],
    ["a flipped", { flipH: true }, (x, y) => [27 - x, 3 + y]],
  ])(
    "%s crop at its own size is an exact copy",
    async (_, fields, getSourcePoint) => {
      const pixels = await renderPixels({
        photo: { width: 41, height: 30, getColor: getPatternColor },
        cropRect: { x: 7 / 41, y: 3 / 30, w: 21 / 41, h: 21 / 30 },
        size: { width: 21, height: 21 },
        ...fields,
      });
      expect(listPixels(pixels, (x, y) => getPixel(pixels, x, y))).toEqual(
        listPixels(pixels, (x, y) => getPatternColor(...getSourcePoint(x, y))),
      );
    },
  );

  test("an image of part of the source is drawn at its region", async () => {
    const pixels = await renderPixels({
      photo: { width: 50, height: 100, color: [255, 255, 255] },
      picture: { region: { x: 0.5, y: 0, w: 0.25, h: 1 } },
      sourceWidth: 200,
      size: { width: 200, height: 100 },
    });
    expect(measureBrightPixels(pixels)).toMatchObject({
      left: 100,
      right: 150,
    });
  });

  test("one-pixel stripes reduce to an even gray", async () => {
    const pixels = await renderPixels({
      photo: {
        width: 4000,
        height: 100,
        getColor: (x) => (x % 2 ? [255, 255, 255] : [0, 0, 0]),
      },
      size: { width: 1080, height: 27 },
    });
    const values = range(1080).map((x) => getPixel(pixels, x, 13)[0]);
    expectWithin(Math.min(...values), 128, 2);
    expectWithin(Math.max(...values), 128, 2);
  });

  test("an enlarged edge is a ramp, not a step", async () => {
    const pixels = await renderPixels({
      photo: { width: 2, height: 2, getColor: (x) => [x * 255, 0, 0] },
      size: { width: 100, height: 100 },
    });
    const steps = range(99).map(
      (x) => getPixel(pixels, x + 1, 50)[0] - getPixel(pixels, x, 50)[0],
    );
    expectWithin(Math.max(...steps), 7, 3);
  });

  test.each([
    ["jpeg", [255, 255, 255, 255]],
    ["png", [0, 0, 0, 0]],
  ])("a transparent photo as %s is %j", async (format, expectedColor) => {
    const pixels = await renderPixels({
      photo: { color: [0, 0, 0, 0] },
      format,
    });
    expect(getPixel(pixels, 100, 100)).toEqual(expectedColor);
  });

  test("solid padding surrounds the fitted photo", async () => {
    const pixels = await renderPixels({
      photo: { width: 200, height: 100, color: [255, 0, 0] },
      size: { width: 200, height: 200 },
      padMode: "solid",
      padColor: "#123456",
    });
    expect(measureBrightPixels(pixels)).toMatchObject({ top: 50, bottom: 150 });
    expect(getPixel(pixels, 100, 49)).toEqual([0x12, 0x34, 0x56, 255]);
  });

  test("blur padding has no dark or transparent edge", async () => {
    const pixels = await renderPixels({
      photo: { width: 300, height: 100, color: [240, 200, 160] },
      size: { width: 300, height: 300 },
      padMode: "blur",
      format: "png",
    });
    for (const [x, y] of [
      [0, 0],
      [150, 0],
      [299, 299],
      [0, 99],
    ]) {
      expectColor(getPixel(pixels, x, y), [240, 200, 160, 255], 1);
    }
  });

  test("blur padding keeps the photo's proportions", async () => {
    const pixels = await renderPixels({
      photo: {
        width: 300,
        height: 100,
        getColor: (x, y) => [x - 150 > y - 50 ? 255 : 0, 0, 0],
      },
      size: { width: 300, height: 300 },
      padMode: "blur",
    });
    // The photo's 45° edge passes through the center, so unstretched it is the canvas's diagonal.
    expectWithin(measureBrightPixels(pixels, { y: 50, height: 1 }).left, 50, 3);
  });
});

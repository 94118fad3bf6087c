import {
  getMeanDifference,
  getPixel,
} from "../../../test/helpers/inspectImage";
import {
  CAMERA_METADATA,
  createRenderer,
  measureBrightPixels,
  SKIA_VARIANTS,
} from "../../../test/helpers/renderFixtures";

describe.each(SKIA_VARIANTS)("the border on %s", (_, loadSkia) => {
  const renderPixels = createRenderer(loadSkia);

  test.each([
    [1000, 20],
    [4000, 80],
  ])(
    "2%% of a %i px short side is %i px on every edge",
    async (shortSide, expectedWidth) => {
      const pixels = await renderPixels({
        photo: {
          width: shortSide + 100,
          height: shortSide,
          color: [255, 0, 0],
        },
        border: { thicknessPct: 2, color: "#0000ff" },
      });
      expect(measureBrightPixels(pixels)).toMatchObject({
        left: expectedWidth,
        top: expectedWidth,
        right: pixels.width - expectedWidth,
        bottom: pixels.height - expectedWidth,
      });
      expect(getPixel(pixels, expectedWidth - 1, 500)).toEqual([
        0, 0, 255, 255,
      ]);
      expect(getPixel(pixels, expectedWidth, 500)).toEqual([255, 0, 0, 255]);
    },
  );

  test.each([
    ["jpeg", 0, [0, 255, 0, 255]],
    ["png", 0, [0, 0, 0, 0]],
    ["png", 1, [0, 255, 0, 255]],
  ])(
    "a rounded corner of a %s with thickness %i is %j",
    async (format, thicknessPct, expectedColor) => {
      const pixels = await renderPixels({
        format,
        border: { thicknessPct, radiusPct: 20, color: "#00ff00" },
      });
      expect(getPixel(pixels, 6, 6)).toEqual(expectedColor);
      expect(getPixel(pixels, 20, 20)).toEqual([0, 0, 0, 255]);
    },
  );
});

describe.each(SKIA_VARIANTS)("the camera caption on %s", (_, loadSkia) => {
  const renderPixels = createRenderer(loadSkia);
  const renderCaption = (color, metadata) =>
    renderPixels({
      photo: { width: 800, height: 800 },
      border: { thicknessPct: 5, showCaption: true, color },
      picture: { metadata: { ...CAMERA_METADATA, ...metadata } },
    });

  test("it is light on a dark border, and lies below the photo", async () => {
    const text = measureBrightPixels(await renderCaption("#000000"));
    expect(text.count).toBeGreaterThan(800);
    expect(text.top).toBeGreaterThan(704);
    expect(text.bottom).toBeLessThan(790);
  });

  test("it is dark on a light border", async () => {
    const border = measureBrightPixels(await renderCaption("#ffffff"), {
      y: 720,
    });
    expect(800 * 80 - border.count).toBeGreaterThan(800);
  });

  test.each(Object.keys(CAMERA_METADATA))("it shows the %s", async (field) => {
    const changed = await renderCaption("#000000", { [field]: "Other" });
    expect(
      getMeanDifference(changed, await renderCaption("#000000")),
    ).toBeGreaterThan(0);
  });

  test("it does not show the location", async () => {
    const located = await renderCaption("#000000", {
      location: { latitude: 48.8, longitude: 2.3 },
    });
    expect(getMeanDifference(located, await renderCaption("#000000"))).toBe(0);
  });

  test("a long name shrinks to stay within the photo's width", async () => {
    const text = measureBrightPixels(
      await renderCaption("#000000", { camera: "Long name ".repeat(7) }),
    );
    expect(text.left).toBeGreaterThanOrEqual(40);
    expect(text.right).toBeLessThanOrEqual(760);
    expect(text.width).toBeGreaterThan(700);
  });
});

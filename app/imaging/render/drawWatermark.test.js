import { range, uniq } from "es-toolkit";

import { getPixel } from "../../../test/helpers/inspectImage";
import {
  createRenderer,
  expectColor,
  expectWithin,
  measureBrightPixels,
  SKIA_VARIANTS,
} from "../../../test/helpers/renderFixtures";
import { WATERMARK_FONTS } from "../../utils/watermarkFonts";

// At the default 5% size on the default 200 px photo, it is drawn 20 px wide.
const WHITE_LOGO = { width: 40, height: 40, color: [255, 255, 255] };

describe.each(SKIA_VARIANTS)("the watermark on %s", (_, loadSkia) => {
  const renderPixels = createRenderer(loadSkia);
  const measureMark = async (options, rect) =>
    measureBrightPixels(await renderPixels(options), rect);

  test.each(range(9))(
    "anchor %i keeps the margin from the border's inner edge",
    async (anchor) => {
      const mark = await measureMark({
        logo: WHITE_LOGO,
        border: { thicknessPct: 5, color: "#000000" },
        watermark: { anchor, marginPct: 10 },
      });
      const positions = [30, 90, 150];
      expect(mark).toMatchObject({
        left: positions[anchor % 3],
        top: positions[Math.floor(anchor / 3)],
        width: 20,
      });
    },
  );

  test("text is as tall on 300×200 as on 200×300", async () => {
    const watermark = { text: "HI", sizePct: 20 };
    const landscape = await measureMark({ photo: { width: 300 }, watermark });
    const portrait = await measureMark({ photo: { height: 300 }, watermark });
    expectWithin(landscape.height, 29, 1);
    expect(portrait.height).toBe(landscape.height);
  });

  test("text that is too wide shrinks to fit between the margins", async () => {
    const mark = await measureMark({
      photo: { width: 500, height: 500 },
      watermark: { text: "H".repeat(20), sizePct: 20, marginPct: 10 },
    });
    expectWithin(mark.left, 52, 2);
    expectWithin(mark.right, 448, 2);
  });

  test("blank text draws nothing", async () => {
    expect((await measureMark({ watermark: { text: "  " } })).count).toBe(0);
  });

  test("opacity blends the text with the photo", async () => {
    const pixels = await renderPixels({
      photo: { color: [100, 100, 100] },
      watermark: { text: "I", anchor: 4, sizePct: 20, opacity: 0.4 },
    });
    expectColor(getPixel(pixels, 100, 100), [162, 162, 162], 2);
  });

  test.each([
    ["#ffffff", 255],
    ["#000000", 0],
  ])("%s text is outlined on a photo of its own color", async (color, gray) => {
    const pixels = await renderPixels({
      photo: { color: [gray, gray, gray] },
      watermark: { text: "HI", anchor: 4, sizePct: 20, color },
    });
    const contrasts = range(200).map((x) =>
      Math.abs(getPixel(pixels, x, 95)[0] - gray),
    );
    expect(Math.max(...contrasts)).toBeGreaterThan(60);
  });

  test("each typeface looks different", async () => {
    const marks = await Promise.all(
      WATERMARK_FONTS.map(({ id }) =>
        measureMark({ watermark: { text: "Ada", sizePct: 20, fontId: id } }),
      ),
    );
    expect(uniq(marks.map((mark) => mark.count).filter(Boolean))).toHaveLength(
      4,
    );
  });

  test("the second line is smaller and lies below the first", async () => {
    const pixels = await renderPixels({
      watermark: {
        text: "HH",
        secondLine: "HH",
        anchor: 0,
        marginPct: 0,
        sizePct: 20,
      },
    });
    const firstLine = measureBrightPixels(pixels, { height: 44 });
    const secondLine = measureBrightPixels(pixels, { y: 44 });
    expectWithin(secondLine.width / firstLine.width, 0.55, 0.05);
  });

  test("right-to-left text is drawn at its anchor", async () => {
    const mark = await measureMark({
      watermark: { text: "مرحبا", anchor: 4, sizePct: 20 },
    });
    expectWithin((mark.left + mark.right) / 2, 100, 3);
  });

  test("an emoji keeps its colors", async () => {
    const pixels = await renderPixels({
      watermark: { text: "🟥", anchor: 4, sizePct: 20 },
    });
    const [red, green] = getPixel(pixels, 100, 100);
    expect(red - green).toBeGreaterThan(100);
  });

  test("opacity applies to an emoji", async () => {
    const watermark = { text: "🟥", anchor: 4, sizePct: 20 };
    const opaque = await renderPixels({ watermark });
    const faint = await renderPixels({
      watermark: { ...watermark, opacity: 0.4 },
    });
    expectWithin(
      getPixel(faint, 100, 100)[0],
      0.4 * getPixel(opaque, 100, 100)[0],
      2,
    );
  });

  test("a logo keeps its transparency", async () => {
    const pixels = await renderPixels({
      photo: { color: [0, 0, 255] },
      logo: { getColor: (x) => [255, 0, 0, x < 100 ? 255 : 0] },
      watermark: { anchor: 4, sizePct: 20 },
    });
    expectColor(getPixel(pixels, 80, 100), [255, 0, 0]);
    expectColor(getPixel(pixels, 120, 100), [0, 0, 255]);
  });

  test("text sits to the right of a logo", async () => {
    const pixels = await renderPixels({
      logo: WHITE_LOGO,
      watermark: { text: "HI", anchor: 0, marginPct: 0, sizePct: 10 },
    });
    expect(measureBrightPixels(pixels, { width: 46 }).count).toBe(40 * 40);
    expectWithin(measureBrightPixels(pixels, { x: 46 }).centerY, 20, 2);
  });
});

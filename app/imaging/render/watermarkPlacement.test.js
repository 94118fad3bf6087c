import { range } from "es-toolkit";

import { getPixel } from "../../../test/helpers/inspectImage";
import {
  createRenderer,
  expectColor,
  expectWithin,
  measureBrightPixels,
  SKIA_VARIANTS,
} from "../../../test/helpers/renderFixtures";
import { getSafeArea } from "../../utils/safeZones";

// At the default 5% size on the default 200 px photo, it is drawn 20 px wide.
const WHITE_LOGO = { width: 40, height: 40, color: [255, 255, 255] };

describe.each(SKIA_VARIANTS)("watermark placement on %s", (_, loadSkia) => {
  const renderPixels = createRenderer(loadSkia);
  const measureMark = async (options, rect) =>
    measureBrightPixels(await renderPixels(options), rect);

  test("keepClear moves it inside the safe area", async () => {
    const safeArea = getSafeArea("instagram-story");
    const mark = await measureMark({
      photo: { width: 270, height: 480 },
      presetId: "instagram-story",
      logo: WHITE_LOGO,
      watermark: { keepClear: true, marginPct: 0 },
    });
    expectWithin(mark.bottom, (safeArea.y + safeArea.h) * 480, 1);
    expectWithin(mark.right, (safeArea.x + safeArea.w) * 270, 1);
  });

  test("each slide of a carousel has its own", async () => {
    const pixels = await renderPixels({
      photo: { width: 600 },
      slideCount: 3,
      logo: WHITE_LOGO,
      watermark: { marginPct: 5 },
    });
    const rightEdges = [0, 200, 400].map(
      (x) => measureBrightPixels(pixels, { x, width: 200 }).right,
    );
    expect(rightEdges).toEqual([190, 390, 590]);
  });

  test("vertical tiles start from the center, a spacing apart", async () => {
    const pixels = await renderPixels({
      logo: WHITE_LOGO,
      watermark: { layout: "tileVertical", spacingPct: 15 },
    });
    const expectedPattern = range(200).map(
      (position) => (position + 10) % 50 < 20,
    );
    expect(range(200).map((x) => getPixel(pixels, x, 50)[0] > 128)).toEqual(
      expectedPattern,
    );
    expect(range(200).map((y) => getPixel(pixels, 50, y)[0] > 128)).toEqual(
      expectedPattern,
    );
  });

  test("diagonal tiles rise to the right", async () => {
    const pixels = await renderPixels({
      logo: { ...WHITE_LOGO, width: 160 },
      watermark: { layout: "tileDiagonal", spacingPct: 50 },
    });
    expectColor(getPixel(pixels, 120, 80), [255, 255, 255]);
    expectColor(getPixel(pixels, 120, 120), [0, 0, 0]);
  });

  test("diagonal tiles are as dense at the ends of a panorama as in its middle", async () => {
    const pixels = await renderPixels({
      photo: { width: 3000 },
      logo: WHITE_LOGO,
      watermark: { layout: "tileDiagonal", spacingPct: 5 },
    });
    for (const x of [0, 1400, 2800]) {
      const coverage =
        measureBrightPixels(pixels, { x, width: 200 }).count / 200 ** 2;
      expectWithin(coverage, (20 / 30) ** 2, 0.04);
    }
  });

  test("tile centers are the same fractions of the canvas at 360 px and at 3600 px", async () => {
    const watermark = {
      text: "OO",
      layout: "tileDiagonal",
      sizePct: 6,
      spacingPct: 30,
    };
    const small = await renderPixels({
      photo: { width: 360, height: 360 },
      watermark,
    });
    const large = await renderPixels({
      photo: { width: 3600, height: 3600 },
      watermark,
    });
    // Each cell holds one whole tile.
    for (const [x, y] of [
      [150, 150],
      [250, 50],
      [50, 250],
      [290, 190],
      [110, 10],
    ]) {
      const smallTile = measureBrightPixels(small, {
        x,
        y,
        width: 60,
        height: 60,
      });
      const largeTile = measureBrightPixels(large, {
        x: x * 10,
        y: y * 10,
        width: 600,
        height: 600,
      });
      expectWithin(smallTile.centerX, largeTile.centerX / 10, 1);
      expectWithin(smallTile.centerY, largeTile.centerY / 10, 1);
    }
  });
});

import { getPixel } from "../../../test/helpers/inspectImage";
import {
  createRenderer,
  expectColor,
  SKIA_VARIANTS,
} from "../../../test/helpers/renderFixtures";
import { NEUTRAL_COLOR } from "../../utils/session";
import {
  createGammaTransfer,
  SRGB_TRANSFER,
} from "../formats/color/transferCurves";
import { getColorMatrix } from "./colorMatrix";

const PROFILES = {
  "Display P3": {
    transfer: SRGB_TRANSFER,
    hasSrgbTransfer: true,
    toLinearSrgb: [
      1.2249, -0.2249, 0, -0.0421, 1.0421, 0, -0.0196, -0.0786, 1.0982,
    ],
  },
  "Adobe RGB": {
    transfer: createGammaTransfer(563 / 256),
    hasSrgbTransfer: false,
    toLinearSrgb: [1.3984, -0.3984, 0, 0, 1, 0, 0, -0.0429, 1.0429],
  },
};

// sRGB's pure red, as each profile stores it.
const RED_VALUES = [
  ["Display P3", [234, 51, 35]],
  ["Adobe RGB", [219, 0, 0]],
];

test("neutral color settings need no matrix", () => {
  expect(getColorMatrix(NEUTRAL_COLOR)).toBeNull();
});

describe.each(SKIA_VARIANTS)("color on %s", (_, loadSkia) => {
  const renderPixels = createRenderer(loadSkia);
  const renderColor = async (photoColor, options) =>
    getPixel(
      await renderPixels({
        photo: { width: 8, height: 8, color: photoColor },
        ...options,
      }),
      4,
      4,
    ).slice(0, 3);

  test("the lowest saturation gives the gray of the same luma", async () => {
    expectColor(
      await renderColor([200, 100, 50], { color: { saturation: -100 } }),
      [118, 118, 118],
      1,
    );
  });

  test.each([
    [{ brightness: 50 }, 128, 166],
    [{ brightness: -50 }, 128, 90],
    [{ brightness: 50 }, 0, 15],
    [{ contrast: 50 }, 64, 39],
    [{ contrast: -50 }, 64, 82],
    [{ contrast: 50, saturation: 100 }, 128, 128],
  ])("%j takes gray %i to %i", async (color, gray, expectedGray) => {
    expectColor(
      await renderColor([gray, gray, gray], { color }),
      [expectedGray, expectedGray, expectedGray],
      1,
    );
  });

  test("the adjustment reaches blur padding but not the border", async () => {
    const pixels = await renderPixels({
      photo: { width: 200, height: 50, color: [200, 100, 50] },
      size: { width: 200, height: 200 },
      padMode: "blur",
      border: { thicknessPct: 5, color: "#ff0000" },
      color: { saturation: -100 },
    });
    expectColor(getPixel(pixels, 100, 20), [118, 118, 118], 2);
    expectColor(getPixel(pixels, 100, 5), [255, 0, 0]);
  });

  describe.each(RED_VALUES)("a photo in %s", (profileName, storedRed) => {
    const converted = { colorProfile: PROFILES[profileName] };
    const kept = { ...converted, keepsColorProfile: true };

    test("is converted to sRGB", async () => {
      expectColor(
        await renderColor(storedRed, { picture: converted }),
        [255, 0, 0],
        2,
      );
    });

    test("keeps its transparency when converted", async () => {
      const pixels = await renderPixels({
        photo: { color: [...storedRed, 128] },
        format: "png",
        picture: converted,
      });
      expectColor(getPixel(pixels, 4, 4), [255, 0, 0, 128], 4);
    });

    test("keeps its values when the profile is kept", async () => {
      expect(await renderColor([255, 10, 0], { picture: kept })).toEqual([
        255, 10, 0,
      ]);
    });

    test("is adjusted as on screen when the profile is kept", async () => {
      const color = { brightness: 20, contrast: -15, saturation: 40 };
      const exported = await renderColor([150, 110, 70], {
        picture: kept,
        color,
      });
      expectColor(
        await renderColor(exported, { picture: converted }),
        await renderColor([150, 110, 70], { picture: converted, color }),
        2,
      );
    });

    test.each([
      ["border", { border: { thicknessPct: 5, color: "#ff0000" } }, [2, 2]],
      [
        "padding",
        {
          padMode: "solid",
          padColor: "#ff0000",
          size: { width: 200, height: 300 },
        },
        [2, 2],
      ],
      [
        "text",
        { watermark: { text: "I", color: "#ff0000", anchor: 4, sizePct: 20 } },
        [100, 100],
      ],
      [
        "logo",
        { watermark: { anchor: 4 }, logo: { color: [255, 0, 0] } },
        [100, 100],
      ],
    ])(
      "has its red %s converted into a kept profile",
      async (_, options, [x, y]) => {
        const pixels = await renderPixels({ ...options, picture: kept });
        expectColor(getPixel(pixels, x, y), storedRed, 2);
      },
    );
  });
});

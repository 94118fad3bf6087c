import { sum } from "es-toolkit";
import fc from "fast-check";

import {
  buildSession,
  createExportFixture,
} from "../../../test/helpers/exportFixture";
import { readPixels } from "../../../test/helpers/inspectImage";
import { loadNativeLikeSkia } from "../../../test/helpers/nativeLikeSkia";
import { CAMERA_EXIF, createPhoto } from "../../../test/helpers/photoFixtures";
import { computePsnr } from "../../../test/helpers/psnr";
import { drawPixels } from "../../../test/helpers/renderFixtures";
import { getOutputSize } from "../../utils/outputSize";
import { uniteRects } from "../rects";
import { createFontSet, loadFontFiles } from "../render/fontSet";
import { renderSession } from "../render/renderSession";
import { splitIntoTiles } from "./planTiles";

it("splits any rect into small tiles that cover it exactly", () => {
  const side = fc.integer({ min: 1, max: 30_000 });
  const rects = fc.record({
    x: fc.nat(5000),
    y: fc.nat(5000),
    width: side,
    height: side,
  });
  const property = fc.property(
    rects,
    fc.integer({ min: 1, max: 4 }),
    (rect, runtimeCount) => {
      const tiles = splitIntoTiles(rect, runtimeCount);
      const pixelCounts = tiles.map((tile) => tile.width * tile.height);
      expect(uniteRects(tiles)).toEqual(rect);
      expect(sum(pixelCounts)).toBe(rect.width * rect.height);
      expect(Math.min(...pixelCounts)).toBeGreaterThan(0);
      expect(Math.max(...pixelCounts)).toBeLessThan(1_300_000);
    },
  );
  fc.assert(property, { seed: 1 });
});

it.each([
  [
    "color, a border, a caption and a tiled watermark",
    {
      color: { brightness: 10, contrast: 20, saturation: -30 },
      border: { thicknessPct: 3, radiusPct: 10, showCaption: true },
      watermark: { text: "Ada", layout: "tileDiagonal" },
    },
  ],
  [
    "a straightened, turned and flipped crop",
    { straighten: -8, rotation: 90, flipV: true },
  ],
  [
    "blur padding inside a border",
    {
      presetId: "instagram-square",
      padMode: "blur",
      border: { thicknessPct: 4 },
    },
  ],
])(
  "saves from tiles the picture that the screen draws at once: %s",
  async (_, options) => {
    const skia = await loadNativeLikeSkia();
    const { services, imaging, importBytes, savePhoto } =
      await createExportFixture({ skia });
    const { sin } = Math;
    const getColor = (x, y) => [
      128 + 100 * sin(x / 7),
      128 + 100 * sin(y / 5),
      90,
    ];
    const photo = await importBytes(
      await createPhoto({
        width: 1000,
        height: 800,
        getColor,
        exif: CAMERA_EXIF,
      }),
    );
    const session = buildSession(photo, { ...options, format: "png" });
    const fontSet = createFontSet(
      skia,
      await loadFontFiles(services.fonts, session, photo.metadata),
    );
    const picture = { ...(await imaging.loadPicture(photo)), fontSet };
    const size = getOutputSize(session);

    const screenPixels = drawPixels(skia, size, (canvas) =>
      renderSession(skia, canvas, picture, session, size),
    );
    const [savedFile] = await savePhoto(photo, { ...options, format: "png" });

    expect(
      computePsnr(await readPixels(savedFile.bytes), screenPixels),
    ).toBeGreaterThan(48);
  },
);

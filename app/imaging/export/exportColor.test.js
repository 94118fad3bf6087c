import { createExportFixture } from "../../../test/helpers/exportFixture";
import {
  getPixel,
  readImageInfo,
  readPixels,
} from "../../../test/helpers/inspectImage";
import {
  createP3RedPhoto,
  createSolidPhoto,
} from "../../../test/helpers/photoFixtures";
import {
  expectColor,
  SKIA_VARIANTS,
} from "../../../test/helpers/renderFixtures";

describe.each(SKIA_VARIANTS)("on %s", (_, loadSkia) => {
  let exportBytes;
  beforeEach(async () => {
    ({ exportBytes } = await createExportFixture({ skia: await loadSkia() }));
  });

  async function readCornerColor(bytes, options) {
    return getPixel(await readPixels(bytes, options), 0, 0);
  }

  describe.each(["jpeg", "png", "avif"])("a Display P3 %s", (format) => {
    it("becomes untagged sRGB in the Social tier", async () => {
      const bytes = await exportBytes(await createP3RedPhoto({ format }), {
        exportTier: "social",
      });
      expect((await readImageInfo(bytes)).hasIccProfile).toBe(false);
      expectColor(await readCornerColor(bytes), [255, 0, 0], 6);
    });

    it("keeps its values and its profile in the Original tier, also under Strip all", async () => {
      const bytes = await exportBytes(await createP3RedPhoto({ format }), {
        metadataMode: "stripAll",
        isPro: true,
      });
      expectColor(
        await readCornerColor(bytes, { ignoreIcc: true }),
        [234, 51, 35],
        3,
      );
      expectColor(await readCornerColor(bytes), [255, 0, 0], 8);
    });
  });

  it("draws a border in its chosen color on a canvas that keeps Display P3", async () => {
    const border = { thicknessPct: 10, color: "#00c000" };
    const bytes = await exportBytes(await createP3RedPhoto(), {
      border,
      format: "png",
    });
    expectColor(await readCornerColor(bytes), [0, 192, 0], 6);
  });

  it("turns transparency white in a JPEG", async () => {
    const source = await createSolidPhoto({
      format: "png",
      color: [0, 0, 0, 0],
    });
    expectColor(
      await readCornerColor(await exportBytes(source)),
      [255, 255, 255],
    );
  });

  it("keeps transparency in a PNG", async () => {
    const source = await createSolidPhoto({
      format: "png",
      color: [200, 100, 50, 128],
    });
    expectColor(
      await readCornerColor(await exportBytes(source, { format: "png" })),
      [200, 100, 50, 128],
      1,
    );
  });

  it("gives a JPEG's rounded corners the border's color", async () => {
    const source = await createSolidPhoto({ width: 400, height: 400 });
    const bytes = await exportBytes(source, {
      border: { radiusPct: 20, color: "#ffcc00" },
    });
    expectColor(await readCornerColor(bytes), [255, 204, 0], 4);
  });

  it("fills blur padding with the photo's converted color", async () => {
    const options = {
      presetId: "x-avatar",
      padMode: "blur",
      exportTier: "social",
      format: "png",
    };
    expectColor(
      await readCornerColor(
        await exportBytes(await createP3RedPhoto(), options),
      ),
      [255, 0, 0, 255],
      6,
    );
  });
});

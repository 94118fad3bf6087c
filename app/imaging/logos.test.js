import { createExportFixture } from "../../test/helpers/exportFixture";
import {
  getPixel,
  readImageInfo,
  readPixels,
} from "../../test/helpers/inspectImage";
import { loadNativeLikeSkia } from "../../test/helpers/nativeLikeSkia";
import {
  createGpsPhoto,
  createP3RedPhoto,
  createSolidPhoto,
} from "../../test/helpers/photoFixtures";
import { expectColor } from "../../test/helpers/renderFixtures";
import { ErrorCode } from "../utils/errors";

let imaging;
let files;
beforeEach(async () => {
  const fixture = await createExportFixture({
    skia: await loadNativeLikeSkia(),
  });
  imaging = fixture.imaging;
  files = fixture.services.files;
});

const importLogo = (bytes) => imaging.importLogo(files.addIncomingFile(bytes));
const readStoredLogo = async (bytes) =>
  files.readBytes(await importLogo(bytes));

it("keeps a logo's transparency", async () => {
  const stored = await readStoredLogo(
    await createSolidPhoto({ format: "webp", color: [255, 255, 255, 100] }),
  );
  expectColor(
    getPixel(await readPixels(stored), 5, 5),
    [255, 255, 255, 100],
    1,
  );
});

it("converts a logo to sRGB", async () => {
  const stored = await readStoredLogo(
    await createP3RedPhoto({ format: "png" }),
  );
  expectColor(
    getPixel(await readPixels(stored, { ignoreIcc: true }), 5, 5),
    [255, 0, 0],
    4,
  );
});

it("stores a logo upright and without metadata", async () => {
  const stored = await readStoredLogo(await createGpsPhoto({ orientation: 6 }));
  expect(await readImageInfo(stored)).toMatchObject({
    format: "png",
    width: 64,
    height: 32,
    hasExif: false,
    hasIccProfile: false,
  });
});

it("reduces a large logo to a size that any GPU takes", async () => {
  const image = await imaging.loadLogo(
    await importLogo(await createSolidPhoto({ width: 8192, height: 40 })),
  );
  expect([image.width(), image.height()]).toEqual([2048, 10]);
});

it("keeps no file but the logo", async () => {
  const logoPath = await importLogo(await createGpsPhoto());
  expect([...files.bytesByPath.keys()]).toEqual([logoPath]);
});

it("reports a logo whose file is gone", async () => {
  await expect(imaging.loadLogo("logos/a.png")).rejects.toMatchObject({
    code: ErrorCode.LogoMissing,
  });
});

it("reports a logo whose file is damaged", async () => {
  await files.writeBytes("logos/a.png", Uint8Array.of(1, 2, 3));
  await expect(imaging.loadLogo("logos/a.png")).rejects.toMatchObject({
    code: ErrorCode.LogoMissing,
  });
});

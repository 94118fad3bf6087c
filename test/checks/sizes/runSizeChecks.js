// Takes very large photos through the phone's route. Too slow and too large in memory for `npm test`.
import assert from "node:assert/strict";

import sharp from "sharp";

import { ErrorCode } from "../../../app/utils/errors";
import { formatSize } from "../../../app/utils/outputSize";
import { createExportFixture } from "../../helpers/exportFixture";
import {
  getColorDistance,
  getPixel,
  readImageInfo,
  readPixels,
} from "../../helpers/inspectImage";
import {
  loadNativeLikeSkia,
  MAX_TEXTURE_SIDE,
} from "../../helpers/nativeLikeSkia";
import {
  createQuartersPhoto,
  QUARTER_COLORS,
} from "../../helpers/photoFixtures";

const MAX_COLOR_DISTANCE = 6;
const EXPORTS = {
  lossless: {},
  rendered: { border: { thicknessPct: 2 } },
  social: { exportTier: "social", presetId: "instagram-portrait" },
};
const CASES = [
  { width: 1080, height: 27_000, fitsOriginalTier: true },
  { width: 8000, height: 6000, fitsOriginalTier: true },
  { width: 12_000, height: 9000, fitsOriginalTier: true },
  { width: 16_320, height: 12_240, fitsOriginalTier: false },
];

async function createLargeJpeg({ width, height }) {
  const quarters = await createQuartersPhoto({ format: "png" });
  return sharp(quarters)
    .resize(width, height, { fit: "fill", kernel: "nearest" })
    .jpeg({ quality: 95, optimiseCoding: false })
    .toBuffer();
}

async function assertShowsQuarters(bytes, expectedSize) {
  assert.equal(
    formatSize(await readImageInfo(bytes)),
    formatSize(expectedSize),
  );
  const pixels = await readPixels(
    await sharp(bytes).resize(40, 40, { fit: "fill" }).png().toBuffer(),
  );
  const { topLeft, topRight, bottomLeft, bottomRight } = QUARTER_COLORS;
  for (const [x, y, expectedColor] of [
    [10, 10, topLeft],
    [30, 10, topRight],
    [10, 30, bottomLeft],
    [30, 30, bottomRight],
  ]) {
    const distance = getColorDistance(getPixel(pixels, x, y), expectedColor);
    assert.ok(
      distance <= MAX_COLOR_DISTANCE,
      `Wrong color: x=${x}, y=${y}, distance=${distance}`,
    );
  }
}

async function checkSize({ fitsOriginalTier, ...size }) {
  const { imaging, importBytes, savePhoto } = await createExportFixture({
    skia: await loadNativeLikeSkia(),
  });
  const photo = await importBytes(await createLargeJpeg(size));

  const picture = await imaging.loadPicture(photo);
  assert.ok(
    Math.max(picture.image.width(), picture.image.height()) <= MAX_TEXTURE_SIDE,
  );
  imaging.disposePicture(picture);

  for (const [name, options] of Object.entries(EXPORTS)) {
    const saving = savePhoto(photo, { ...options, isPro: true });
    if (name !== "social" && !fitsOriginalTier) {
      await assert.rejects(saving, { code: ErrorCode.CanvasTooLarge });
      console.log(`${formatSize(size)} ${name}: refused`);
      continue;
    }
    const [savedFile] = await saving;
    assert.equal(savedFile.isLossless, name === "lossless");
    await assertShowsQuarters(
      savedFile.bytes,
      name === "social" ? { width: 1080, height: 1350 } : size,
    );
    console.log(
      `${formatSize(size)} ${name}: saved at ${formatSize(savedFile)}`,
    );
  }
}

export async function runSizeChecks() {
  for (const sizeCase of CASES) await checkSize(sizeCase);
}

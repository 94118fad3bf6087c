import { createExportFixture } from "../../../test/helpers/exportFixture";
import {
  getMeanDifference,
  readPixels,
} from "../../../test/helpers/inspectImage";
import { createPhoto } from "../../../test/helpers/photoFixtures";
import { planDecode } from "./planDecode";

const JPEG_12_MP = {
  format: "jpeg",
  width: 4000,
  height: 3000,
  orientation: 1,
  hasAlpha: false,
};
const JPEG_48_MP = { ...JPEG_12_MP, width: 8000, height: 6000 };
const HEIC_12_MP = { ...JPEG_12_MP, format: "heic" };

it.each([
  ["a 12 MP JPEG", JPEG_12_MP, 4],
  ["a 48 MP JPEG at full size", JPEG_48_MP, 1],
  ["a GIF of any size", { ...JPEG_48_MP, format: "gif" }, 8],
  [
    "a large PNG with an orientation",
    { ...JPEG_48_MP, format: "png", orientation: 6 },
    8,
  ],
])("leaves %s to Skia", (_, photo, reduction) => {
  expect(planDecode(photo, { reduction }).transcode).toBeNull();
});

it.each([
  [
    "a full-size HEIC without loss",
    HEIC_12_MP,
    { reduction: 1 },
    { longSide: null, format: "png" },
  ],
  [
    "a CMYK JPEG as PNG",
    { ...JPEG_12_MP, needsDecoderConversion: true },
    { reduction: 1, isDraft: true },
    { longSide: null, format: "png" },
  ],
  [
    "a working copy at its final size",
    JPEG_48_MP,
    { reduction: 4, isDraft: true },
    { longSide: 2000, format: "jpeg" },
  ],
  [
    "an export with room for a better filter",
    JPEG_48_MP,
    { reduction: 4 },
    { longSide: 4000, format: "jpeg" },
  ],
  [
    "a transparent photo as PNG",
    { ...HEIC_12_MP, hasAlpha: true },
    { reduction: 3 },
    { longSide: 2000, format: "png" },
  ],
])("has the system codec deliver %s", (_, photo, request, expectedPlan) => {
  expect(planDecode(photo, request).transcode).toEqual(expectedPlan);
});

function describeJpeg(width, height, restartInterval) {
  const jpegFrame = {
    restartInterval,
    mcuColumnCount: width / 16,
    components: [{}],
  };
  return { ...JPEG_12_MP, width, height, jpegFrame };
}

it.each([
  ["12 MP with restart markers", describeJpeg(4000, 3000, 250), 4, 1],
  ["48 MP with restart markers", describeJpeg(8000, 6000, 500), 4.5, 4],
  ["108 MP with none, at full size", describeJpeg(12000, 9000, 0), 1, 1],
])("decodes %s in bands", (_, photo, reduction, divisor) => {
  expect(planDecode(photo, { reduction }).bands).toEqual({ divisor });
});

it.each([
  ["12 MP with no restart markers", describeJpeg(4000, 3000, 0), 1],
  ["108 MP with none, reduced", describeJpeg(12000, 9000, 0), 4],
  ["restart markers that rarely begin a row", describeJpeg(4000, 3000, 101), 1],
])("does not decode %s in bands", (_, photo, reduction) => {
  expect(planDecode(photo, { reduction }).bands).toBeNull();
});

it("saves the same crop through the system codec's reduced copy as through Skia", async () => {
  const { exportBytes } = await createExportFixture();
  const { sin } = Math;
  const source = {
    width: 1500,
    height: 1204,
    getColor: (x, y) => [128 + 90 * sin(x / 20), 128 + 90 * sin(y / 20), 128],
  };
  const cropRect = { x: 0.23, y: 0.09, w: 0.7, h: 0.874 };
  const options = {
    presetId: "x-avatar",
    cropRect,
    isCropPlaced: true,
    exportTier: "social",
    format: "png",
  };

  const fromAvif = await exportBytes(
    await createPhoto({
      ...source,
      format: "avif",
      encoderOptions: { effort: 0 },
    }),
    options,
  );
  const fromPng = await exportBytes(
    await createPhoto({ ...source, format: "png" }),
    options,
  );

  expect(
    getMeanDifference(await readPixels(fromAvif), await readPixels(fromPng)),
  ).toBeLessThan(1);
});

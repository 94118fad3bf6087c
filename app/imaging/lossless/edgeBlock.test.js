import sharp from "sharp";

import {
  buildJpeg,
  getNoiseCoefficients,
} from "../../../test/helpers/buildJpeg";
import {
  getMeanDifference,
  readPixels,
} from "../../../test/helpers/inspectImage";
import { createPhoto } from "../../../test/helpers/photoFixtures";
import { cropJpegBytes } from "../../../test/helpers/storeJpeg";
import { JpegMarker, readJpegSegments } from "../formats/jpegSegments";

const UNTURNED = { reversesX: false, reversesY: false, transposes: false };
const GRAY = 128;

/** Raises the declared size to whole MCUs, which makes a decoder show every sample in the file. */
function revealHiddenSamples(bytes, mcuSide) {
  const revealed = Buffer.from(bytes);
  const { dataStart } = readJpegSegments(bytes).find(
    ({ marker }) => marker === JpegMarker.SOF0,
  );
  for (const offset of [dataStart + 1, dataStart + 3]) {
    revealed.writeUInt16BE(
      Math.ceil(revealed.readUInt16BE(offset) / mcuSide) * mcuSide,
      offset,
    );
  }
  return revealed;
}

async function getMaxDistanceFromGray(bytes) {
  const { channels } = await sharp(bytes).stats();
  return Math.max(
    ...channels.flatMap(({ min, max }) => [GRAY - min, max - GRAY]),
  );
}

/** Gray inside `crop`, and a strong pattern everywhere else. */
function createPatternedPhoto(crop, chromaSubsampling) {
  function getColor(x, y) {
    const isInside =
      x >= crop.x &&
      x < crop.x + crop.width &&
      y >= crop.y &&
      y < crop.y + crop.height;
    if (isInside) return [GRAY, GRAY, GRAY];
    return (x + y) % 2 ? [255, 255, 0] : [255, 0, 0];
  }
  return createPhoto({
    width: 64,
    height: 64,
    getColor,
    encoderOptions: { quality: 100, chromaSubsampling },
  });
}

describe.each([
  ["4:4:4", 8],
  ["4:2:0", 16],
])("in %s", (chromaSubsampling, mcuSide) => {
  test.each([
    [
      "an unturned",
      { ...UNTURNED, crop: { x: 16, y: 16, width: 18, height: 26 } },
    ],
    [
      "a turned",
      {
        reversesX: true,
        reversesY: true,
        transposes: true,
        crop: { x: 30, y: 22, width: 18, height: 26 },
      },
    ],
  ])("%s crop holds nothing of what was cropped away", async (_, plan) => {
    const output = await cropJpegBytes(
      await createPatternedPhoto(plan.crop, chromaSubsampling),
      plan,
    );
    expect(
      await getMaxDistanceFromGray(revealHiddenSamples(output, mcuSide)),
    ).toBeLessThanOrEqual(3);
  });

  test("the same blocks do hold the pattern when they are copied whole", async () => {
    const crop = { x: 16, y: 16, width: 18, height: 26 };
    const output = await cropJpegBytes(
      await createPatternedPhoto(crop, chromaSubsampling),
      {
        ...UNTURNED,
        crop: { ...crop, width: 24, height: 32 },
      },
    );
    expect(await getMaxDistanceFromGray(output)).toBeGreaterThan(100);
  });
});

test("the blocks that only pad an MCU have no influence on the file", async () => {
  const plan = { ...UNTURNED, crop: { x: 0, y: 0, width: 21, height: 19 } };
  const size = { width: 64, height: 64 };
  const changedOutside = buildJpeg({
    ...size,
    getCoefficients(componentIndex, column, row) {
      const isOutside = componentIndex === 0 && (column > 2 || row > 2);
      return getNoiseCoefficients(
        componentIndex,
        column,
        isOutside ? row + 50 : row,
      );
    },
  });
  const output = await cropJpegBytes(buildJpeg(size), plan);
  expect(
    Buffer.compare(await cropJpegBytes(changedOutside, plan), output),
  ).toBe(0);
});

test("the visible pixels of an edge block change only by quantization", async () => {
  const source = buildJpeg({ width: 64, height: 64, isGray: true });
  const output = await cropJpegBytes(source, {
    ...UNTURNED,
    crop: { x: 8, y: 0, width: 5, height: 61 },
  });
  const expected = await sharp(source)
    .extract({ left: 8, top: 0, width: 5, height: 61 })
    .png()
    .toBuffer();
  expect(
    getMeanDifference(await readPixels(output), await readPixels(expected)),
  ).toBeLessThan(1.2);
});

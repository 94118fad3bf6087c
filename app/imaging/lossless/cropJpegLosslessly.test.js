import sharp from "sharp";

import { buildJpeg } from "../../../test/helpers/buildJpeg";
import { buildLargeJpeg } from "../../../test/helpers/buildLargeJpeg";
import { cropJpegBytes, storeJpeg } from "../../../test/helpers/storeJpeg";
import { cropJpegLosslessly } from "./cropJpegLosslessly";

const SIZE = { width: 131, height: 101 };
const WHOLE_CROP = { x: 0, y: 0, ...SIZE };
const ALIGNED_CROP = { x: 32, y: 32, width: 96, height: 64 };

const encodeWithSharp = (options) =>
  sharp(buildJpeg(SIZE))
    .jpeg({ quality: 98, ...options })
    .toBuffer();

const SOURCES = [
  ["4:4:4", () => buildJpeg({ ...SIZE, lumaSampling: [1, 1] })],
  ["4:2:2", () => buildJpeg({ ...SIZE, lumaSampling: [2, 1] })],
  ["4:4:0", () => buildJpeg({ ...SIZE, lumaSampling: [1, 2] })],
  ["4:2:0", () => buildJpeg({ ...SIZE, lumaSampling: [2, 2] })],
  ["4:1:1", () => buildJpeg({ ...SIZE, lumaSampling: [4, 1] })],
  ["gray", () => buildJpeg({ ...SIZE, isGray: true })],
  [
    "a restart after every MCU",
    () => buildJpeg({ ...SIZE, restartInterval: 1 }),
  ],
  [
    "restarts that span rows",
    () => buildJpeg({ ...SIZE, restartInterval: 13 }),
  ],
  ["standard Huffman tables", () => encodeWithSharp({ optimizeCoding: false })],
  ["optimized Huffman tables", () => encodeWithSharp({ optimizeCoding: true })],
];

const TRANSFORMS = [1, 2, 3, 4, 5, 6, 7].map((flags) => ({
  reversesX: Boolean(flags & 1),
  reversesY: Boolean(flags & 2),
  transposes: Boolean(flags & 4),
}));

function cropJpeg(bytes, crop, transform) {
  return cropJpegBytes(bytes, {
    crop,
    reversesX: false,
    reversesY: false,
    transposes: false,
    ...transform,
  });
}

function extractRect(bytes, { x, y, width, height }) {
  return sharp(bytes).extract({ left: x, top: y, width, height });
}

async function getMaxDifference(firstImage, secondImage) {
  const first = await firstImage.raw().toBuffer();
  const second = await secondImage.raw().toBuffer();
  expect(first.length).toBe(second.length);
  const { abs, max } = Math;
  return first.reduce(
    (result, value, index) => max(result, abs(value - second[index])),
    0,
  );
}

async function transformPixels(image, { reversesX, reversesY, transposes }) {
  // A transposition is a vertical flip and then a quarter turn.
  const flipped = sharp(await image.png().toBuffer())
    .flop(reversesX)
    .flip(reversesY !== transposes);
  return sharp(await flipped.png().toBuffer()).rotate(transposes ? 90 : 0);
}

describe.each(SOURCES)("a JPEG with %s", (_, createSource) => {
  let source;
  beforeAll(async () => {
    source = await createSource();
  });

  test("is pixel-identical when nothing is cropped", async () => {
    expect(
      await getMaxDifference(
        sharp(await cropJpeg(source, WHOLE_CROP)),
        sharp(source),
      ),
    ).toBe(0);
  });

  test("is pixel-identical inside the edge blocks of a crop", async () => {
    const output = await cropJpeg(source, {
      x: 32,
      y: 32,
      width: 75,
      height: 53,
    });
    expect(await sharp(output).metadata()).toMatchObject({
      width: 75,
      height: 53,
    });
    // The decoder interpolates chroma from neighbors, which the outermost pixels have lost.
    const interior = { x: 1, y: 1, width: 62, height: 46 };
    expect(
      await getMaxDifference(
        extractRect(output, interior),
        extractRect(source, { ...interior, x: 33, y: 33 }),
      ),
    ).toBe(0);
  });

  test.each(TRANSFORMS)("shows the pixels of %j", async (transform) => {
    const expected = await transformPixels(
      sharp(await cropJpeg(source, ALIGNED_CROP)),
      transform,
    );
    const actual = sharp(await cropJpeg(source, ALIGNED_CROP, transform));
    // The decoder's rounding is not symmetric.
    expect(await getMaxDifference(actual, expected)).toBeLessThanOrEqual(4);
  });

  test.each(TRANSFORMS)(
    "has the same bytes after %j and its inverse",
    async (transform) => {
      const { reversesX, reversesY, transposes } = transform;
      const { width, height } = ALIGNED_CROP;
      const transformed = await cropJpeg(source, ALIGNED_CROP, transform);
      const restored = transposes
        ? await cropJpeg(
            transformed,
            { x: 0, y: 0, width: height, height: width },
            { reversesX: reversesY, reversesY: reversesX, transposes },
          )
        : await cropJpeg(transformed, { x: 0, y: 0, width, height }, transform);
      expect(
        Buffer.compare(restored, await cropJpeg(source, ALIGNED_CROP)),
      ).toBe(0);
    },
  );
});

test("data after the end of the image is not copied", async () => {
  const source = buildJpeg(SIZE);
  const motionPhoto = Buffer.concat([source, Buffer.from("ftypmp42 video")]);
  expect(await cropJpeg(motionPhoto, ALIGNED_CROP)).toEqual(
    await cropJpeg(source, ALIGNED_CROP),
  );
});

test.each([
  ["starts inside an MCU", { ...ALIGNED_CROP, x: 24 }, {}],
  [
    "would start with a partial block once flipped",
    WHOLE_CROP,
    { reversesX: true },
  ],
  ["leaves the image", { ...ALIGNED_CROP, height: 80 }, {}],
])("a crop that %s is refused", async (_, crop, transform) => {
  expect(await cropJpeg(buildJpeg(SIZE), crop, transform)).toBeNull();
});

test.each([
  ["progressive", () => encodeWithSharp({ progressive: true })],
  ["CMYK", () => sharp(buildJpeg(SIZE)).toColorspace("cmyk").jpeg().toBuffer()],
  ["truncated", () => buildJpeg(SIZE).slice(0, -200)],
  [
    "short of scan data",
    () => Uint8Array.of(...buildJpeg(SIZE).slice(0, -200), 0xff, 0xd9),
  ],
])("a JPEG that is %s is refused", async (_, createSource) => {
  expect(await cropJpeg(await createSource(), WHOLE_CROP)).toBeNull();
});

test("a restart marker out of sequence is refused", async () => {
  const source = Buffer.from(buildJpeg({ ...SIZE, restartInterval: 2 }));
  source[source.indexOf(Buffer.from([0xff, 0xd1])) + 1] = 0xd2;
  expect(await cropJpeg(source, WHOLE_CROP)).toBeNull();
});

describe.each([
  ["no restart markers", false],
  ["restart markers", true],
])(
  "a large JPEG with %s has the bytes of a crop in one piece",
  (_, hasRestartMarkers) => {
    async function compareWithOnePiece(plan) {
      const { services, photo } = storeJpeg(
        buildLargeJpeg({ hasRestartMarkers }),
      );
      // A small photo is not split.
      const smallPhoto = { ...photo, width: 1, height: 1 };
      return Buffer.compare(
        await cropJpegLosslessly(services, photo, plan),
        await cropJpegLosslessly(services, smallPhoto, plan),
      );
    }

    test.each(TRANSFORMS)("after %j", async (transform) => {
      // The corner that becomes the top left is on the MCU grid, and the opposite edges cut through blocks.
      const crop = {
        x: transform.reversesX ? 485 : 480,
        y: transform.reversesY ? 235 : 224,
        width: 203,
        height: 501,
      };
      expect(await compareWithOnePiece({ crop, ...transform })).toBe(0);
    });

    test.each([
      ["both edges cut blocks", { x: 480, y: 224, width: 203, height: 501 }],
      [
        "only the right edge cuts blocks",
        { x: 480, y: 224, width: 203, height: 496 },
      ],
      ["no edge cuts blocks", ALIGNED_CROP],
      [
        "the crop is smaller than an MCU",
        { x: 16, y: 16, width: 5, height: 9 },
      ],
      ["nothing is cropped", { x: 0, y: 0, width: 1643, height: 1221 }],
    ])("when %s", async (_, crop) => {
      expect(await compareWithOnePiece({ crop })).toBe(0);
    });
  },
);

describe("a large JPEG that lacks the end of its scan", () => {
  function cropDamagedJpeg(crop) {
    const source = buildLargeJpeg();
    return cropJpeg(
      Buffer.concat([source.subarray(0, -5000), source.subarray(-2)]),
      crop,
    );
  }

  test("is refused for a crop that reaches the damage", async () => {
    expect(
      await cropDamagedJpeg({ ...ALIGNED_CROP, y: 1200, height: 21 }),
    ).toBeNull();
  });

  test("is still cropped above the damage", async () => {
    expect(await cropDamagedJpeg(ALIGNED_CROP)).toEqual(
      await cropJpeg(buildLargeJpeg(), ALIGNED_CROP),
    );
  });
});

import sharp from "sharp";

import {
  buildJpeg,
  createIntegerGenerator,
} from "../../../test/helpers/buildJpeg";
import { mutateBytes } from "../../../test/helpers/mutateBytes";
import { storeJpeg } from "../../../test/helpers/storeJpeg";
import { getRelativeRect, getSizeRect, uniteRects } from "../rects";
import { mapJpegBands } from "./mapJpegBands";

// 25 × 19 MCUs of 16 px. The scan is long enough for chunks that are larger than their overlap.
const SIZE = { width: 395, height: 301 };
const INNER_RECT = { x: 70, y: 37, width: 201, height: 230 };

const encodeWithSharp = (options) =>
  sharp(buildJpeg(SIZE))
    .jpeg({ quality: 98, ...options })
    .toBuffer();

function listBands(bytes, rect) {
  const { services, photo } = storeJpeg(bytes);
  return mapJpegBands(
    services,
    { photo, rect, margin: 1, maxBandPixels: 20_000 },
    async (band) => band,
  );
}

function decodeRect(bytes, { x, y, width, height }, failOn = "warning") {
  return sharp(bytes, { failOn })
    .extract({ left: x, top: y, width, height })
    .raw()
    .toBuffer();
}

async function decodeBands(bands) {
  const decodeBand = ({ bytes, rect, fileRect }) =>
    decodeRect(bytes, getRelativeRect(rect, fileRect));
  return Buffer.concat(await Promise.all(bands.map(decodeBand)));
}

describe.each([
  ["standard Huffman tables", () => encodeWithSharp({ optimizeCoding: false })],
  ["optimized Huffman tables", () => encodeWithSharp({ optimizeCoding: true })],
  ["4:4:4", () => buildJpeg({ ...SIZE, lumaSampling: [1, 1] })],
  ["4:2:2", () => buildJpeg({ ...SIZE, lumaSampling: [2, 1] })],
  ["4:4:0", () => buildJpeg({ ...SIZE, lumaSampling: [1, 2] })],
  ["4:1:1", () => buildJpeg({ ...SIZE, lumaSampling: [4, 1] })],
  ["one component", () => buildJpeg({ ...SIZE, isGray: true })],
  ["a scan shorter than the overlap", () => encodeWithSharp({ quality: 5 })],
  [
    "a flat picture",
    () =>
      sharp({ create: { ...SIZE, channels: 3, background: "teal" } })
        .jpeg()
        .toBuffer(),
  ],
  [
    "a longer JPEG appended",
    async () =>
      Buffer.concat([await encodeWithSharp({ quality: 80 }), buildJpeg(SIZE)]),
  ],
  [
    "a restart after every MCU",
    () => buildJpeg({ ...SIZE, restartInterval: 1 }),
  ],
  [
    "a restart after every row",
    () => buildJpeg({ ...SIZE, restartInterval: 25 }),
  ],
  [
    "restarts that begin every third row",
    () => buildJpeg({ ...SIZE, restartInterval: 15 }),
  ],
])("the bands of a JPEG with %s", (_, createSource) => {
  let source;
  beforeAll(async () => {
    source = await createSource();
  });

  test.each([
    getSizeRect(SIZE),
    INNER_RECT,
    { x: 394, y: 300, width: 1, height: 1 },
  ])("decode to exactly the source's pixels of %j", async (rect) => {
    const actual = await decodeBands(await listBands(source, rect));
    expect(Buffer.compare(actual, await decodeRect(source, rect))).toBe(0);
  });
});

test("the bands hold only the MCUs around the rect", async () => {
  const bands = await listBands(await encodeWithSharp(), INNER_RECT);
  expect(uniteRects(bands.map((band) => band.fileRect))).toEqual({
    x: 64,
    y: 32,
    width: 208,
    height: 240,
  });
});

describe("the number of times that a chunk is indexed", () => {
  async function countIndexJobs(bytes) {
    const { services, photo } = storeJpeg(bytes);
    const runJob = jest.spyOn(services.runner, "run");
    await mapJpegBands(
      services,
      { photo, rect: INNER_RECT, margin: 0, maxBandPixels: 20_000 },
      async () => true,
    );
    return runJob.mock.calls.filter(([jobName]) => jobName === "indexChunk")
      .length;
  }

  test("is one for each runtime when luma and chroma have tables of their own", async () => {
    expect(await countIndexJobs(await encodeWithSharp())).toBe(4);
  });

  test("is higher when one table hides which block begins an MCU", async () => {
    expect(await countIndexJobs(buildJpeg(SIZE))).toBeGreaterThan(4);
  });
});

test("a restart marker out of sequence is refused", async () => {
  const source = Buffer.from(buildJpeg({ ...SIZE, restartInterval: 25 }));
  source[source.indexOf(Buffer.from([0xff, 0xd1])) + 1] = 0xd2;
  expect(await listBands(source, INNER_RECT)).toBeNull();
});

test("a damaged scan is either refused or split into the pixels that libjpeg decodes from it", async () => {
  const source = await encodeWithSharp({ quality: 80, optimizeCoding: false });
  const { scanStart } = storeJpeg(source).photo.jpegFrame;
  const getRandomInteger = createIntegerGenerator(2);
  const counts = { refused: 0, split: 0 };
  for (let index = 0; index < 200; index++) {
    const damaged = Buffer.concat([
      source.subarray(0, scanStart),
      mutateBytes(source.subarray(scanStart), getRandomInteger),
    ]);
    const bands = await listBands(damaged, INNER_RECT);
    counts[bands ? "split" : "refused"] += 1;
    if (!bands) continue;
    const expected = await decodeRect(damaged, INNER_RECT, "none");
    expect(Buffer.compare(await decodeBands(bands), expected)).toBe(0);
  }
  expect(Math.min(counts.refused, counts.split)).toBeGreaterThan(30);
});

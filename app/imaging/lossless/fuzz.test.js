import sharp from "sharp";

import {
  buildJpeg,
  createIntegerGenerator,
} from "../../../test/helpers/buildJpeg";
import { mutateBytes } from "../../../test/helpers/mutateBytes";
import { cropJpegBytes } from "../../../test/helpers/storeJpeg";

const MUTATION_COUNT = 10_000;
const SIZE = { width: 40, height: 24 };
const PLANS = [
  {
    crop: { x: 16, y: 0, width: 19, height: 16 },
    reversesX: false,
    reversesY: false,
    transposes: false,
  },
  {
    crop: { x: 16, y: 0, width: 16, height: 19 },
    reversesX: true,
    reversesY: false,
    transposes: true,
  },
];

test("a damaged JPEG is either refused or cropped into a file that decodes without a warning", async () => {
  const sources = [
    buildJpeg(SIZE),
    buildJpeg({ ...SIZE, lumaSampling: [2, 1], restartInterval: 2 }),
    buildJpeg({ ...SIZE, isGray: true }),
    await sharp(buildJpeg(SIZE)).jpeg({ optimizeCoding: true }).toBuffer(),
  ];
  const getRandomInteger = createIntegerGenerator(1);
  const distinctOutputs = new Set();
  let refusalCount = 0;
  for (let index = 0; index < MUTATION_COUNT; index++) {
    const mutated = mutateBytes(
      sources[index % sources.length],
      getRandomInteger,
    );
    const output = await cropJpegBytes(
      mutated,
      PLANS[getRandomInteger(PLANS.length)],
    );
    if (output) distinctOutputs.add(Buffer.from(output).toString("base64"));
    else refusalCount += 1;
  }

  expect(refusalCount).toBeGreaterThan(1000);
  expect(distinctOutputs.size).toBeGreaterThan(300);
  for (const output of distinctOutputs) {
    const { info } = await sharp(Buffer.from(output, "base64"), {
      failOn: "warning",
    })
      .raw()
      .toBuffer({ resolveWithObject: true });
    expect(info).toMatchObject({ width: 19, height: 16 });
  }
});

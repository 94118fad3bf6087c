import { range } from "es-toolkit";
import sharp from "sharp";

import {
  getMeanDifference,
  readPixels,
} from "../../../test/helpers/inspectImage";
import { createPhoto } from "../../../test/helpers/photoFixtures";
import { readFrameRegion } from "./readFrameRegion";

const PHOTO = { width: 320, height: 240, hasAlpha: false };
const ODD_RECT = { x: 31, y: 17, width: 255, height: 205 };

/** A VideoFrame with subsampled chroma, which copies only whole pixels from even coordinates. */
function createVideoFrame(bytes) {
  return {
    async copyTo(words, { rect: { x, y, width, height }, format }) {
      expect([x % 2, y % 2]).toEqual([0, 0]);
      const pixels = await sharp(bytes)
        .extract({ left: x, top: y, width, height })
        .ensureAlpha()
        .raw()
        .toBuffer();
      const channelOrder = [...format].map((name) => "RGBA".indexOf(name));
      new Uint8Array(words.buffer).set(
        pixels.map(
          (_, index) => pixels[index - (index % 4) + channelOrder[index % 4]],
        ),
      );
    },
    close() {},
  };
}

/** The mean difference between ODD_RECT at `size` as read from a frame, and as sharp resizes it. */
async function measureError({ orientation = 1, scale = 1, size }) {
  const { sin } = Math;
  const getColor = (x, y) => [
    128 + 90 * sin(x / 9),
    128 + 90 * sin(y / 7),
    x / 2,
  ];
  const bytes = await createPhoto({
    ...PHOTO,
    format: "png",
    orientation,
    getColor,
  });
  const { width: storedWidth, height: storedHeight } =
    await sharp(bytes).metadata();
  const videoFrame = createVideoFrame(
    await sharp(bytes)
      .resize(storedWidth * scale)
      .toBuffer(),
  );

  const { pixels } = await readFrameRegion({
    frame: {
      ...PHOTO,
      scale,
      orientation,
      bands: [
        {
          videoFrame,
          origin: { x: 0, y: 0 },
          rect: { y: 0, height: storedHeight * scale },
        },
      ],
    },
    region: { rect: ODD_RECT, bounds: ODD_RECT, size },
  });

  const expected = sharp(bytes, { autoOrient: true })
    .extract({ ...ODD_RECT, left: ODD_RECT.x, top: ODD_RECT.y })
    .resize({ ...size, fit: "fill" });
  return getMeanDifference(
    { data: pixels, ...size },
    await readPixels(await expected.toBuffer()),
  );
}

it.each(range(1, 9))(
  "copies a rect exactly in orientation %i",
  async (orientation) => {
    expect(
      await measureError({ orientation, size: { width: 255, height: 205 } }),
    ).toBe(0);
  },
);

it("reduces a rect whose edges fall between the pixels of a half-size decode", async () => {
  expect(
    await measureError({
      orientation: 6,
      scale: 0.5,
      size: { width: 102, height: 82 },
    }),
  ).toBeLessThan(1);
});

it("reduces by a factor that needs halving first", async () => {
  expect(await measureError({ size: { width: 51, height: 41 } })).toBeLessThan(
    1,
  );
});

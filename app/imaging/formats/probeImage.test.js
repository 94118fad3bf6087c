import sharp from "sharp";

import {
  encodeUints,
  findBytes,
  insertJpegSegment,
  joinBytes,
  VIDEO_TRAILER,
} from "../../../test/helpers/containerFixtures";
import {
  createGradientPhoto,
  createQuartersPhoto,
  createSolidPhoto,
  createTruncatedJpeg,
} from "../../../test/helpers/photoFixtures";
import { ErrorCode } from "../../utils/errors";
import { probeImage } from "./probeImage";

const FORMATS = ["jpeg", "png", "webp", "gif", "avif"];
const ORIENTATIONS = [1, 2, 3, 4, 5, 6, 7, 8];

function expectRefusal(bytes, code = ErrorCode.PhotoUnreadable) {
  expect(() => probeImage(bytes)).toThrow(expect.objectContaining({ code }));
}

describe("format and size", () => {
  it.each(FORMATS)("reads a %s", async (format) => {
    const bytes = await createSolidPhoto({ format, width: 301, height: 17 });
    expect(probeImage(bytes)).toMatchObject({
      format,
      width: 301,
      height: 17,
    });
  });

  it.each(["jpeg", "png", "webp", "avif"])(
    "finds no alpha in an opaque %s",
    async (format) => {
      expect(probeImage(await createSolidPhoto({ format })).hasAlpha).toBe(
        false,
      );
    },
  );

  it("reads a lossless WebP", async () => {
    const bytes = await createSolidPhoto({
      format: "webp",
      color: [1, 2, 3, 100],
      encoderOptions: { lossless: true },
    });
    expect(probeImage(bytes)).toMatchObject({
      width: 64,
      height: 32,
      hasAlpha: true,
    });
  });

  it.each(["png", "webp", "gif", "avif"])(
    "finds alpha in %s",
    async (format) => {
      const bytes = await createSolidPhoto({ format, color: [9, 9, 9, 0] });
      expect(probeImage(bytes).hasAlpha).toBe(true);
    },
  );

  describe.each(["jpeg", "png", "webp", "avif"])("%s", (format) => {
    it.each(ORIENTATIONS)(
      "is upright in orientation %i",
      async (orientation) => {
        const bytes = await createQuartersPhoto({ format, orientation });
        expect(probeImage(bytes)).toMatchObject({
          width: 64,
          height: 32,
          orientation,
        });
      },
    );
  });
});

describe("completeness", () => {
  it.each(FORMATS)("refuses half a %s", async (format) => {
    const bytes = await createGradientPhoto({
      format,
      width: 256,
      height: 256,
    });
    expectRefusal(bytes.slice(0, bytes.length / 2));
  });

  it.each(["jpeg", "png"])(
    "refuses a %s whose second half is zeros",
    async (format) => {
      const bytes = await createGradientPhoto({
        format,
        width: 256,
        height: 256,
      });
      expectRefusal(bytes.fill(0, bytes.length / 2));
    },
  );

  it("does not take a thumbnail's EOI for the photo's", async () => {
    const thumbnail = await createSolidPhoto({ width: 8, height: 8 });
    expectRefusal(
      insertJpegSegment(await createTruncatedJpeg(), 0xe1, thumbnail),
    );
  });

  it("refuses a progressive JPEG that stops after some scans", async () => {
    const bytes = await createGradientPhoto({
      encoderOptions: { progressive: true },
    });
    expectRefusal(bytes.slice(0, -20));
  });

  it("accepts a Samsung panorama, which has a trailer in place of EOI", async () => {
    const bytes = await createQuartersPhoto();
    const panorama = joinBytes(bytes.slice(0, -2), "SEFH\0\0\0\0SEFT");
    expect(probeImage(panorama).width).toBe(64);
  });

  it("refuses an MP4", () => {
    expectRefusal(VIDEO_TRAILER);
  });
});

describe("pixel limit", () => {
  async function createJpegClaiming(width, height) {
    const bytes = await createSolidPhoto();
    const frameOffset = findBytes(bytes, [0xff, 0xc0]);
    bytes.set(encodeUints(2, height, width), frameOffset + 5);
    return bytes;
  }

  it("accepts a header of 250 MP", async () => {
    expect(probeImage(await createJpegClaiming(20000, 12500)).width).toBe(
      20000,
    );
  });

  it("refuses a header over 250 MP", async () => {
    expectRefusal(
      await createJpegClaiming(20000, 12501),
      ErrorCode.PhotoTooLarge,
    );
  });

  it("refuses PNG dimensions that overflow a signed integer", async () => {
    const bytes = await createSolidPhoto({ format: "png" });
    bytes.set(encodeUints(4, 0xffffffff, 1), findBytes(bytes, "IHDR") + 4);
    expectRefusal(bytes, ErrorCode.PhotoTooLarge);
  });
});

describe("blockGrid", () => {
  it.each([
    [1, 0, 0],
    [2, 6, 0],
    [3, 6, 3],
    [4, 0, 3],
    [5, 0, 0],
    [6, 6, 0],
    [7, 6, 3],
    [8, 0, 3],
  ])(
    "in orientation %i starts at %i, %i",
    async (orientation, offsetX, offsetY) => {
      const bytes = await createSolidPhoto({
        width: 70,
        height: 35,
        orientation,
      });
      expect(probeImage(bytes).blockGrid).toEqual({
        stepX: 16,
        stepY: 16,
        offsetX,
        offsetY,
      });
    },
  );

  it("has 8 px steps in a gray JPEG", async () => {
    const bytes = await sharp(await createSolidPhoto())
      .toColorspace("b-w")
      .toBuffer();
    expect(probeImage(bytes)).toMatchObject({
      colorModel: "gray",
      blockGrid: { stepX: 8, stepY: 8 },
    });
  });

  it("is null in a CMYK JPEG", async () => {
    const bytes = await sharp(await createSolidPhoto())
      .toColorspace("cmyk")
      .toBuffer();
    expect(probeImage(bytes)).toMatchObject({
      colorModel: "cmyk",
      blockGrid: null,
    });
  });

  it("is null in a progressive JPEG", async () => {
    const bytes = await createSolidPhoto({
      encoderOptions: { progressive: true },
    });
    expect(probeImage(bytes).blockGrid).toBeNull();
  });
});

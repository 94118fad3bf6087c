import { deflateSync } from "node:zlib";
import sharp from "sharp";

import {
  findBytes,
  insertJpegSegment,
  insertPngChunk,
} from "../../../../test/helpers/containerFixtures";
import {
  getColorDistance,
  getPixel,
  readPixels,
} from "../../../../test/helpers/inspectImage";
import {
  createP3RedPhoto,
  createSolidPhoto,
} from "../../../../test/helpers/photoFixtures";
import { probeImage } from "../probeImage";
import { evaluateTransfer } from "./transferCurves";

async function createPngWithIcc(iccBytes, color) {
  const bytes = await createSolidPhoto({ format: "png", color });
  return insertPngChunk(bytes, "iCCP", "icc\0\0", deflateSync(iccBytes));
}

async function readCicpProfile(primariesCode, transferCode) {
  const bytes = await createSolidPhoto({ format: "png" });
  const codes = [primariesCode, transferCode, 0, 1];
  return probeImage(insertPngChunk(bytes, "cICP", codes)).colorProfile;
}

async function readP3IccBytes() {
  return new Uint8Array((await sharp(await createP3RedPhoto()).metadata()).icc);
}

function convertToSrgb({ transfer, toLinearSrgb }, color) {
  const [r, g, b] = color.map((level) =>
    evaluateTransfer(transfer, level / 255),
  );
  return [0, 3, 6].map((start) => {
    const row = toLinearSrgb.slice(start, start + 3);
    const value = Math.max(0, row[0] * r + row[1] * g + row[2] * b);
    return (
      255 *
      (value < 0.0031 ? 12.92 * value : 1.055 * value ** (1 / 2.4) - 0.055)
    );
  });
}

describe("ICC profiles", () => {
  it("gives null for sRGB", async () => {
    const bytes = await createSolidPhoto({ iccProfile: "srgb" });
    expect(probeImage(bytes).colorProfile).toBeNull();
  });

  it.each(["jpeg", "png", "webp", "avif"])(
    "keeps Display P3 from a %s",
    async (format) => {
      expect(
        probeImage(await createP3RedPhoto({ format })).colorProfile,
      ).toMatchObject({
        isWideGamut: true,
        hasSrgbTransfer: true,
        iccBytes: await readP3IccBytes(),
      });
    },
  );

  it("maps Display P3 (234, 51, 35) to sRGB red", async () => {
    const { colorProfile } = probeImage(await createP3RedPhoto());
    const color = convertToSrgb(colorProfile, [234, 51, 35]);
    expect(getColorDistance(color, [255, 0, 0])).toBeLessThan(4);
  });

  it("joins JPEG segments by their sequence numbers", async () => {
    const iccBytes = await readP3IccBytes();
    const insertPart = (bytes, number, part) =>
      insertJpegSegment(bytes, 0xe2, "ICC_PROFILE\0", [number, 2], part);
    const withFirst = insertPart(
      await createSolidPhoto(),
      1,
      iccBytes.slice(0, 99),
    );
    const secondBeforeFirst = insertPart(withFirst, 2, iccBytes.slice(99));
    expect(probeImage(secondBeforeFirst).colorProfile.iccBytes).toEqual(
      iccBytes,
    );
  });

  it("drops bytes past the profile's declared length", async () => {
    const iccBytes = await readP3IccBytes();
    const padded = Buffer.concat([iccBytes, Buffer.from("Paris")]);
    const { colorProfile } = probeImage(await createPngWithIcc(padded));
    expect(colorProfile.iccBytes).toEqual(iccBytes);
  });

  it.each(["acsp", "rXYZ", "para"])(
    "falls back to sRGB when %s is damaged",
    async (name) => {
      const bytes = await createP3RedPhoto();
      bytes[findBytes(bytes, name)] = 0;
      expect(probeImage(bytes).colorProfile).toBeNull();
    },
  );

  it("ignores a profile that inflates past the limit", async () => {
    const oversized = Buffer.concat([await readP3IccBytes()], 5_000_000);
    expect(
      probeImage(await createPngWithIcc(oversized)).colorProfile,
    ).toBeNull();
  });

  it("leaves CMYK to the decoder", async () => {
    expect(
      probeImage(await createSolidPhoto({ iccProfile: "cmyk" })),
    ).toMatchObject({
      colorProfile: null,
      needsDecoderConversion: true,
    });
  });
});

describe("CICP codes", () => {
  it("gives null for BT.709 primaries with the sRGB curve", async () => {
    expect(await readCicpProfile(1, 13)).toBeNull();
  });

  it.each([
    ["Display P3", 12, [234, 51, 35]],
    ["BT.2020", 9, [207, 74, 34]],
  ])(
    "builds a %s profile in which Little CMS finds sRGB red",
    async (_, code, color) => {
      const { iccBytes } = await readCicpProfile(code, 13);
      const pixels = await readPixels(await createPngWithIcc(iccBytes, color));
      expect(
        getColorDistance(getPixel(pixels, 0, 0), [255, 0, 0]),
      ).toBeLessThan(4);
    },
  );

  it.each([
    ["PQ", 16, 0.58],
    ["HLG", 18, 0.75],
  ])(
    "maps %s diffuse white to just under SDR white",
    async (_, code, signal) => {
      const { transfer } = await readCicpProfile(9, code);
      expect(evaluateTransfer(transfer, signal)).toBeCloseTo(0.75, 1);
    },
  );

  it("never keeps HDR values in an export", async () => {
    expect(await readCicpProfile(9, 16)).toMatchObject({
      isWideGamut: false,
      iccBytes: null,
    });
  });
});

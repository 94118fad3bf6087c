import sharp from "sharp";

import {
  createXmp,
  findBytes,
  insertJpegSegment,
} from "../../../test/helpers/containerFixtures";
import {
  containsText,
  readImageInfo,
  readPixels,
  readTags,
} from "../../../test/helpers/inspectImage";
import {
  CAMERA_AND_GPS_EXIF,
  CAMERA_EXIF,
  createGpsPhoto,
  createP3RedPhoto,
  createQuartersPhoto,
  createSolidPhoto,
  LOCATION,
} from "../../../test/helpers/photoFixtures";
import { concatBytes } from "../formats/bytes";
import { probeImage } from "../formats/probeImage";
import { writeMetadata } from "./writeMetadata";

const KEEP_CAMERA = { keepCameraDate: true, keepLocation: false };
const KEEP_ALL = { keepCameraDate: true, keepLocation: true };
const STRIP_ALL = { keepCameraDate: false, keepLocation: false };
const NO_METADATA = { metadata: { tags: {} }, policy: STRIP_ALL };

const writeFile = (encodedBytes, options) =>
  concatBytes(writeMetadata(encodedBytes, options));

describe.each(["jpeg", "png"])("in a %s", (format) => {
  async function writeFromSource(sourceBytes, policy) {
    const { metadata, colorProfile } = probeImage(sourceBytes);
    return writeFile(await createSolidPhoto({ format }), {
      metadata,
      policy,
      iccBytes: colorProfile?.iccBytes,
    });
  }

  async function copyTags(exif, policy) {
    const sourceBytes = await createSolidPhoto({ exif });
    return readTags(await writeFromSource(sourceBytes, policy));
  }

  it("writes camera, date and credit, and nothing else", async () => {
    expect(await copyTags(CAMERA_AND_GPS_EXIF, KEEP_CAMERA)).toEqual({
      Make: "Canon",
      Model: "Canon EOS R5",
      Artist: "Ada Example",
      Copyright: "Ada Example 2024",
      DateTimeOriginal: "2024:05:17 14:30:05",
      OffsetTimeOriginal: "+02:00",
      ExposureTime: 1 / 250,
      FNumber: 2.8,
      ISO: 200,
      FocalLength: 50,
      LensModel: "RF50mm F1.8 STM",
      ExifVersion: expect.anything(),
    });
  });

  it("writes the location on request", async () => {
    const tags = await copyTags(CAMERA_AND_GPS_EXIF, KEEP_ALL);
    expect(tags.latitude).toBeCloseTo(LOCATION.latitude, 6);
    expect(tags.longitude).toBeCloseTo(LOCATION.longitude, 6);
  });

  it("writes no GPS tag for an all-zero location", async () => {
    const zero = "0/1 0/1 0/1";
    const IFD3 = {
      ...CAMERA_AND_GPS_EXIF.IFD3,
      GPSLatitude: zero,
      GPSLongitude: zero,
    };
    expect(await copyTags({ IFD3 }, KEEP_ALL)).toEqual({});
  });

  it("keeps a negative exposure bias", async () => {
    const tags = await copyTags(
      { IFD2: { ExposureBiasValue: "-3/2" } },
      KEEP_CAMERA,
    );
    expect(tags.ExposureCompensation).toBe(-1.5);
  });

  it.each([
    ["utf8", "© Zoë 写真 📷"],
    ["latin1", "© Zoë"],
  ])("keeps non-ASCII text stored as %s", async (encoding, Artist) => {
    // sharp transliterates text, so the bytes replace a placeholder of equal length.
    const textBytes = Buffer.from(Artist, encoding);
    const placeholder = "#".repeat(textBytes.length);
    const source = await createSolidPhoto({
      exif: { IFD0: { Artist: placeholder } },
    });
    source.set(textBytes, findBytes(source, placeholder));
    expect(await readTags(await writeFromSource(source, KEEP_CAMERA))).toEqual({
      Artist,
    });
  });

  it("leaves out a place named only in XMP and IPTC, even when location is kept", async () => {
    const xmp = createXmp('photoshop:City="Paris" exif:GPSLatitude="48,51.5N"');
    const iptc =
      "Photoshop 3.0\x008BIM\x04\x04\0\0\0\0\0\x0a\x1c\x02\x5a\0\x05Paris";
    const source = insertJpegSegment(
      await createSolidPhoto({ exif: CAMERA_EXIF, xmp }),
      0xed,
      iptc,
    );
    const bytes = await writeFromSource(source, KEEP_ALL);
    expect(containsText(bytes, "Paris")).toBe(false);
    expect(await readTags(bytes)).not.toHaveProperty("GPSLatitude");
  });

  it("keeps only the color profile when everything is stripped", async () => {
    const source = await createP3RedPhoto({ exif: CAMERA_AND_GPS_EXIF });
    const { icc, exif } = await sharp(
      await writeFromSource(source, STRIP_ALL),
    ).metadata();
    expect(icc).toEqual((await sharp(source).metadata()).icc);
    expect(exif).toBeUndefined();
  });

  it("drops the metadata that the encoder wrote", async () => {
    const xmp = createXmp('photoshop:City="Paris"');
    const encoded = await createGpsPhoto({ format, xmp, iccProfile: "srgb" });
    expect(await readImageInfo(writeFile(encoded, NO_METADATA))).toMatchObject({
      hasExif: false,
      hasIccProfile: false,
      hasXmp: false,
    });
  });

  it.each([false, true])(
    "leaves the pixels unchanged (progressive: %s)",
    async (progressive) => {
      const encoded = await createQuartersPhoto({
        format,
        encoderOptions: { progressive },
      });
      expect(await readPixels(writeFile(encoded, NO_METADATA))).toEqual(
        await readPixels(encoded),
      );
    },
  );
});

it("splits a profile over 64 KB across JPEG segments", async () => {
  const iccBytes = Buffer.alloc(150_000, "profile");
  const bytes = writeFile(await createSolidPhoto(), {
    ...NO_METADATA,
    iccBytes,
  });
  expect((await sharp(bytes).metadata()).icc.equals(iccBytes)).toBe(true);
});

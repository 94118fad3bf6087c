import { deflateSync } from "node:zlib";
import sharp from "sharp";

import {
  createXmp,
  findBytes,
  insertPngChunk,
} from "../../../test/helpers/containerFixtures";
import {
  CAMERA_AND_GPS_EXIF,
  CAMERA_EXIF,
  createGpsPhoto,
  createSolidPhoto,
  LOCATION,
} from "../../../test/helpers/photoFixtures";
import { probeImage } from "../formats/probeImage";

// Make's directory entry as sharp writes it: id 0x010f and type ASCII, little-endian.
const MAKE_ENTRY = [0x0f, 0x01, 0x02, 0x00];

async function readPhotoMetadata(options) {
  return probeImage(await createSolidPhoto(options)).metadata;
}

function readWithGps(gpsTags) {
  const IFD3 = { ...CAMERA_AND_GPS_EXIF.IFD3, ...gpsTags };
  return readPhotoMetadata({ exif: { ...CAMERA_EXIF, IFD3 } });
}

it.each(["jpeg", "png", "webp", "avif"])("describes a %s", async (format) => {
  expect(probeImage(await createGpsPhoto({ format })).metadata).toMatchObject({
    camera: "Canon EOS R5",
    lens: "RF50mm F1.8 STM",
    focalLength: "50 mm",
    aperture: "f/2.8",
    shutter: "1/250 s",
    iso: "ISO 200",
    takenAt: "2024-05-17T14:30:05",
    location: {
      latitude: expect.closeTo(LOCATION.latitude, 5),
      longitude: expect.closeTo(LOCATION.longitude, 5),
    },
  });
});

it("reads EXIF that a PNG holds as compressed hexadecimal text", async () => {
  const { exif } = await sharp(await createGpsPhoto()).metadata();
  const hexLines = exif.toString("hex").replace(/.{72}/g, "$&\n");
  const bytes = insertPngChunk(
    await createSolidPhoto({ format: "png" }),
    "zTXt",
    "Raw profile type exif\0\0",
    deflateSync(`\nexif\n  ${exif.length}\n${hexLines}\n`),
  );
  expect(probeImage(bytes).metadata.camera).toBe("Canon EOS R5");
});

describe("location", () => {
  it("is negative to the south and west", async () => {
    const { location } = await readWithGps({
      GPSLatitudeRef: "S",
      GPSLongitudeRef: "W",
    });
    expect(location.latitude).toBeCloseTo(-LOCATION.latitude);
    expect(location.longitude).toBeCloseTo(-LOCATION.longitude);
  });

  it.each(["0/1 0/1 0/1", "0/0 0/0 0/0"])(
    "is null when both coordinates are %s",
    async (zero) => {
      const { location } = await readWithGps({
        GPSLatitude: zero,
        GPSLongitude: zero,
      });
      expect(location).toBeNull();
    },
  );

  it("is kept on the prime meridian", async () => {
    const { location } = await readWithGps({ GPSLongitude: "0/1 0/1 0/1" });
    expect(location.longitude).toBe(0);
  });

  it("is null beyond the poles", async () => {
    expect(
      (await readWithGps({ GPSLatitude: "91/1 0/1 0/1" })).location,
    ).toBeNull();
  });
});

describe("XMP", () => {
  const xmp = createXmp(
    'photoshop:DateCreated="2015-07-03T11:40:15.31-08:00" aux:Lens="18-55 mm f/3.5"',
  );

  it("supplies a date and a lens that EXIF lacks", async () => {
    expect((await readPhotoMetadata({ xmp })).tags).toEqual({
      DateTimeOriginal: "2015:07:03 11:40:15",
      OffsetTimeOriginal: "-08:00",
      LensModel: "18-55 mm f/3.5",
    });
  });

  it("does not lend its UTC offset to a different EXIF date", async () => {
    const exif = { IFD2: { DateTimeOriginal: "2024:05:17 14:30:05" } };
    const { tags } = await readPhotoMetadata({ xmp, exif });
    expect(tags.DateTimeOriginal).toBe("2024:05:17 14:30:05");
    expect(tags.OffsetTimeOriginal).toBeUndefined();
  });
});

describe("damaged EXIF", () => {
  it("is read whatever byte pads the JPEG signature", async () => {
    const bytes = await createGpsPhoto();
    bytes[findBytes(bytes, "Exif") + 5] = 0xff;
    expect(probeImage(bytes).metadata.camera).toBe("Canon EOS R5");
  });

  it("gives no tags when the TIFF header is unreadable", async () => {
    const bytes = await createGpsPhoto();
    bytes[findBytes(bytes, "II*")] = 0;
    expect(probeImage(bytes).metadata.tags).toEqual({});
  });

  it("loses only the tag whose value lies outside the block", async () => {
    const bytes = await createGpsPhoto();
    bytes.set([0xff, 0xff, 0xff], findBytes(bytes, MAKE_ENTRY) + 8);
    const { tags } = probeImage(bytes).metadata;
    expect(tags.Make).toBeUndefined();
    expect(tags.Model).toBe("Canon EOS R5");
  });

  it("does not let an overlong text tag take in its neighbors", async () => {
    const bytes = await createGpsPhoto();
    bytes[findBytes(bytes, MAKE_ENTRY) + 4] = 255;
    expect(probeImage(bytes).metadata.tags.Make).toBe("Canon");
  });

  it("drops the zero date of an unset clock", async () => {
    const exif = { IFD2: { DateTimeOriginal: "0000:00:00 00:00:00" } };
    expect((await readPhotoMetadata({ exif })).takenAt).toBeNull();
  });
});

it("reports coordinates in XMP without making them exportable", async () => {
  const { location, hasXmpLocation, tags } = await readPhotoMetadata({
    xmp: createXmp('exif:GPSLatitude="48,51.504N"'),
  });
  expect({ location, hasXmpLocation, tags }).toEqual({
    location: null,
    hasXmpLocation: true,
    tags: {},
  });
});

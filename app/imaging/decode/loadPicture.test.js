import {
  buildSession,
  createExportFixture,
} from "../../../test/helpers/exportFixture";
import { readQuartersHeic } from "../../../test/helpers/heicFixture";
import { getPixel, readPixels } from "../../../test/helpers/inspectImage";
import {
  listLiveObjects,
  loadNativeLikeSkia,
  MAX_TEXTURE_SIDE,
} from "../../../test/helpers/nativeLikeSkia";
import {
  createGpsPhoto,
  createQuartersPhoto,
  createSolidPhoto,
  QUARTER_COLORS,
} from "../../../test/helpers/photoFixtures";
import { drawPixels, expectColor } from "../../../test/helpers/renderFixtures";
import { ErrorCode } from "../../utils/errors";

let skia;
let fixture;
beforeEach(async () => {
  skia = await loadNativeLikeSkia();
  fixture = await createExportFixture({ skia });
});

async function loadBytes(bytes, longSide) {
  return fixture.imaging.loadPicture(
    await fixture.importBytes(bytes, "photo.jpeg"),
    longSide,
  );
}

it.each([
  [1, 1, undefined, [1, 1]],
  [800, 600, undefined, [800, 600]],
  [800, 600, 320, [320, 240]],
  [40, 27_000, undefined, [6, MAX_TEXTURE_SIDE]],
])(
  "sizes the working copy of %i×%i for longSide=%s",
  async (width, height, longSide, expectedSize) => {
    const { image } = await loadBytes(
      await createSolidPhoto({ width, height }),
      longSide,
    );
    expect([image.width(), image.height()]).toEqual(expectedSize);
  },
);

it.each([
  ["a HEIC named .jpeg", readQuartersHeic],
  ["a GIF named .jpeg", () => createQuartersPhoto({ format: "gif" })],
  ["an AVIF named .jpeg", () => createQuartersPhoto({ format: "avif" })],
  [
    "a PNG with an orientation",
    () => createQuartersPhoto({ format: "png", orientation: 8 }),
  ],
  [
    "a JPEG with a video appended",
    async () =>
      Buffer.concat([
        await createQuartersPhoto(),
        Buffer.from("\0\0\0\x18ftypmp42 video"),
      ]),
  ],
])("opens %s upright", async (_, createBytes) => {
  const { image } = await loadBytes(await createBytes());
  const pixels = drawPixels(skia, image.getImageInfo(), (canvas) =>
    canvas.drawImage(image, 0, 0),
  );
  expectColor(
    getPixel(pixels, pixels.width * 0.75, pixels.height / 4),
    QUARTER_COLORS.topRight,
    6,
  );
});

it("finds the same subject at every size", async () => {
  const bytes = await createQuartersPhoto({ width: 600, height: 400 });
  expect((await loadBytes(bytes, 200)).saliencyMap).toEqual(
    (await loadBytes(bytes)).saliencyMap,
  );
});

it("gives the renderer the camera but not the location", async () => {
  const { metadata } = await loadBytes(await createGpsPhoto());
  expect(metadata.camera).toBe("Canon EOS R5");
  expect(JSON.stringify(metadata)).not.toMatch(/latitude/i);
});

it("reports a file whose header is sound but which cannot be decoded", async () => {
  const bytes = Buffer.from(await createQuartersPhoto());
  const frameHeaderStart = bytes.indexOf(Buffer.of(0xff, 0xc0));
  // The first component now names a quantization table that the file lacks.
  bytes[frameHeaderStart + 12] = 3;
  const photo = await fixture.importBytes(bytes);
  await expect(fixture.imaging.loadPicture(photo)).rejects.toMatchObject({
    code: ErrorCode.PhotoUnreadable,
  });
});

it("releases every Skia object with the picture", async () => {
  fixture.imaging.disposePicture(await loadBytes(await createQuartersPhoto()));
  expect(listLiveObjects(skia)).toEqual([]);
});

it("writes a thumbnail of the edit, even when the picture is disposed meanwhile", async () => {
  const { imaging, services } = fixture;
  const photo = await fixture.importBytes(await createQuartersPhoto());
  const picture = await imaging.loadPicture(photo);
  const session = buildSession(photo, {
    presetId: "instagram-square",
    flipH: true,
    border: { thicknessPct: 10 },
  });

  const writing = imaging.writeThumbnail({
    picture,
    session,
    path: "cache/thumbnails/a.jpg",
  });
  imaging.disposePicture(picture);
  await writing;

  const pixels = await readPixels(
    await services.files.readBytes("cache/thumbnails/a.jpg"),
  );
  expectColor(getPixel(pixels, 10, 10), [255, 255, 255], 2);
  expectColor(
    getPixel(pixels, pixels.width / 4, pixels.height / 4),
    QUARTER_COLORS.topRight,
    6,
  );
});

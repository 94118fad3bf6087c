import { createExportFixture } from "../../../test/helpers/exportFixture";
import {
  listLiveObjects,
  loadNativeLikeSkia,
} from "../../../test/helpers/nativeLikeSkia";
import { createPhoto } from "../../../test/helpers/photoFixtures";
import { ErrorCode } from "../../utils/errors";

const SMALL_AVIF = { format: "avif" };
const LARGE_AVIF = {
  format: "avif",
  width: 900,
  height: 900,
  encoderOptions: { effort: 0 },
};
const SOCIAL_CROP = {
  presetId: "x-avatar",
  exportTier: "social",
  cropRect: { x: 0.11, y: 0.07, w: 0.85, h: 0.85 },
  isCropPlaced: true,
};

let fixture;
beforeEach(async () => {
  fixture = await createExportFixture({ skia: await loadNativeLikeSkia() });
});

async function openPhoto(options, longSide) {
  const getColor = (x, y) => [(x * 11) % 256, (y * 7) % 256, 128];
  const photo = await fixture.importBytes(
    await createPhoto({ ...options, getColor }),
  );
  const picture = await fixture.imaging.loadPicture(photo, longSide);
  return {
    photo,
    picture,
    decode: jest.spyOn(fixture.services.codec, "decode"),
  };
}

it.each([
  ["Skia", {}],
  ["the system codec", LARGE_AVIF],
])(
  "saves the same file from an open picture's decode by %s as from a new one",
  async (_, options) => {
    const { photo, picture, decode } = await openPhoto(options);
    const [fromPicture] = await fixture.savePhoto(photo, SOCIAL_CROP);
    expect(decode).not.toHaveBeenCalled();

    fixture.imaging.disposePicture(picture);
    const [fromFile] = await fixture.savePhoto(photo, SOCIAL_CROP);
    expect(Buffer.compare(fromPicture.bytes, fromFile.bytes)).toBe(0);
  },
);

it("decodes again for an Original when the picture's decode was lossy", async () => {
  const { photo, decode } = await openPhoto(SMALL_AVIF);
  await fixture.savePhoto(photo);
  expect(decode).toHaveBeenCalledTimes(1);
});

describe("a size set in which only the larger size needs a new decode", () => {
  const SIZE_SET = { ...SOCIAL_CROP, extraPresetIds: ["instagram-square"] };

  it("saves the smaller size as a single save does", async () => {
    const { photo, decode } = await openPhoto(LARGE_AVIF);
    const [fromSet] = await fixture.savePhoto(photo, SIZE_SET);
    const [fromSingleSave] = await fixture.savePhoto(photo, SOCIAL_CROP);
    expect(decode).toHaveBeenCalledTimes(1);
    expect(Buffer.compare(fromSet.bytes, fromSingleSave.bytes)).toBe(0);
  });

  it("releases both decodes", async () => {
    const { photo, picture } = await openPhoto(LARGE_AVIF);
    await fixture.savePhoto(photo, SIZE_SET);
    fixture.imaging.disposePicture(picture);
    expect(listLiveObjects(fixture.services.skia)).toEqual([]);
  });
});

it("keeps no decode behind a thumbnail", async () => {
  const { photo, decode } = await openPhoto({}, 32);
  await fixture.savePhoto(photo, { format: "png" });
  expect(decode).toHaveBeenCalledTimes(1);
});

it("finishes a save whose picture is disposed midway, and then releases the decode", async () => {
  const { photo, picture } = await openPhoto();
  function onProgress({ completedCount }) {
    if (completedCount === 1) fixture.imaging.disposePicture(picture);
  }
  expect(
    await fixture.savePhoto(photo, { slideCount: 2, onProgress }),
  ).toHaveLength(2);
  expect(listLiveObjects(fixture.services.skia)).toEqual([]);
});

it("reports a photo whose file has gone since it was opened", async () => {
  const { photo } = await openPhoto();
  await fixture.services.files.deletePath(photo.path);
  await expect(
    fixture.savePhoto(photo, { format: "png" }),
  ).rejects.toMatchObject({ code: ErrorCode.SourceMissing });
});

import {
  joinBytes,
  VIDEO_TRAILER,
} from "../../../test/helpers/containerFixtures";
import { createExportFixture } from "../../../test/helpers/exportFixture";
import {
  containsText,
  readImageInfo,
  readTags,
} from "../../../test/helpers/inspectImage";
import {
  createGpsPhoto,
  createQuartersPhoto,
  LOCATION,
} from "../../../test/helpers/photoFixtures";
import { ErrorCode } from "../../utils/errors";

const SIZE_SET = {
  presetId: "instagram-portrait",
  extraPresetIds: ["instagram-square", "x-post"],
  format: "png",
};

let fixture;
beforeEach(async () => {
  fixture = await createExportFixture();
});

describe.each([
  ["a lossless JPEG", {}],
  ["a rendered JPEG", { border: { thicknessPct: 5 } }],
  ["a PNG", { format: "png" }],
])("metadata in %s", (_, options) => {
  async function exportTags(changes) {
    return readTags(
      await fixture.exportBytes(await createGpsPhoto(), {
        ...options,
        ...changes,
      }),
    );
  }

  it("is camera and date without location by default", async () => {
    const tags = await exportTags();
    expect(tags).toMatchObject({
      Model: "Canon EOS R5",
      DateTimeOriginal: "2024:05:17 14:30:05",
    });
    expect(Object.keys(tags).filter((name) => /GPS|Serial/.test(name))).toEqual(
      [],
    );
  });

  it("includes the location on request", async () => {
    expect(
      (await exportTags({ metadataMode: "keepAll" })).latitude,
    ).toBeCloseTo(LOCATION.latitude);
  });

  it("holds nothing of a motion photo's video", async () => {
    const motionPhoto = joinBytes(await createGpsPhoto(), VIDEO_TRAILER);
    expect(
      containsText(await fixture.exportBytes(motionPhoto, options), "+48.8584"),
    ).toBe(false);
  });

  it("is empty in the Social tier, even with Keep location", async () => {
    expect(
      await exportTags({ exportTier: "social", metadataMode: "keepAll" }),
    ).toEqual({});
  });
});

describe("a crop of a JPEG", () => {
  it("is saved losslessly, without a decode", async () => {
    const decode = jest.spyOn(fixture.services.codec, "decode");
    const photo = await fixture.importBytes(await createQuartersPhoto());
    const [savedFile] = await fixture.savePhoto(photo, {
      presetId: "instagram-square",
    });
    expect(savedFile.isLossless).toBe(true);
    expect(decode).not.toHaveBeenCalled();
  });

  it("is rendered when the lossless transform refuses the file", async () => {
    const { blockGrid } = await fixture.importBytes(
      await createQuartersPhoto(),
    );
    const progressivePhoto = await fixture.importBytes(
      await createQuartersPhoto({ encoderOptions: { progressive: true } }),
    );
    const [savedFile] = await fixture.savePhoto(
      { ...progressivePhoto, blockGrid },
      { presetId: "instagram-square" },
    );
    expect(savedFile.isLossless).toBe(false);
    expect(await readImageInfo(savedFile.bytes)).toMatchObject({
      width: 32,
      height: 32,
    });
  });
});

describe("a size set", () => {
  let photo;
  beforeEach(async () => {
    photo = await fixture.importBytes(
      await createQuartersPhoto({ width: 160, height: 100 }),
    );
  });

  it("saves each size in order, and describes each file", async () => {
    const savedFiles = await fixture.savePhoto(photo, SIZE_SET);
    const expectedSizes = [
      { width: 80, height: 100 },
      { width: 100, height: 100 },
      { width: 160, height: 90 },
    ];
    const { savedPhotos } = fixture.services.photoLibrary;
    expect(
      await Promise.all(savedPhotos.map(({ bytes }) => readImageInfo(bytes))),
    ).toMatchObject(expectedSizes);
    expect(savedFiles).toMatchObject(expectedSizes);
  });

  it("decodes the photo once", async () => {
    const decode = jest.spyOn(fixture.services.codec, "decode");
    await fixture.savePhoto(photo, SIZE_SET);
    expect(decode).toHaveBeenCalledTimes(1);
  });

  it("reports progress before the first file and after each", async () => {
    const onProgress = jest.fn();
    await fixture.savePhoto(photo, { ...SIZE_SET, onProgress });
    expect(onProgress.mock.calls.flat()).toEqual(
      [0, 1, 2, 3].map((completedCount) => ({ completedCount, totalCount: 3 })),
    );
  });
});

describe("limits", () => {
  it.each([
    ["a Pro preset", {}, { presetId: "x-header" }, ErrorCode.ProRequired],
    [
      "a Pro preset in a set",
      {},
      { presetId: "x-post", extraPresetIds: ["x-header"] },
      ErrorCode.ProRequired,
    ],
    ["Strip all", {}, { metadataMode: "stripAll" }, ErrorCode.ProRequired],
    [
      "a 20 MP Original",
      { width: 5000, height: 4000 },
      {},
      ErrorCode.ProRequired,
    ],
    [
      "a 200 MP Original, even with Pro",
      { width: 16000, height: 12500 },
      { isPro: true },
      ErrorCode.CanvasTooLarge,
    ],
  ])("refuse %s and save nothing", async (_, claimedSize, options, code) => {
    const photo = await fixture.importBytes(await createQuartersPhoto());
    await expect(
      fixture.savePhoto({ ...photo, ...claimedSize }, options),
    ).rejects.toMatchObject({ code });
    expect(fixture.services.photoLibrary.savedPhotos).toEqual([]);
  });

  it("save a file over the platform's byte limit, with a warning", async () => {
    const { runner } = fixture.services;
    const oversizedPng = await createQuartersPhoto({
      width: 900,
      height: 900,
      format: "png",
      encoderOptions: { compressionLevel: 0 },
    });
    const runJob = runner.run;
    runner.run = async (jobName, input) =>
      jobName === "encodeImage" ? oversizedPng : runJob(jobName, input);

    const photo = await fixture.importBytes(await createQuartersPhoto());
    const [savedFile] = await fixture.savePhoto(photo, {
      presetId: "x-avatar",
      exportTier: "social",
      format: "png",
    });
    expect(savedFile).toMatchObject({
      assetId: "asset-1",
      isOverByteLimit: true,
    });
  });
});

describe("a file's name", () => {
  it.each([
    [
      "starts with the photo's",
      "IMG_0042.JPG",
      {},
      /^IMG_0042-original-\d{17}\.jpg$/,
    ],
    [
      "holds only safe characters",
      "../Zoë #1?.jpeg",
      { format: "png" },
      /^Zoe-1-original-\d{17}\.png$/,
    ],
    [
      "hides the photo's when the date is removed",
      "PXL_20240517.jpg",
      { exportTier: "social" },
      /^Matboard-original-\d{17}\.jpg$/,
    ],
    [
      "numbers a slide",
      "写真.jpg",
      { slideCount: 2 },
      /^Matboard-instagram-portrait-\d{17}-01\.jpg$/,
    ],
  ])("%s", async (_, name, options, expectedPattern) => {
    await fixture.savePhoto(
      await fixture.importBytes(await createQuartersPhoto(), name),
      options,
    );
    expect(fixture.services.photoLibrary.savedPhotos[0].name).toMatch(
      expectedPattern,
    );
  });
});

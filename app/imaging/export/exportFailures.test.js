import { createExportFixture } from "../../../test/helpers/exportFixture";
import { readPixels } from "../../../test/helpers/inspectImage";
import {
  listLiveObjects,
  loadNativeLikeSkia,
} from "../../../test/helpers/nativeLikeSkia";
import { createSolidPhoto } from "../../../test/helpers/photoFixtures";
import { AppError, ErrorCode } from "../../utils/errors";
import { JOBS } from "../runner/jobs";

const SIZE_SET = {
  presetId: "instagram-portrait",
  extraPresetIds: ["instagram-square", "x-post"],
  padMode: "blur",
  border: { thicknessPct: 2 },
};

/** Makes only call number `callNumber` of the method throw `error`. */
function failCall(owner, methodName, callNumber, error) {
  const method = owner[methodName];
  const spy = jest.spyOn(owner, methodName).mockImplementation((...args) => {
    if (spy.mock.calls.length === callNumber) throw error;
    return method(...args);
  });
}

function createServiceFault(serviceName, methodName, code) {
  const inject = (services, callNumber) =>
    failCall(
      services[serviceName],
      methodName,
      callNumber,
      new AppError(code, "Injected"),
    );
  return { code, inject };
}

function createJobFault(jobName) {
  const inject = (_, callNumber) =>
    failCall(JOBS, jobName, callNumber, new Error("Out of memory"));
  return { code: ErrorCode.RenderFailed, inject };
}

const FULL_DISK = createServiceFault(
  "files",
  "writeBytes",
  ErrorCode.StorageFull,
);
const ACCESS_WITHDRAWN = createServiceFault(
  "photoLibrary",
  "savePhoto",
  ErrorCode.LibraryAccessDenied,
);

let fixture;
let photo;
beforeEach(async () => {
  fixture = await createExportFixture({ skia: await loadNativeLikeSkia() });
  photo = await fixture.importBytes(await createSolidPhoto());
});
afterEach(() => jest.restoreAllMocks());

describe.each([
  [
    "the source is gone",
    createServiceFault("files", "readBytes", ErrorCode.SourceMissing),
    1,
  ],
  ["the runner dies while decoding", createJobFault("decodeFile"), 1],
  ["the runner dies while resampling", createJobFault("resampleRegion"), 1],
  ["the runner dies while blurring", createJobFault("prepareBackdrop"), 1],
  [
    "the runner dies while drawing the second size",
    createJobFault("renderTile"),
    2,
  ],
  [
    "the runner dies while encoding the third size",
    createJobFault("encodeImage"),
    3,
  ],
  ["the disk is full", FULL_DISK, 1],
  ["the disk fills at the third size", FULL_DISK, 3],
  ["library access is withdrawn", ACCESS_WITHDRAWN, 1],
  ["library access is withdrawn at the second size", ACCESS_WITHDRAWN, 2],
])("when %s", (_, fault, callNumber) => {
  const savedCount = callNumber - 1;
  let error;
  beforeEach(async () => {
    fault.inject(fixture.services, callNumber);
    error = await fixture.savePhoto(photo, SIZE_SET).catch((reason) => reason);
  });

  it("names the cause and counts the saved files", () => {
    expect(error).toMatchObject({ code: fault.code, savedCount });
  });

  it("leaves only complete files in the library", async () => {
    const { savedPhotos } = fixture.services.photoLibrary;
    await expect(
      Promise.all(savedPhotos.map(({ bytes }) => readPixels(bytes))),
    ).resolves.toHaveLength(savedCount);
  });

  it("leaves no temporary file", async () => {
    expect(await fixture.services.files.listDirectory("cache")).toEqual([]);
  });

  it("lets the next save succeed", async () => {
    expect(await fixture.savePhoto(photo, SIZE_SET)).toHaveLength(3);
  });
});

it("reports a dead runner during a lossless crop", async () => {
  createJobFault("cropBlocks").inject(fixture.services, 1);
  await expect(fixture.savePhoto(photo)).rejects.toMatchObject({
    code: ErrorCode.RenderFailed,
    savedCount: 0,
  });
});

it("refuses to save without a logo that has gone", async () => {
  const watermark = { logoPath: "logos/deleted.png" };
  await expect(fixture.savePhoto(photo, { watermark })).rejects.toMatchObject({
    code: ErrorCode.LogoMissing,
  });
});

it("releases every Skia object after a save", async () => {
  const logoFile = fixture.services.files.addIncomingFile(
    await createSolidPhoto(),
  );
  const watermark = {
    text: "Ada",
    logoPath: await fixture.imaging.importLogo(logoFile),
  };
  await fixture.savePhoto(photo, { ...SIZE_SET, watermark });
  expect(listLiveObjects(fixture.services.skia)).toEqual([]);
});

it("releases every Skia object after a failed save", async () => {
  FULL_DISK.inject(fixture.services, 2);
  await expect(fixture.savePhoto(photo, SIZE_SET)).rejects.toThrow();
  expect(listLiveObjects(fixture.services.skia)).toEqual([]);
});

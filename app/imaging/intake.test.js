import { buildLargeJpeg } from "../../test/helpers/buildLargeJpeg";
import {
  createHeicContainer,
  joinBytes,
  VIDEO_TRAILER,
} from "../../test/helpers/containerFixtures";
import { createMemoryFiles } from "../../test/helpers/memoryServices";
import {
  createGpsPhoto,
  createTruncatedJpeg,
} from "../../test/helpers/photoFixtures";
import { ErrorCode, getUserMessage } from "../utils/errors";
import { importPhoto, readPhoto } from "./intake";

let files;

beforeEach(() => {
  files = createMemoryFiles();
});

function importBytes(bytes, name = "photo.jpg") {
  return importPhoto(files, files.addIncomingFile(bytes, name));
}

it("stores the original bytes under a relative path", async () => {
  const bytes = await createGpsPhoto();
  const photo = await importBytes(bytes, "IMG 1.JPG");
  expect(photo).toMatchObject({
    path: expect.stringMatching(/^photos\/[\w-]+\.jpg$/),
    name: "IMG 1.JPG",
    byteLength: bytes.length,
  });
  expect(await files.readBytes(photo.path)).toEqual(bytes);
});

it("recognizes HEIC bytes named .jpeg", async () => {
  const photo = await importBytes(createHeicContainer(), "photo.jpeg");
  expect(photo.format).toBe("heic");
});

it("accepts a JPEG with a video appended", async () => {
  const photo = await importBytes(
    joinBytes(await createGpsPhoto(), VIDEO_TRAILER),
  );
  expect(photo).toMatchObject({ format: "jpeg", width: 64, height: 32 });
});

describe("a large JPEG", () => {
  const UPRIGHT_SIZE = { width: 1221, height: 1643 };

  it("is described without reading its scan", async () => {
    jest.spyOn(files, "readBytes");
    expect(await importBytes(buildLargeJpeg({ orientation: 6 }))).toMatchObject(
      UPRIGHT_SIZE,
    );
    expect(files.readBytes).not.toHaveBeenCalled();
  });

  it("is accepted with a video appended", async () => {
    const bytes = joinBytes(buildLargeJpeg({ orientation: 6 }), VIDEO_TRAILER);
    expect(await importBytes(bytes)).toMatchObject(UPRIGHT_SIZE);
  });

  it("is accepted with 500 KB of comments before its header", async () => {
    const jpeg = buildLargeJpeg({ orientation: 6 });
    const comment = joinBytes([0xff, 0xfe, 0xff, 0xff], Buffer.alloc(65_533));
    const bytes = joinBytes(
      jpeg.subarray(0, 2),
      ...new Array(8).fill(comment),
      jpeg.subarray(2),
    );
    expect(await importBytes(bytes)).toMatchObject(UPRIGHT_SIZE);
  });
});

describe.each([
  ["an empty file", () => []],
  ["text", () => joinBytes("This is not a photo.")],
  ["half a JPEG", createTruncatedJpeg],
  [
    "a large JPEG without its last byte",
    () => buildLargeJpeg().subarray(0, -1),
  ],
])("%s named .jpg", (_, createBytes) => {
  it("is refused with a message", async () => {
    const message = await importBytes(await createBytes()).catch(
      getUserMessage,
    );
    expect(message).toBe("This photo couldn't be opened.");
  });

  it("leaves no file behind", async () => {
    await expect(importBytes(await createBytes())).rejects.toThrow();
    expect(files.bytesByPath.size + files.incomingBytesByUri.size).toBe(0);
  });
});

it("refuses a file over 200 MB without reading it", async () => {
  jest.spyOn(files, "getFileSize").mockResolvedValue(200_000_001);
  jest.spyOn(files, "readBytes");
  await expect(importBytes(await createGpsPhoto())).rejects.toMatchObject({
    code: ErrorCode.PhotoTooLarge,
  });
  expect(files.readBytes).not.toHaveBeenCalled();
});

it("reports a stored photo that is gone", async () => {
  await expect(readPhoto(files, "photos/gone.jpg")).rejects.toMatchObject({
    code: ErrorCode.SourceMissing,
  });
});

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

describe.each([
  ["an empty file", () => []],
  ["text", () => joinBytes("This is not a photo.")],
  ["half a JPEG", createTruncatedJpeg],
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

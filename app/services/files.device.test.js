import { Directory, File, Paths } from "expo-file-system";
import { Platform } from "react-native";
import { ErrorCode } from "../utils/errors";
import { createFiles } from "./files";

// jest-expo backs expo-file-system with the library's own in-memory implementation.
const BYTES = Uint8Array.of(1, 2, 3);
const DISK_FULL_MESSAGE = Platform.select({
  ios: "You can’t save the file “a.jpg” because the volume “User” is out of space.",
  android: "java.io.IOException: No space left on device",
});

// React Native provides this on a phone, and its Jest preset does not.
globalThis.requestIdleCallback = (callback) => setTimeout(callback);

const excludeFromBackup = jest.fn();
const files = createFiles({ excludeFromBackup });

function writeFile(...uriParts) {
  const file = new File(...uriParts);
  file.create({ intermediates: true, overwrite: true });
  file.write(BYTES);
  return file;
}

afterEach(() => {
  jest.restoreAllMocks();
  [...Paths.cache.list(), ...Paths.document.list()].forEach((entry) =>
    entry.delete(),
  );
});

describe("readRange", () => {
  beforeEach(() => writeFile(Paths.document, "photos/a.jpg"));

  it("reads from start up to end", async () => {
    expect(await files.readRange("photos/a.jpg", 1, 2)).toEqual(
      Uint8Array.of(2),
    );
  });

  it("stops at the end of the file", async () => {
    expect(await files.readRange("photos/a.jpg", 1, 100)).toEqual(
      Uint8Array.of(2, 3),
    );
  });
});

describe("writeBytes", () => {
  function fillDisk() {
    jest.spyOn(File.prototype, "open").mockReturnValue({
      writeBytes() {
        throw new Error(DISK_FULL_MESSAGE);
      },
      close() {},
    });
  }

  it("stores a cache path in the cache directory", async () => {
    await files.writeBytes("cache/exports/a.jpg", BYTES);
    expect(await files.getUri("cache/exports/a.jpg")).toContain(
      Paths.cache.uri,
    );
  });

  it("stores any other path in the document directory, out of backups", async () => {
    await files.writeBytes("logos/a.png", BYTES);
    expect(excludeFromBackup).toHaveBeenLastCalledWith(
      new Directory(Paths.document, "logos").uri,
    );
  });

  it("replaces an existing file", async () => {
    await files.writeBytes("logos/a.png", Uint8Array.of(9));
    await files.writeBytes("logos/a.png", BYTES);
    expect(await files.readBytes("logos/a.png")).toEqual(BYTES);
  });

  it("reports a full disk", async () => {
    fillDisk();
    await expect(files.writeBytes("logos/a.png", BYTES)).rejects.toMatchObject({
      code: ErrorCode.StorageFull,
    });
  });

  it("joins the parts of a file", async () => {
    await files.writeBytes("logos/a.png", BYTES.subarray(1), BYTES);
    expect(await files.readBytes("logos/a.png")).toEqual(
      Uint8Array.of(2, 3, 1, 2, 3),
    );
  });

  it("leaves only the previous content after a failed write", async () => {
    await files.writeBytes("logos/a.png", BYTES);
    fillDisk();
    await expect(
      files.writeBytes("logos/a.png", Uint8Array.of(9)),
    ).rejects.toThrow();
    expect(await files.listDirectory("logos")).toEqual(["logos/a.png"]);
    expect(await files.readBytes("logos/a.png")).toEqual(BYTES);
  });
});

describe("incoming files", () => {
  it("takes over the picker's copy", async () => {
    const source = writeFile(Paths.cache, "ImagePicker/a.jpeg");
    await files.importFile(source.uri, "photos/a.jpg");
    expect(await files.readBytes("photos/a.jpg")).toEqual(BYTES);
    expect(source.exists).toBe(false);
  });

  it("copies another app's content URI and leaves it there", async () => {
    const source = writeFile("content://media/external/images/media/7");
    await files.importFile(source.uri, "photos/a.jpg");
    expect(await files.readBytes("photos/a.jpg")).toEqual(BYTES);
    expect(source.exists).toBe(true);
  });

  it("reports a copy that never arrived as an unreadable photo", async () => {
    await expect(
      files.importFile(`${Paths.cache.uri}PhotoDrop/missing`, "photos/a.jpg"),
    ).rejects.toMatchObject({ code: ErrorCode.PhotoUnreadable });
  });

  it("discards a temporary copy", async () => {
    const source = writeFile(Paths.cache, "ImagePicker/a.jpeg");
    await files.discardFile(source.uri);
    expect(source.exists).toBe(false);
  });

  it("never discards another app's content URI", async () => {
    const source = writeFile("content://media/external/images/media/7");
    await files.discardFile(source.uri);
    expect(source.exists).toBe(true);
  });

  it.each(["ImagePicker", "ImageManipulator", "PhotoDrop", "ReceivedShares"])(
    "deletes the leftover copies in %s",
    async (directoryName) => {
      const leftoverFile = writeFile(Paths.cache, directoryName, "a.jpg");
      await files.deleteIncomingCopies();
      expect(leftoverFile.exists).toBe(false);
    },
  );
});

describe("a missing path", () => {
  it.each(["readBytes", "readRange", "getUri"])(
    "makes %s report SourceMissing",
    async (methodName) => {
      await expect(files[methodName]("photos/a.jpg")).rejects.toMatchObject({
        code: ErrorCode.SourceMissing,
      });
    },
  );

  it("has no size", async () => {
    expect(await files.getFileSize("photos/a.jpg")).toBeNull();
  });

  it("lists as empty", async () => {
    expect(await files.listDirectory("photos")).toEqual([]);
  });

  it("can be deleted", async () => {
    await expect(files.deletePath("photos/a.jpg")).resolves.toBeUndefined();
  });
});

describe("directories", () => {
  const NESTED_PATH = "cache/exports/1/Summer photo.jpg";

  it("lists nested files by the paths that they were written with", async () => {
    await files.writeBytes(NESTED_PATH, BYTES);
    expect(await files.listDirectory("cache/exports")).toEqual([NESTED_PATH]);
  });

  it.each([NESTED_PATH, "cache/exports"])("deletes %s", async (path) => {
    await files.writeBytes(NESTED_PATH, BYTES);
    await files.deletePath(path);
    expect(await files.getFileSize(NESTED_PATH)).toBeNull();
  });
});

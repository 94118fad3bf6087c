import { concatBytes } from "../../app/imaging/formats/bytes";
import { AppError, ErrorCode } from "../../app/utils/errors";

/** The files service in memory. `bytesByPath` and `incomingBytesByUri` are open to tests. */
export function createMemoryFiles() {
  const bytesByPath = new Map();
  const incomingBytesByUri = new Map();
  let incomingCount = 0;

  function getBytes(path) {
    if (!bytesByPath.has(path))
      throw new AppError(ErrorCode.SourceMissing, `No file at path=${path}`);
    return bytesByPath.get(path);
  }

  const listPaths = (directory) =>
    [...bytesByPath.keys()].filter((path) => path.startsWith(`${directory}/`));

  return {
    bytesByPath,
    incomingBytesByUri,

    /** Makes the temporary copy that a picker, a share or a drop would, and returns its IncomingFile. */
    addIncomingFile(bytes, name = "photo.jpg") {
      incomingCount += 1;
      const uri = `incoming://${incomingCount}`;
      incomingBytesByUri.set(uri, new Uint8Array(bytes));
      return { uri, name };
    },

    async importFile(uri, path) {
      if (!incomingBytesByUri.has(uri))
        throw new AppError(
          ErrorCode.PhotoUnreadable,
          `No readable file at uri=${uri}`,
        );
      bytesByPath.set(path, incomingBytesByUri.get(uri));
      incomingBytesByUri.delete(uri);
    },
    async discardFile(uri) {
      incomingBytesByUri.delete(uri);
    },
    readBytes: async (path) => getBytes(path).slice(),
    readRange: async (path, start, end) => getBytes(path).slice(start, end),
    async writeBytes(path, ...parts) {
      bytesByPath.set(path, concatBytes(parts));
    },
    getFileSize: async (path) => bytesByPath.get(path)?.length ?? null,
    async deletePath(path) {
      [path, ...listPaths(path)].forEach((entry) => bytesByPath.delete(entry));
    },
    listDirectory: async (path) => listPaths(path),
    async getUri(path) {
      getBytes(path);
      return `memory://${path}`;
    },
    deleteIncomingCopies: async () => incomingBytesByUri.clear(),
  };
}

export function createMemoryStorage() {
  const values = new Map();
  return {
    getItem: async (key) => values.get(key) ?? null,
    async setItem(key, value) {
      values.set(key, value);
    },
    async removeItem(key) {
      values.delete(key);
    },
    getAllKeys: async () => [...values.keys()],
  };
}

/** `savedPhotos` lists `{ name, bytes }` in the order of saving. */
export function createMemoryPhotoLibrary(files) {
  const savedPhotos = [];
  return {
    savedPhotos,
    requestWriteAccess: async () => true,
    async savePhoto(path) {
      savedPhotos.push({
        name: path.split("/").at(-1),
        bytes: await files.readBytes(path),
      });
      return `asset-${savedPhotos.length}`;
    },
    async openLibrary() {},
  };
}

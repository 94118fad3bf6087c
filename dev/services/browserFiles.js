import { createStore, delMany, get, keys, set } from "idb-keyval";
import { AppError, ErrorCode } from "../../app/utils/errors";
import { createBlob } from "./createBlob";

/** The files service on IndexedDB: one Blob for each relative path. */
export function createBrowserFiles(standInStore) {
  const database = createStore("matboard-files", "files");
  const objectUrlByPath = new Map();

  function revokeObjectUrl(path) {
    URL.revokeObjectURL(objectUrlByPath.get(path));
    objectUrlByPath.delete(path);
  }

  async function readBlob(path) {
    const blob = await get(path, database);
    if (!blob)
      throw new AppError(ErrorCode.SourceMissing, `No file at path=${path}`);
    return blob;
  }

  async function writeBlob(path, blob) {
    if (standInStore.getState().isStorageFull) {
      throw new AppError(
        ErrorCode.StorageFull,
        `No space to write path=${path}`,
      );
    }
    await set(path, blob, database);
    revokeObjectUrl(path);
  }

  async function listDirectory(path) {
    const prefix = path.endsWith("/") ? path : `${path}/`;
    return (await keys(database)).filter((key) => key.startsWith(prefix));
  }

  return {
    listDirectory,

    async importFile(uri, path) {
      const response = await fetch(uri);
      await writeBlob(path, await response.blob());
      URL.revokeObjectURL(uri);
    },

    async discardFile(uri) {
      URL.revokeObjectURL(uri);
    },

    async readBytes(path) {
      const blob = await readBlob(path);
      return new Uint8Array(await blob.arrayBuffer());
    },

    async readRange(path, start, end) {
      const blob = await readBlob(path);
      return new Uint8Array(await blob.slice(start, end).arrayBuffer());
    },

    writeBytes: async (path, ...parts) =>
      writeBlob(path, await createBlob(parts)),

    async getFileSize(path) {
      const blob = await get(path, database);
      return blob?.size ?? null;
    },

    async deletePath(path) {
      const paths = [path, ...(await listDirectory(path))];
      await delMany(paths, database);
      paths.forEach(revokeObjectUrl);
    },

    async getUri(path) {
      const blob = await readBlob(path);
      if (!objectUrlByPath.has(path))
        objectUrlByPath.set(path, URL.createObjectURL(blob));
      return objectUrlByPath.get(path);
    },

    // Incoming copies are object URLs here, and those end with the page.
    async deleteIncomingCopies() {},
  };
}

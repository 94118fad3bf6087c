import { Directory, File, FileMode, Paths } from "expo-file-system";
import { AppError, ErrorCode } from "../utils/errors";
import { forEachSlice } from "./forEachSlice";
import { isContentUri, SHARE_DIRECTORY_NAME } from "./incomingFiles";
import { isStorageFullError } from "./storageErrors";
import { waitUntilIdle } from "./waitUntilIdle";

// The cache directories where libraries and local modules leave copies of photos.
const INCOMING_DIRECTORY_NAMES = [
  "ImagePicker",
  "ImageManipulator",
  "PhotoDrop",
  SHARE_DIRECTORY_NAME,
];

// Resolved on every use, because the iOS container moves between app updates.
const getRoot = (path) =>
  path.split("/")[0] === "cache" ? Paths.cache : Paths.document;
const getFile = (path) => new File(getRoot(path), path);
const getDirectory = (path) => new Directory(getRoot(path), path);

function getExistingFile(path) {
  const file = getFile(path);
  if (!file.exists)
    throw new AppError(ErrorCode.SourceMissing, `No file at path=${path}`);
  return file;
}

function deleteIfPresent(entry) {
  if (entry.exists) entry.delete();
}

function listFilePaths(path) {
  const directory = getDirectory(path);
  if (!directory.exists) return [];
  return directory.list().flatMap((entry) => {
    const entryPath = `${path}/${entry.name}`;
    return entry instanceof Directory ? listFilePaths(entryPath) : [entryPath];
  });
}

export function createFiles({ excludeFromBackup }) {
  /** Has `writeFile` fill a file beside `path` and then moves it, so that `path` never holds a partial file. */
  async function writeAtomically(path, writeFile) {
    const partialPath = `${path}.partial`;
    try {
      const directory = getFile(path).parentDirectory;
      directory.create({ intermediates: true, idempotent: true });
      excludeFromBackup(directory.uri);
      await writeFile(getFile(partialPath));
      await getFile(partialPath).move(getFile(path), { overwrite: true });
    } catch (cause) {
      deleteIfPresent(getFile(partialPath));
      if (!isStorageFullError(cause)) throw cause;
      throw new AppError(
        ErrorCode.StorageFull,
        `No space to write path=${path}`,
        { cause },
      );
    }
  }

  return {
    async importFile(uri, path) {
      const source = new File(uri);
      if (!source.exists)
        throw new AppError(
          ErrorCode.PhotoUnreadable,
          `No readable file at uri=${uri}`,
        );
      // A content URI is another app's own file, so it is copied and never moved or deleted.
      await writeAtomically(path, (file) =>
        isContentUri(uri)
          ? source.copy(file, { overwrite: true })
          : source.move(file, { overwrite: true }),
      );
    },

    async discardFile(uri) {
      if (!isContentUri(uri)) deleteIfPresent(new File(uri));
    },

    readBytes: async (path) => getExistingFile(path).bytes(),

    /** The bytes from offset `start` up to `end` or the end of the file. */
    async readRange(path, start, end) {
      // A handle reads synchronously, and callers ask for several ranges at once.
      await waitUntilIdle();
      const handle = getExistingFile(path).open(FileMode.ReadOnly);
      try {
        handle.offset = start;
        return handle.readBytes(end - start);
      } finally {
        handle.close();
      }
    },

    writeBytes: (path, ...parts) =>
      writeAtomically(path, async (file) => {
        file.create({ overwrite: true });
        // A handle, because appending with File.write crashes on iOS when the disk is full.
        const handle = file.open(FileMode.WriteOnly);
        try {
          await forEachSlice(parts, (slice) => handle.writeBytes(slice));
        } finally {
          handle.close();
        }
      }),

    async getFileSize(path) {
      const file = getFile(path);
      return file.exists ? file.size : null;
    },

    async deletePath(path) {
      const { exists, isDirectory } = Paths.info(
        Paths.join(getRoot(path), path),
      );
      if (exists) (isDirectory ? getDirectory(path) : getFile(path)).delete();
    },

    listDirectory: async (path) => listFilePaths(path),

    getUri: async (path) => getExistingFile(path).uri,

    async deleteIncomingCopies() {
      for (const name of INCOMING_DIRECTORY_NAMES)
        deleteIfPresent(new Directory(Paths.cache, name));
    },
  };
}

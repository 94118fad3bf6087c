import { once } from "es-toolkit";

import { decodePhoto } from "./decodePhoto";

/**
 * Wraps `codec` so that a save reuses the decode behind an open picture, when a new decode would give
 * the same pixels. A source is closed when its last user closes it.
 */
export function createSharingCodec({ codec, files }) {
  const sharedEntries = new Set();

  function acquireSource(entry) {
    entry.userCount += 1;
    const close = once(() => {
      entry.userCount -= 1;
      if (entry.userCount > 0) return;
      sharedEntries.delete(entry);
      entry.source.close();
    });
    return { ...entry.source, close };
  }

  function findSharedEntry(photo, request) {
    return [...sharedEntries].find(
      ({ path, source }) => path === photo.path && source.canServe(request),
    );
  }

  async function decode(photo, request) {
    // A recent edit needs the file, so its absence is still left for the codec to report.
    const hasFile = (await files.getFileSize(photo.path)) !== null;
    const sharedEntry = findSharedEntry(photo, request);
    if (hasFile && sharedEntry) return acquireSource(sharedEntry);

    const source = await decodePhoto({ codec, files }, photo, request);
    const entry = { path: photo.path, source, userCount: 0 };
    // Only a picture's decode is sure to cover the whole photo.
    if (request.isDraft) sharedEntries.add(entry);
    return acquireSource(entry);
  }

  return {
    decode,
    hasOpenDecode: (photo, request) =>
      findSharedEntry(photo, request) !== undefined,
    createEncoder: (size) => codec.createEncoder(size),
  };
}

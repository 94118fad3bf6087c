import { Mutex } from "es-toolkit";
import { nanoid } from "nanoid/non-secure";
import { ErrorCode } from "../utils/errors";
import { runExclusively } from "../utils/runExclusively";

const REDRAW_PICTURE_SIDE = 1024;
// Each redraw decodes a photo, so they run one at a time.
const redrawMutex = new Mutex();

/** Each thumbnail gets a new name, because the image view caches by address. */
export function createThumbnailPath() {
  return `cache/thumbnails/${nanoid()}.jpg`;
}

export function isSourceError(error) {
  return [ErrorCode.SourceMissing, ErrorCode.PhotoUnreadable].includes(
    error.code,
  );
}

async function redrawThumbnail(imaging, { session, thumbnailPath }) {
  const photo = await imaging.readPhoto(session.sourceUri);
  const picture = await imaging.loadPicture(photo, REDRAW_PICTURE_SIDE);
  try {
    await imaging.writeThumbnail({ picture, session, path: thumbnailPath });
  } finally {
    imaging.disposePicture(picture);
  }
}

/**
 * Resolves to `{ thumbnailUri, isSourceAvailable }` and never rejects. The system may purge the cache
 * directory at any time, so a missing thumbnail is drawn again. If that fails, `thumbnailUri` is null.
 */
export async function resolveThumbnail(
  { services, imaging, stores },
  { session, thumbnailPath },
) {
  const { files } = services;
  try {
    if (!(await files.getFileSize(thumbnailPath))) {
      await runExclusively(redrawMutex, () =>
        redrawThumbnail(imaging, { session, thumbnailPath }),
      );
      // Its entry may have been removed meanwhile.
      await stores.deleteUnreferencedFiles([thumbnailPath]);
    }
    return {
      thumbnailUri: await files.getUri(thumbnailPath),
      isSourceAvailable: Boolean(await files.getFileSize(session.sourceUri)),
    };
  } catch (error) {
    return { thumbnailUri: null, isSourceAvailable: !isSourceError(error) };
  }
}

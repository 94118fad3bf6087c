// Loading, exporting and releasing one photo of a batch. No function here rejects.
import { nanoid } from "nanoid/non-secure";
import {
  getErrorResult,
  getSavedResult,
  PENDING_RESULT,
  predictResult,
} from "../utils/batchResults";
import {
  applyFrameSettings,
  applySharedSettings,
} from "../utils/batchSettings";
import { getUserMessage } from "../utils/errors";
import { createSession } from "../utils/session";
import { schedulePictureDisposal } from "./pictureDisposal";

// Fifty pictures of this size take about 40 MB.
const CONTACT_SHEET_PICTURE_SIDE = 512;

/** `source` has a `name` and one of: an incoming `file`, a `photo`, a stored `session`, a `loadFailure` message. */
export function createItem(source) {
  return {
    id: nanoid(),
    file: null,
    photo: null,
    session: null,
    picture: null,
    loadFailure: null,
    ...PENDING_RESULT,
    ...source,
  };
}

export function isItemLoading(item) {
  return item.picture === null && item.loadFailure === null;
}

/** Resolves to the item with its photo, session and small picture, or with a `loadFailure`. */
export async function loadItem(imaging, item) {
  let { photo } = item;
  try {
    photo ??= item.file
      ? await imaging.importPhoto(item.file)
      : {
          ...(await imaging.readPhoto(item.session.sourceUri)),
          name: item.name,
        };
    const picture = await imaging.loadPicture(
      photo,
      CONTACT_SHEET_PICTURE_SIDE,
    );
    const session = item.session ?? createSession(photo);
    return { ...item, file: null, photo, picture, session, loadFailure: null };
  } catch (error) {
    return { ...item, file: null, photo, loadFailure: getUserMessage(error) };
  }
}

/** Crops a loaded item to `settings`. One that is still loading is cropped when its picture arrives. */
export function frameItem(item, settings, previousSettings) {
  if (!item.picture) return item;
  const { session, picture } = item;
  return {
    ...item,
    session: applyFrameSettings({
      session,
      saliencyMap: picture.saliencyMap,
      settings,
      previousSettings,
    }),
  };
}

/** Resolves to the item's `{ status, reason }`. */
export async function exportItem(
  { services, imaging },
  { item, settings, isPro },
) {
  if (item.loadFailure) return predictResult(item, settings, isPro);
  try {
    const session = applySharedSettings(item.session, settings);
    const savedFiles = await imaging.exportSession({
      photo: item.photo,
      session,
      isPro,
    });
    await Promise.allSettled(
      savedFiles.map(({ path }) => services.files.deletePath(path)),
    );
    return getSavedResult(savedFiles);
  } catch (error) {
    return getErrorResult(error);
  }
}

/** Frees the items' pictures and the temporary copies that were never imported. */
export async function releaseItems({ services, imaging }, items) {
  for (const { picture } of items) {
    if (picture) schedulePictureDisposal(imaging, picture);
  }
  const incomingFiles = items.flatMap((item) => item.file ?? []);
  await Promise.allSettled(
    incomingFiles.map(({ uri }) => services.files.discardFile(uri)),
  );
}

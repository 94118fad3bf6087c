import { without } from "es-toolkit";
import { createStore } from "zustand/vanilla";
import { getUserMessage } from "../utils/errors";
import { findIncomingCountError } from "../utils/incomingCount";
import { createSession } from "../utils/session";

const SINGLE_THUMBNAIL_SIDE = 1024;
const GRID_THUMBNAIL_SIDE = 512;

const EMPTY_INBOX = {
  queuedFiles: [],
  photos: [],
  thumbnailUriByPath: {},
  failures: [],
};

export function countInboxItems({ queuedFiles, photos, failures }) {
  return queuedFiles.length + photos.length + failures.length;
}

/** Photos that arrived by share and wait for Edit or Batch. A later share adds to them, so none is lost. */
export function createInboxStore({ services, imaging, stores }) {
  async function renderThumbnail(photo, longSide) {
    const picture = await imaging.loadPicture(photo, longSide);
    try {
      return await imaging.createThumbnailUri({
        picture,
        session: createSession(photo),
      });
    } finally {
      imaging.disposePicture(picture);
    }
  }

  async function loadFile(file, thumbnailSide) {
    let photo;
    try {
      photo = await imaging.importPhoto(file);
      return {
        photo,
        thumbnailUri: await renderThumbnail(photo, thumbnailSide),
      };
    } catch (error) {
      return {
        photo,
        failure: { name: file.name, reason: getUserMessage(error) },
      };
    }
  }

  return createStore((set, get) => {
    // A file leaves the queue early when the user closes the Share screen.
    const isQueued = (file) => get().queuedFiles.includes(file);

    function addResult(file, { photo, thumbnailUri, failure }) {
      const { photos, thumbnailUriByPath, failures } = get();
      const queuedFiles = without(get().queuedFiles, file);
      if (failure) {
        set({ queuedFiles, failures: [...failures, failure] });
      } else {
        set({
          queuedFiles,
          photos: [...photos, photo],
          thumbnailUriByPath: {
            ...thumbnailUriByPath,
            [photo.path]: thumbnailUri,
          },
        });
      }
    }

    async function processFile(file, thumbnailSide) {
      if (!isQueued(file)) {
        await services.files.discardFile(file.uri);
        return;
      }
      const result = await loadFile(file, thumbnailSide);
      if (isQueued(file)) addResult(file, result);
      await stores.deleteUnreferencedFiles([result.photo?.path]);
    }

    return {
      ...EMPTY_INBOX,

      async receiveFiles(files) {
        const countError = findIncomingCountError(
          files.length,
          countInboxItems(get()),
        );
        if (countError) {
          stores.notices.getState().showError(countError);
          await Promise.all(
            files.map(({ uri }) => services.files.discardFile(uri)),
          );
          return;
        }
        set({ queuedFiles: [...get().queuedFiles, ...files] });
        const thumbnailSide =
          files.length === 1 ? SINGLE_THUMBNAIL_SIDE : GRID_THUMBNAIL_SIDE;
        for (const file of files) await processFile(file, thumbnailSide);
      },

      async removePhoto(photo) {
        set({ photos: without(get().photos, photo) });
        await stores.deleteUnreferencedFiles([photo.path]);
      },

      /** Empties the inbox and deletes the copies that neither the editor nor a batch has taken. */
      async clearInbox() {
        const paths = get().photos.map((photo) => photo.path);
        set(EMPTY_INBOX);
        await stores.deleteUnreferencedFiles(paths);
      },
    };
  });
}

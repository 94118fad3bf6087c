import { createStore } from "zustand/vanilla";
import { getUserMessage } from "../utils/errors";
import { findIncomingCountError } from "../utils/incomingCount";

/** Photos that arrived by share and wait for Edit or Batch. A later share adds to them, so none is lost. */
export function createInboxStore({ services, imaging, stores }) {
  return createStore((set, get) => {
    async function importFile(file) {
      try {
        const photo = await imaging.importPhoto(file);
        set({ photos: [...get().photos, photo] });
      } catch (error) {
        const failure = { name: file.name, reason: getUserMessage(error) };
        set({ failures: [...get().failures, failure] });
      }
      set({ importingCount: get().importingCount - 1 });
    }

    return {
      photos: [],
      failures: [],
      importingCount: 0,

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
        set({ importingCount: get().importingCount + files.length });
        for (const file of files) await importFile(file);
      },

      async removePhoto(path) {
        set({ photos: get().photos.filter((photo) => photo.path !== path) });
        await stores.deleteUnreferencedFiles([path]);
      },

      /** Empties the inbox and deletes the copies that neither the editor nor a batch has taken. */
      async clearInbox() {
        const paths = get().photos.map((photo) => photo.path);
        set({ photos: [], failures: [] });
        await stores.deleteUnreferencedFiles(paths);
      },
    };
  });
}

export function countInboxItems({ photos, failures, importingCount }) {
  return photos.length + failures.length + importingCount;
}

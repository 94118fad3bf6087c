import { orderBy } from "es-toolkit";
import { createStore } from "zustand/vanilla";
import { applySharedSettings } from "../utils/batchSettings";
import { recordDrafts } from "./draftRecorder";
import { listDraftPaths } from "./fileRetention";
import { createStoredCollection } from "./storedCollection";
import { draftSchema } from "./storedSchemas";
import { createThumbnailPath, resolveThumbnail } from "./thumbnails";

function getCoverSession(draft) {
  return draft.kind === "edit"
    ? draft.session
    : applySharedSettings(draft.items[0].session, draft.settings);
}

/** Work that was open when the system killed the app. Home offers it until the user resumes or discards it. */
export function createDraftStore({ services, imaging, stores }) {
  const collection = createStoredCollection({
    storage: services.storage,
    name: "drafts",
    schema: draftSchema,
  });

  return createStore((set, get) => ({
    // Unsaved edits and batches of earlier launches, newest first.
    drafts: [],
    // The picker's selection, if Android destroyed the app while the picker was open.
    pendingFiles: [],
    hasUnreadableData: false,

    async loadDrafts() {
      const { entries, hasUnreadableData } = await collection.readAll();
      const drafts = entries.map((entry) => ({
        ...entry,
        thumbnailPath: createThumbnailPath(),
        thumbnailUri: null,
      }));
      set({
        drafts: orderBy(drafts, ["updatedAt"], ["desc"]),
        hasUnreadableData,
      });
      recordDrafts({ collection, stores });
      try {
        set({ pendingFiles: await services.picker.getPendingPhotos() });
      } catch (error) {
        stores.notices.getState().showError(error);
      }
    },

    async refreshDraftThumbnails() {
      for (const draft of get().drafts) {
        const { id, thumbnailPath } = draft;
        const source = { session: getCoverSession(draft), thumbnailPath };
        const { thumbnailUri } = await resolveThumbnail(
          { services, imaging, stores },
          source,
        );
        set({
          drafts: get().drafts.map((entry) =>
            entry.id === id ? { ...entry, thumbnailUri } : entry,
          ),
        });
      }
    },

    /** Also ends the offer of a resumed draft, whose files the editor or the batch then keeps. */
    async removeDraft(draft) {
      try {
        await collection.remove(draft.id);
      } catch (error) {
        stores.notices.getState().showError(error);
        return;
      }
      set({ drafts: get().drafts.filter(({ id }) => id !== draft.id) });
      await stores.deleteUnreferencedFiles(listDraftPaths(draft));
    },

    /** Hands the pending files over to the caller, which imports or discards them. */
    takePendingFiles() {
      const { pendingFiles } = get();
      set({ pendingFiles: [] });
      return pendingFiles;
    },

    async discardPendingFiles() {
      const files = get().takePendingFiles();
      await Promise.allSettled(
        files.map(({ uri }) => services.files.discardFile(uri)),
      );
    },
  }));
}

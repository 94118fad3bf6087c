import { partition, without } from "es-toolkit";
import { createStore } from "zustand/vanilla";
import { createBatchSettings } from "../utils/batchSettings";
import { updateSize } from "../utils/sizeSets";
import { createItem, frameItem, isItemLoading } from "./batchItems";
import { createBatchQueue } from "./batchQueue";
import { createRunActions } from "./batchRunActions";

const CLOSED_BATCH = {
  items: [],
  settings: null,
  // Whether a setting or a crop changed since the last run.
  isEdited: false,
  isRunning: false,
  isCancelling: false,
};

export function createBatchStore({ services, imaging, stores }) {
  return createStore((set, get) => {
    const queue = createBatchQueue({ services, imaging, stores }, set, get);

    async function openItems(sources, storedSettings) {
      const previousBatch = get();
      const items = sources.map(createItem);
      const settings =
        storedSettings ?? createBatchSettings(stores.preferences.getState());
      set({
        ...CLOSED_BATCH,
        items,
        settings,
        isEdited: Boolean(storedSettings),
      });
      await queue.releaseBatch(previousBatch);
      await queue.processItems(items.filter(isItemLoading), (item) =>
        queue.prepareItem(item, storedSettings),
      );
    }

    return {
      ...CLOSED_BATCH,
      ...createRunActions({ services, imaging, stores, queue }, set, get),

      // The open actions show the items at once, and resolve when all are loaded.
      openFiles: (files) =>
        openItems(files.map((file) => ({ name: file.name, file }))),

      openPhotos: (photos, failures = []) =>
        openItems([
          ...photos.map((photo) => ({ name: photo.name, photo })),
          ...failures.map(({ name, reason }) => ({
            name,
            loadFailure: reason,
          })),
        ]),

      openDraft: (draft) => openItems(draft.items, draft.settings),

      updateSettings(patch) {
        const previousSettings = get().settings;
        const merged = { ...previousSettings, ...patch };
        const settings = {
          ...merged,
          extraPresetIds: without(merged.extraPresetIds, merged.presetId),
        };
        const items = get().items.map((item) =>
          frameItem(item, settings, previousSettings),
        );
        set({ settings, items, isEdited: true });
        stores.deleteUnreferencedFiles([previousSettings.watermark.logoPath]);
      },

      /** Keeps the crop and padding mode of `sizeSession` for that size of this item alone. */
      adjustItem(id, sizeSession) {
        queue.updateItem(id, {
          session: updateSize(queue.findItem(id).session, sizeSession),
        });
        get().updateSettings({ padColor: sizeSession.padColor });
      },

      removeItem(id) {
        const [removedItems, items] = partition(
          get().items,
          (item) => item.id === id,
        );
        set({ items });
        return queue.releaseBatch({ items: removedItems });
      },

      closeBatch() {
        const batch = get();
        set(CLOSED_BATCH);
        return queue.releaseBatch(batch);
      },
    };
  });
}

export function hasUnsavedBatchWork({ items, isEdited, isRunning }) {
  return items.length > 0 && (isEdited || isRunning);
}

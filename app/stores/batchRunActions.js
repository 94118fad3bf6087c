import { CANCELLED_RESULT, PENDING_RESULT } from "../utils/batchResults";
import { applySharedSettings } from "../utils/batchSettings";
import { exportItem, isItemLoading } from "./batchItems";
import { assertLibraryAccess } from "./libraryAccess";

/** The slice of the batch store that saves its items to the photo library. */
export function createRunActions(
  { services, imaging, stores, queue },
  set,
  get,
) {
  async function saveItem({ id, photo, loadFailure }) {
    if (get().isCancelling) {
      queue.updateItem(id, CANCELLED_RESULT);
      return;
    }
    // A decode can fail for lack of memory, so a photo that was imported gets another attempt.
    if (loadFailure && photo) await queue.prepareItem(queue.findItem(id));

    const item = queue.findItem(id);
    if (!item) return;
    const { isPro } = stores.entitlement.getState();
    const result = await exportItem(
      { services, imaging },
      { item, settings: get().settings, isPro },
    );
    queue.updateItem(id, result);
  }

  /** Resolves to whether the run took place. */
  async function saveItems(items) {
    try {
      await assertLibraryAccess(services.photoLibrary);
    } catch (error) {
      stores.notices.getState().showError(error);
      return false;
    }
    for (const { id } of items) queue.updateItem(id, PENDING_RESULT);
    set({ isEdited: false });
    await queue.processItems(items, saveItem);
    return true;
  }

  return {
    /** Saves `items`, by default all, and resolves to those that were saved. The others keep their results. */
    async runBatch(items = get().items) {
      const isBusy = get().isRunning || get().items.some(isItemLoading);
      if (isBusy || items.length === 0) return [];
      set({ isRunning: true });
      const hasRun = await saveItems(items);

      const finishedItems = items.flatMap(({ id }) => queue.findItem(id) ?? []);
      const isBatchClosed = finishedItems.length === 0;
      if (isBatchClosed) return [];
      set({ isRunning: false, isCancelling: false });

      const savedItems = finishedItems.filter(
        ({ status }) => hasRun && status === "saved",
      );
      if (savedItems.length > 0) {
        const session = applySharedSettings(
          savedItems[0].session,
          get().settings,
        );
        await stores.preferences.getState().rememberSavedSession(session);
      }
      return savedItems;
    },

    /** The photo in progress is finished, and the rest are skipped. */
    cancelBatch: () => set({ isCancelling: get().isRunning }),
  };
}

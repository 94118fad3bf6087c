import { Mutex } from "es-toolkit";
import { runExclusively } from "../utils/runExclusively";
import { frameItem, loadItem, releaseItems } from "./batchItems";
import { listBatchPaths } from "./fileRetention";

/**
 * Runs the batch store's work on photos one task at a time, so only one full-size photo is in memory
 * and none is deleted while in use. `set` and `get` are the store's.
 */
export function createBatchQueue({ services, imaging, stores }, set, get) {
  const mutex = new Mutex();

  function findItem(id) {
    return get().items.find((item) => item.id === id);
  }

  function updateItem(id, patch) {
    set({
      items: get().items.map((item) =>
        item.id === id ? { ...item, ...patch } : item,
      ),
    });
  }

  /** Runs `task` on the current state of each item in turn, and omits those that were removed meanwhile. */
  async function processItems(items, task) {
    for (const { id } of items) {
      await runExclusively(mutex, () => findItem(id) && task(findItem(id)));
    }
  }

  /** Frees the pictures and files of a batch, or of some `items`, that the store no longer holds. */
  function releaseBatch(batch) {
    return runExclusively(mutex, async () => {
      await releaseItems({ services, imaging }, batch.items);
      await stores.deleteUnreferencedFiles(listBatchPaths(batch));
    });
  }

  /** Loads `item` and crops it to the current settings. `previousSettings` are those of a stored session. */
  async function prepareItem(item, previousSettings) {
    const loadedItem = await loadItem(imaging, item);
    if (findItem(item.id)) {
      updateItem(
        item.id,
        frameItem(loadedItem, get().settings, previousSettings),
      );
    } else {
      // Not awaited: it queues behind the task that is running now.
      releaseBatch({ items: [loadedItem] });
    }
  }

  return { findItem, updateItem, processItems, prepareItem, releaseBatch };
}

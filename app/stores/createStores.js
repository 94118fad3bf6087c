import { AppError, ErrorCode } from "../utils/errors";
import { createBatchStore } from "./batchStore";
import { createDraftStore } from "./draftStore";
import { createEditorStore } from "./editorStore";
import { createEntitlementStore } from "./entitlementStore";
import { createFileRetention } from "./fileRetention";
import { createInboxStore } from "./inboxStore";
import { createNoticesStore } from "./noticesStore";
import { createPreferencesStore } from "./preferencesStore";
import { createRecentsStore } from "./recentsStore";
import { createStylesStore } from "./stylesStore";

/** Each store gets the same `stores` object and reads its siblings from it only inside actions. */
export function createStores(services, imaging) {
  const stores = {};
  const dependencies = { services, imaging, stores };
  return Object.assign(stores, createFileRetention(dependencies), {
    batch: createBatchStore(dependencies),
    draft: createDraftStore(dependencies),
    editor: createEditorStore(dependencies),
    entitlement: createEntitlementStore(dependencies),
    inbox: createInboxStore(dependencies),
    notices: createNoticesStore(dependencies),
    preferences: createPreferencesStore(dependencies),
    recents: createRecentsStore(dependencies),
    styles: createStylesStore(dependencies),
  });
}

/** Reads the stored data, then deletes the files that none of it refers to. */
export async function loadStores(stores) {
  const { draft, entitlement, notices, preferences, recents, styles } = stores;
  await Promise.all([
    draft.getState().loadDrafts(),
    entitlement.getState().loadEntitlement(),
    preferences.getState().loadPreferences(),
    recents.getState().loadRecentEdits(),
    styles.getState().loadStyles(),
  ]);

  const hasUnreadableData = [draft, preferences, recents, styles].some(
    (store) => store.getState().hasUnreadableData,
  );
  if (hasUnreadableData) {
    const message =
      "A stored record failed to load or has a newer format version";
    notices
      .getState()
      .showError(new AppError(ErrorCode.StoredDataUnreadable, message));
  }
  await stores.sweepLeftoverFiles({ hasUnreadableData });
}

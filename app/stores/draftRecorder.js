import { isEqual } from "es-toolkit";
import { nanoid } from "nanoid/non-secure";
import { getUserMessage } from "../utils/errors";
import { hasUnsavedBatchWork } from "./batchStore";
import { hasUnsavedEdits } from "./editorStore";

function getEditDraft(editor) {
  return hasUnsavedEdits(editor)
    ? { kind: "edit", session: editor.session }
    : null;
}

// Photos that the run has saved are left out, so a resumed batch does not save them twice.
function getBatchDraft(batch) {
  if (!hasUnsavedBatchWork(batch)) return null;
  const items = batch.items
    .filter(
      (item) => item.session && (batch.isEdited || item.status !== "saved"),
    )
    .map(({ name, session }) => ({ name, session }));
  return items.length > 0
    ? { kind: "batch", settings: batch.settings, items }
    : null;
}

/** Mirrors the editor's and the batch's unsaved work into `collection`, one record each, while it exists. */
export function recordDrafts({ collection, stores }) {
  function mirrorStore(store, getDraft) {
    const id = nanoid();
    let lastDraft = null;
    let isFailureShown = false;

    store.subscribe(async (state) => {
      const draft = getDraft(state);
      if (isEqual(draft, lastDraft)) return;
      lastDraft = draft;
      try {
        if (draft)
          await collection.write({
            ...draft,
            id,
            updatedAt: new Date().toISOString(),
          });
        else await collection.remove(id);
        isFailureShown = false;
      } catch (error) {
        // Every edit writes, so a full disk would otherwise raise a message for each one.
        if (!isFailureShown)
          stores.notices
            .getState()
            .showToast({ message: getUserMessage(error) });
        isFailureShown = true;
      }
    });
  }

  mirrorStore(stores.editor, getEditDraft);
  mirrorStore(stores.batch, getBatchDraft);
}

import { compact, isEqual, omit } from "es-toolkit";
import { createStore } from "zustand/vanilla";
import { recordEdit, redoEdit, undoEdit } from "../utils/editHistory";
import { createSession } from "../utils/session";
import { selectAllowedTier } from "../utils/tierLimits";
import { createSaveActions } from "./editorSaveActions";
import { listSessionPaths } from "./fileRetention";
import { schedulePictureDisposal } from "./pictureDisposal";

const CLOSED_STATE = {
  photo: null,
  picture: null,
  session: null,
  undoStack: [],
  redoStack: [],
  // The session as opened or last saved; null for recovered work, which was never saved.
  baselineSession: null,
  lastMergeKey: null,
  savedFiles: [],
};

function isSameEdit(session, otherSession) {
  return isEqual(
    omit(session, ["updatedAt"]),
    omit(otherSession, ["updatedAt"]),
  );
}

export function hasUnsavedEdits({ session, baselineSession }) {
  return (
    session !== null &&
    (baselineSession === null || !isSameEdit(session, baselineSession))
  );
}

export function createEditorStore({ services, imaging, stores }) {
  return createStore((set, get) => {
    async function replaceEdit(state) {
      const { picture, session, undoStack, redoStack, savedFiles } = get();
      set({ ...CLOSED_STATE, ...state });
      if (picture) schedulePictureDisposal(imaging, picture);
      // The toast's Share action refers to a file that is about to be deleted.
      if (savedFiles.length > 0) stores.notices.getState().dismissToast();
      await stores.deleteUnreferencedFiles([
        ...compact([session, ...undoStack, ...redoStack]).flatMap(
          listSessionPaths,
        ),
        ...savedFiles.map((file) => file.path),
      ]);
    }

    return {
      ...CLOSED_STATE,
      ...createSaveActions({ services, imaging, stores }, set, get),

      async openPhoto(photo) {
        const picture = await imaging.loadPicture(photo);
        const { isPro } = stores.entitlement.getState();
        const session = selectAllowedTier(
          createSession(photo, stores.preferences.getState()),
          isPro,
        );
        await replaceEdit({
          photo,
          picture,
          session,
          baselineSession: session,
        });
      },

      async openStoredSession(session, { isSaved }) {
        const photo = await imaging.readPhoto(session.sourceUri);
        const picture = await imaging.loadPicture(photo);
        await replaceEdit({
          photo,
          picture,
          session,
          baselineSession: isSaved ? session : null,
        });
      },

      closeSession: () => replaceEdit(CLOSED_STATE),

      /** Consecutive commits with one `mergeKey`, such as the keystrokes in a field, make one undo step. */
      commitSession(editedSession, mergeKey = null) {
        const { session, lastMergeKey } = get();
        // A gesture can end after its edit was closed or replaced.
        if (
          session?.id !== editedSession.id ||
          isSameEdit(session, editedSession)
        )
          return;
        const stamped = {
          ...editedSession,
          updatedAt: new Date().toISOString(),
        };
        const isMerged = mergeKey !== null && mergeKey === lastMergeKey;
        set({
          ...(isMerged ? { session: stamped } : recordEdit(get(), stamped)),
          lastMergeKey: mergeKey,
        });
      },

      undo: () => set({ ...undoEdit(get()), lastMergeKey: null }),

      redo: () => set({ ...redoEdit(get()), lastMergeKey: null }),
    };
  });
}

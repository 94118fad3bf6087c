import { countOutputFiles } from "../utils/sizeSets";
import { assertLibraryAccess } from "./libraryAccess";

/** The slice of the editor store that saves its session to the photo library. */
export function createSaveActions({ services, imaging, stores }, set, get) {
  async function exportAndRemember() {
    const { photo, picture, session, savedFiles: previousFiles } = get();
    await assertLibraryAccess(services.photoLibrary);
    const savedFiles = await imaging.exportSession({
      photo,
      session,
      isPro: stores.entitlement.getState().isPro,
      onProgress: (saveProgress) => set({ saveProgress }),
    });
    await stores.recents.getState().addRecentEdit({ session, picture });
    await stores.preferences.getState().rememberSavedSession(session);
    set({ baselineSession: session, savedFiles });
    await stores.deleteUnreferencedFiles(
      previousFiles.map((file) => file.path),
    );
    return savedFiles;
  }

  return {
    saveProgress: null,

    /** Resolves to the saved files, or to null if a save is already running. */
    async saveSession() {
      if (get().saveProgress) return null;
      set({
        saveProgress: {
          completedCount: 0,
          totalCount: countOutputFiles(get().session),
        },
      });
      try {
        return await exportAndRemember();
      } finally {
        set({ saveProgress: null });
      }
    },
  };
}

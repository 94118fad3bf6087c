import { compact, orderBy, sum, uniq } from "es-toolkit";
import { createStore } from "zustand/vanilla";
import { AppError, ErrorCode } from "../utils/errors";
import { listRecentEditPaths } from "./fileRetention";
import { createStoredCollection } from "./storedCollection";
import { recentEditSchema } from "./storedSchemas";
import {
  createThumbnailPath,
  isSourceError,
  resolveThumbnail,
} from "./thumbnails";

export const MAX_RECENT_EDITS = 10;

const UNRESOLVED_THUMBNAIL = { thumbnailUri: null, isSourceAvailable: true };

/** `entries` is newest first: `{ id, session, thumbnailPath, exportedAt, thumbnailUri, isSourceAvailable }`. */
export function createRecentsStore({ services, imaging, stores }) {
  const collection = createStoredCollection({
    storage: services.storage,
    name: "recents",
    schema: recentEditSchema,
  });

  let thumbnailWrite = null;

  // A thumbnail that fails here is drawn again by refreshRecentEdits.
  async function writeThumbnail(request) {
    await Promise.allSettled([imaging.writeThumbnail(request)]);
    await stores.deleteUnreferencedFiles([request.path]);
  }

  return createStore((set, get) => {
    // Matches by thumbnail path, so a result for an entry that was saved again meanwhile is dropped.
    function updateEntry({ thumbnailPath }, patch) {
      set({
        entries: get().entries.map((entry) =>
          entry.thumbnailPath === thumbnailPath
            ? { ...entry, ...patch }
            : entry,
        ),
      });
    }

    async function refreshEntry(entry) {
      updateEntry(
        entry,
        await resolveThumbnail({ services, imaging, stores }, entry),
      );
    }

    // The record goes before its files, so a failure or a kill never leaves an entry without its photo.
    async function removeEntries(entries) {
      try {
        for (const entry of entries) {
          await collection.remove(entry.id);
          set({ entries: get().entries.filter(({ id }) => id !== entry.id) });
          await stores.deleteUnreferencedFiles(listRecentEditPaths(entry));
        }
      } catch (error) {
        stores.notices.getState().showError(error);
      }
    }

    function evictOldestEntries() {
      return removeEntries(get().entries.slice(MAX_RECENT_EDITS));
    }

    return {
      entries: [],
      hasUnreadableData: false,

      async loadRecentEdits() {
        const { entries, hasUnreadableData } = await collection.readAll();
        const parsedEntries = entries.map(({ sessionJson, ...entry }) => ({
          ...entry,
          ...UNRESOLVED_THUMBNAIL,
          session: sessionJson,
        }));
        set({
          entries: orderBy(parsedEntries, ["exportedAt"], ["desc"]),
          hasUnreadableData,
        });
      },

      /** Adds the session, or replaces its entry. A failure is shown and leaves the entries as they are. */
      async addRecentEdit({ session, picture }) {
        const fields = {
          id: session.id,
          thumbnailPath: createThumbnailPath(),
          exportedAt: new Date().toISOString(),
        };
        try {
          await collection.write({
            ...fields,
            sessionJson: JSON.stringify(session),
          });
        } catch (cause) {
          const message = `Recent edit not stored: id=${session.id}`;
          const error = new AppError(ErrorCode.RecentEditNotStored, message, {
            cause,
          });
          stores.notices.getState().showError(error);
          return;
        }

        const previousEntries = get().entries;
        const otherEntries = previousEntries.filter(
          ({ id }) => id !== session.id,
        );
        set({
          entries: [
            { ...fields, ...UNRESOLVED_THUMBNAIL, session },
            ...otherEntries,
          ],
        });
        // Not awaited, so that the save's confirmation does not wait for it.
        thumbnailWrite = writeThumbnail({
          picture,
          session,
          path: fields.thumbnailPath,
        });
        await stores.deleteUnreferencedFiles(
          previousEntries.flatMap(listRecentEditPaths),
        );
        await evictOldestEntries();
      },

      /** Finds each entry's thumbnail, drawing a purged one again, and notices originals that are gone. */
      async refreshRecentEdits() {
        await thumbnailWrite;
        // The app may have been killed between a save and its eviction.
        await evictOldestEntries();
        const entries = get().entries.filter(
          (entry) => entry.isSourceAvailable,
        );
        await Promise.all(entries.map(refreshEntry));
      },

      /** Reads the whole original, which also finds one that exists but is damaged. */
      async verifySource(entry) {
        try {
          await imaging.readPhoto(entry.session.sourceUri);
        } catch (error) {
          updateEntry(entry, { isSourceAvailable: !isSourceError(error) });
        }
      },

      removeRecentEdit: (id) =>
        removeEntries(get().entries.filter((entry) => entry.id === id)),

      clearRecentEdits: () => removeEntries(get().entries),

      /** The bytes that the recent edits' originals, logos and thumbnails take. */
      async measureStorageBytes() {
        const paths = uniq(get().entries.flatMap(listRecentEditPaths));
        const sizes = await Promise.all(
          paths.map((path) => services.files.getFileSize(path)),
        );
        return sum(compact(sizes));
      },
    };
  });
}

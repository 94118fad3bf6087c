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
        // A thumbnail that fails here is drawn again by refreshRecentEdits.
        const [recordResult] = await Promise.allSettled([
          collection.write({ ...fields, sessionJson: JSON.stringify(session) }),
          imaging.writeThumbnail({
            picture,
            session,
            path: fields.thumbnailPath,
          }),
        ]);
        if (recordResult.status === "rejected") {
          const error = new AppError(
            ErrorCode.RecentEditNotStored,
            `Recent edit not stored: id=${session.id}`,
            {
              cause: recordResult.reason,
            },
          );
          stores.notices.getState().showError(error);
          await stores.deleteUnreferencedFiles([fields.thumbnailPath]);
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
        await stores.deleteUnreferencedFiles(
          previousEntries.flatMap(listRecentEditPaths),
        );
        await removeEntries(get().entries.slice(MAX_RECENT_EDITS));
      },

      /** Finds each entry's thumbnail, drawing a purged one again, and notices originals that are gone. */
      async refreshRecentEdits() {
        for (const entry of get().entries.filter(
          ({ isSourceAvailable }) => isSourceAvailable,
        )) {
          updateEntry(
            entry,
            await resolveThumbnail({ services, imaging }, entry),
          );
          // The entry may have been removed while its thumbnail was being drawn.
          await stores.deleteUnreferencedFiles([entry.thumbnailPath]);
        }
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

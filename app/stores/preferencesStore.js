import { pick } from "es-toolkit";
import * as v from "valibot";
import { createStore } from "zustand/vanilla";
import { listRepeatablePresetIds } from "../utils/sizeSets";
import { createStoredRecord } from "./storedRecord";
import { preferencesSchema } from "./storedSchemas";

const DEFAULT_PREFERENCES = v.parse(preferencesSchema, {});

export function createPreferencesStore({ services, stores }) {
  const record = createStoredRecord({
    storage: services.storage,
    key: "preferences",
    schema: preferencesSchema,
  });

  return createStore((set, get) => ({
    ...DEFAULT_PREFERENCES,
    hasUnreadableData: false,

    async loadPreferences() {
      const preferences = await record.read();
      set({ ...preferences, hasUnreadableData: record.isUnreadable() });
    },

    /** Applies `patch` at once. If it cannot be stored, it is reverted and the error is shown. */
    async updatePreferences(patch) {
      const previous = get();
      set(patch);
      try {
        await record.write(pick(get(), Object.keys(DEFAULT_PREFERENCES)));
      } catch (error) {
        set(pick(previous, Object.keys(patch)));
        stores.notices.getState().showError(error);
        return;
      }
      await stores.deleteUnreferencedFiles([previous.lastWatermark.logoPath]);
    },

    rememberSavedSession(session) {
      const presetIds = listRepeatablePresetIds(session);
      return get().updatePreferences({
        lastBorder: session.border,
        lastWatermark: session.watermark,
        lastColor: session.color,
        lastExportTier: session.exportTier,
        lastFormat: session.format,
        lastSizeSet: presetIds.length > 1 ? presetIds : get().lastSizeSet,
      });
    },
  }));
}

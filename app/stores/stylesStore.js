import { orderBy } from "es-toolkit";
import { nanoid } from "nanoid/non-secure";
import { createStore } from "zustand/vanilla";
import { getStyleSettings } from "../utils/savedStyles";
import { createStoredCollection } from "./storedCollection";
import { savedStyleSchema } from "./storedSchemas";

const sortNewestFirst = (styles) => orderBy(styles, ["createdAt"], ["desc"]);

/** The user's own styles. Each action shows its own failure and resolves to whether it succeeded. */
export function createStylesStore({ services, stores }) {
  const collection = createStoredCollection({
    storage: services.storage,
    name: "styles",
    schema: savedStyleSchema,
  });

  return createStore((set, get) => {
    const findStyle = (id) => get().styles.find((style) => style.id === id);
    const listOtherStyles = (id) =>
      get().styles.filter((style) => style.id !== id);

    async function writeStyle(style) {
      try {
        await collection.write(style);
      } catch (error) {
        stores.notices.getState().showError(error);
        return false;
      }
      set({ styles: sortNewestFirst([style, ...listOtherStyles(style.id)]) });
      return true;
    }

    return {
      styles: [],
      hasUnreadableData: false,

      async loadStyles() {
        const { entries, hasUnreadableData } = await collection.readAll();
        set({ styles: sortNewestFirst(entries), hasUnreadableData });
      },

      saveStyle: (name, session) =>
        writeStyle({
          id: nanoid(),
          name,
          createdAt: new Date().toISOString(),
          ...getStyleSettings(session),
        }),

      renameStyle: (id, name) => writeStyle({ ...findStyle(id), name }),

      async deleteStyle(id) {
        const { logoPath } = findStyle(id).watermark;
        try {
          await collection.remove(id);
        } catch (error) {
          stores.notices.getState().showError(error);
          return false;
        }
        set({ styles: listOtherStyles(id) });
        await stores.deleteUnreferencedFiles([logoPath]);
        return true;
      },
    };
  });
}

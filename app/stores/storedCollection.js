import { createStoredRecord } from "./storedRecord";

/**
 * Entries with an `id`, each in its own record under `<name>/<id>`. A damaged or unreadable entry, or a
 * failed write, therefore never affects another entry.
 */
export function createStoredCollection({ storage, name, schema }) {
  const keyPrefix = `${name}/`;
  const createRecord = (key) => createStoredRecord({ storage, key, schema });

  return {
    /** Resolves to `{ entries, hasUnreadableData }` and removes damaged records. Never rejects. */
    async readAll() {
      let keys;
      try {
        keys = await storage.getAllKeys();
      } catch {
        return { entries: [], hasUnreadableData: true };
      }
      const records = keys
        .filter((key) => key.startsWith(keyPrefix))
        .map(createRecord);
      const values = await Promise.all(records.map((record) => record.read()));

      const damagedRecords = records.filter(
        (record, index) => values[index] === null && !record.isUnreadable(),
      );
      await Promise.allSettled(damagedRecords.map((record) => record.remove()));

      return {
        entries: values.filter((value) => value !== null),
        hasUnreadableData: records.some((record) => record.isUnreadable()),
      };
    },

    write: (entry) => createRecord(keyPrefix + entry.id).write(entry),
    remove: (id) => createRecord(keyPrefix + id).remove(),
  };
}

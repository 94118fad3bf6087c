import * as v from "valibot";
import { AppError, ErrorCode } from "../utils/errors";

// docs/stored-data.md describes the format and how to change it.
export const FORMAT_VERSION = 1;

const envelopeSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ version: v.number(), data: v.optional(v.unknown()) }),
);

/**
 * One versioned, validated JSON value under `key`.
 *
 * A record is "unreadable" when the storage read fails or a newer release wrote it. Its content may be
 * valid, so it is left as it is: `write` does nothing until a later `read` succeeds.
 */
export function createStoredRecord({ storage, key, schema }) {
  let isUnreadable = false;

  function createWriteError(cause) {
    return new AppError(
      ErrorCode.RecordWriteFailed,
      `Storage write failed: key=${key}`,
      { cause },
    );
  }

  return {
    isUnreadable: () => isUnreadable,

    /** Resolves to the value, or to null when it is missing, damaged or unreadable. Never rejects. */
    async read() {
      let text;
      try {
        text = await storage.getItem(key);
      } catch {
        isUnreadable = true;
        return null;
      }
      const envelope = v.safeParse(envelopeSchema, text);
      isUnreadable =
        envelope.success && envelope.output.version > FORMAT_VERSION;
      if (!envelope.success || isUnreadable) return null;

      const result = v.safeParse(schema, envelope.output.data);
      return result.success ? result.output : null;
    },

    /** Rejects with RecordWriteFailed, also for `data` that the next `read` would discard. */
    async write(data) {
      if (isUnreadable) return;
      try {
        v.assert(schema, data);
        const envelope = { version: FORMAT_VERSION, data };
        await storage.setItem(key, JSON.stringify(envelope));
      } catch (cause) {
        throw createWriteError(cause);
      }
    },

    async remove() {
      if (isUnreadable) return;
      try {
        await storage.removeItem(key);
      } catch (cause) {
        throw createWriteError(cause);
      }
    },
  };
}

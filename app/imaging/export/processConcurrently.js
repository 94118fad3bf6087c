import { range } from "es-toolkit";

/**
 * Starts `processItem` on `items` in order, `concurrency` at a time. After a failure it starts no more,
 * and rejects only when the running ones have settled, because they still use the caller's images.
 */
export async function processConcurrently(items, concurrency, processItem) {
  const queue = [...items];
  const errors = [];
  async function drainQueue() {
    while (queue.length > 0 && errors.length === 0) {
      await processItem(queue.shift()).catch((error) => errors.push(error));
    }
  }
  await Promise.all(range(concurrency).map(drainQueue));
  if (errors.length > 0) throw errors[0];
}

import { range } from "es-toolkit";

/**
 * Starts `mapItem` on `items` in order, `concurrency` at a time, and resolves to the results. After a failure it
 * starts no more, and rejects only when the running ones have settled, because they still use the caller's images.
 */
export async function mapConcurrently(items, concurrency, mapItem) {
  const queue = [...items.entries()];
  const results = [];
  const errors = [];
  async function drainQueue() {
    while (queue.length > 0 && errors.length === 0) {
      const [index, item] = queue.shift();
      results[index] = await mapItem(item).catch((error) => errors.push(error));
    }
  }
  await Promise.all(range(concurrency).map(drainQueue));
  if (errors.length > 0) throw errors[0];
  return results;
}

/** `mapConcurrently` for items that run jobs: two a runtime, so that a job is always waiting when one becomes idle. */
export function mapOnRunner(runner, items, mapItem) {
  return mapConcurrently(items, 2 * runner.runtimeCount, mapItem);
}

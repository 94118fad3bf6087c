import { expose } from "comlink";

/** Resolves with the name of a lock that stays held until this worker ends. */
function acquireLifetimeLock() {
  const lockName = crypto.randomUUID();
  return new Promise((resolve) => {
    navigator.locks.request(lockName, () => {
      resolve(lockName);
      return new Promise(() => {});
    });
  });
}

/** Serves `methods` to `createWorkerClient`. */
export function exposeWorker(methods) {
  expose({ ...methods, acquireLifetimeLock });
}

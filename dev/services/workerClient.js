import { wrap } from "comlink";

import { AppError, ErrorCode } from "../../app/utils/errors";

function connectWorker(worker) {
  const pendingRejections = new Set();
  const connection = {
    api: wrap(worker),
    pendingRejections,
    isStopped: false,
    stop,
  };

  function stop() {
    connection.isStopped = true;
    worker.terminate();
    pendingRejections.forEach((reject) =>
      reject(
        new AppError(
          ErrorCode.RenderFailed,
          "The worker stopped during a call",
        ),
      ),
    );
  }

  worker.addEventListener("error", stop);
  // A killed worker fires no event, but the browser does release the lock that it held.
  connection.api
    .acquireLifetimeLock()
    .then((lockName) => navigator.locks.request(lockName, stop));
  return connection;
}

/** Calls a worker that uses `exposeWorker`. If it dies, pending calls reject and the next call starts another. */
export function createWorkerClient(createWorker) {
  let connection = connectWorker(createWorker());

  return {
    call(methodName, ...args) {
      if (connection.isStopped) connection = connectWorker(createWorker());
      const { api, pendingRejections } = connection;
      return new Promise((resolve, reject) => {
        pendingRejections.add(reject);
        api[methodName](...args)
          .then(resolve, reject)
          .finally(() => pendingRejections.delete(reject));
      });
    },

    stop: () => connection.stop(),
  };
}

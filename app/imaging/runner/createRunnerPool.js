import { Semaphore } from "es-toolkit";

import { AppError, ErrorCode } from "../../utils/errors";

/** A runner over `runtimes`, each an async `(jobName, input) => result` that is given one job at a time. */
export function createRunnerPool(runtimes) {
  const idleRuntimes = [...runtimes];
  const semaphore = new Semaphore(runtimes.length);

  return {
    runtimeCount: runtimes.length,

    async run(jobName, input) {
      await semaphore.acquire();
      const runJob = idleRuntimes.pop();
      try {
        return await runJob(jobName, input);
      } catch (cause) {
        throw new AppError(
          ErrorCode.RenderFailed,
          `Job failed: jobName=${jobName}, reason=${cause.message}`,
          { cause },
        );
      } finally {
        idleRuntimes.push(runJob);
        semaphore.release();
      }
    },
  };
}

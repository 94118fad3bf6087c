import { range } from "es-toolkit";

import { createRunnerPool } from "../../app/imaging/runner/createRunnerPool";
import { JOBS } from "../../app/imaging/runner/jobs";

const RUNTIME_COUNT = 4;

/** A runner with as many runtimes as a phone's, all on the calling thread. */
export function createTestRunner(skia) {
  const runJob = async (jobName, input) => JOBS[jobName](skia, input);
  return createRunnerPool(range(RUNTIME_COUNT).map(() => runJob));
}

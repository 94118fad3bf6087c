import canvasKitUri from "canvaskit-wasm/bin/full/canvaskit.wasm";
import { transfer } from "comlink";
import { clamp, compact, range } from "es-toolkit";

import { createRunnerPool } from "../../app/imaging/runner/createRunnerPool";
import { createWorkerClient } from "./workerClient";

const MAX_WORKER_COUNT = 4;

function startRuntime() {
  const client = createWorkerClient(
    () => new Worker(new URL("./runnerWorker", window.location.href)),
  );
  const wasmUrl = new URL(canvasKitUri, window.location.href).href;
  // Loads ahead of the first job. If that fails, the job tries again in a new worker and reports the failure.
  client.call("loadSkia", wasmUrl).catch(client.stop);

  return async function runJob(jobName, input) {
    const largeArrays = compact([
      input.image?.pixels,
      input.raster?.pixels,
      input.bytes,
      ...(input.scans ?? []),
    ]);
    try {
      return await client.call(
        "runJob",
        wasmUrl,
        jobName,
        transfer(
          input,
          largeArrays.map((array) => array.buffer),
        ),
      );
    } catch (error) {
      // CanvasKit aborts for good when it runs out of memory.
      client.stop();
      throw error;
    }
  };
}

/** The runner on Web Workers, each with a CanvasKit of its own. */
export function createBrowserRunner() {
  const workerCount = clamp(navigator.hardwareConcurrency, 1, MAX_WORKER_COUNT);
  return createRunnerPool(range(workerCount).map(startRuntime));
}

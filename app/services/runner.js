import { Skia } from "@shopify/react-native-skia";
import { range } from "es-toolkit";
import {
  createWorkletRuntime,
  runOnRuntimeAsync,
  runOnUISync,
} from "react-native-worklets";

import { createRunnerPool } from "../imaging/runner/createRunnerPool";
import { JOBS } from "../imaging/runner/jobs";

// Most phones have six or eight cores, so this leaves some for the interface.
const RUNTIME_COUNT = 4;

// Each of Skia's factories adds a runtime to an unlocked map at its first use there. Making those first
// uses one runtime at a time, before any job, leaves only reads for when the runtimes work at once.
function registerWithSkia() {
  "worklet";
  Object.values(Skia).forEach((factory) => Object.values(factory));
}

function startRuntime(index) {
  const runtime = createWorkletRuntime({
    name: `imaging-${index}`,
    initializer: registerWithSkia,
    enableEventLoop: false,
  });
  return (jobName, input) =>
    runOnRuntimeAsync(runtime, JOBS[jobName], Skia, input);
}

export function createRunner() {
  runOnUISync(registerWithSkia);
  return createRunnerPool(range(RUNTIME_COUNT).map(startRuntime));
}

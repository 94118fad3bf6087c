import { range } from "es-toolkit";

import { decodeWithSkia } from "../../app/imaging/decode/skiaDecoder";
import { createSkiaEncoder } from "../../app/imaging/export/skiaEncoder";
import { createRunnerPool } from "../../app/imaging/runner/createRunnerPool";
import { JOBS } from "../../app/imaging/runner/jobs";
import { loadSkia } from "./loadSkia";
import {
  createMemoryFiles,
  createMemoryPhotoLibrary,
  createMemoryStorage,
} from "./memoryServices";
import { createNodeFonts } from "./nodeFonts";
import { createSystemCodecModel } from "./systemCodecModel";

const RUNTIME_COUNT = 4;

/**
 * Services for Node that take the phone's route through the pipeline, with real pixels.
 * `overrides` replaces or adds services: pass an earlier `files` and `storage` to model a restart.
 */
export async function createTestServices(overrides = {}) {
  const skia = overrides.skia ?? (await loadSkia());
  const files = overrides.files ?? createMemoryFiles();
  const runJob = async (jobName, input) => JOBS[jobName](skia, input);
  const runner =
    overrides.runner ??
    createRunnerPool(range(RUNTIME_COUNT).map(() => runJob));
  const transcode = createSystemCodecModel(files);

  return {
    skia,
    files,
    runner,
    codec: {
      decode: (photo, request) =>
        decodeWithSkia({ files, runner, transcode }, photo, request),
      createEncoder: async (size) => createSkiaEncoder({ skia, runner }, size),
    },
    fonts: createNodeFonts(),
    storage: createMemoryStorage(),
    photoLibrary: createMemoryPhotoLibrary(files),
    ...overrides,
  };
}

import { decodeWithSkia } from "../../app/imaging/decode/skiaDecoder";
import { createSkiaEncoder } from "../../app/imaging/export/skiaEncoder";
import { createTestRunner } from "./createTestRunner";
import { loadSkia } from "./loadSkia";
import {
  createMemoryFiles,
  createMemoryPhotoLibrary,
  createMemoryStorage,
} from "./memoryServices";
import { createNodeFonts } from "./nodeFonts";
import { createSystemCodecModel } from "./systemCodecModel";

/**
 * Services for Node that take the phone's route through the pipeline, with real pixels.
 * `overrides` replaces or adds services: pass an earlier `files` and `storage` to model a restart.
 */
export async function createTestServices(overrides = {}) {
  const skia = overrides.skia ?? (await loadSkia());
  const files = overrides.files ?? createMemoryFiles();
  const runner = overrides.runner ?? createTestRunner(skia);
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

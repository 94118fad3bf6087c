import { createImaging } from "../../app/imaging/createImaging";
import { createSession } from "../../app/utils/session";
import {
  selectPadMode,
  selectPreset,
  selectSlideCount,
} from "../../app/utils/sessionEdits";
import { applySizeSet } from "../../app/utils/sizeSets";
import { createTestServices } from "./createTestServices";

/**
 * A session for `photo`. `border` and `watermark` switch those features on, `extraPresetIds` makes a
 * size set, and any other option is a session field.
 */
export function buildSession(photo, options = {}) {
  const {
    presetId = "original",
    padMode = "none",
    slideCount = 1,
    extraPresetIds,
    border,
    watermark,
    ...fields
  } = options;
  const defaults = createSession(photo);
  const styled = {
    ...defaults,
    ...fields,
    border: { ...defaults.border, enabled: Boolean(border), ...border },
    watermark: {
      ...defaults.watermark,
      enabled: Boolean(watermark),
      ...watermark,
    },
  };
  const framed = selectSlideCount(
    selectPadMode(selectPreset(styled, presetId), padMode),
    slideCount,
  );
  return extraPresetIds
    ? applySizeSet(framed, [presetId, ...extraPresetIds])
    : framed;
}

/** The pipeline on test services, with shortcuts from a file's bytes to the saved files. */
export async function createExportFixture(overrides) {
  const services = await createTestServices(overrides);
  const imaging = createImaging(services);
  const importBytes = (bytes, name) =>
    imaging.importPhoto(services.files.addIncomingFile(bytes, name));

  /** Resolves to the SavedFiles, each with its `bytes`. Other options go to `buildSession`. */
  async function savePhoto(
    photo,
    { isPro = false, onProgress, ...options } = {},
  ) {
    const savedFiles = await imaging.exportSession({
      photo,
      session: buildSession(photo, options),
      isPro,
      onProgress,
    });
    return savedFiles.map((file) => ({
      ...file,
      bytes: services.files.bytesByPath.get(file.path),
    }));
  }

  async function exportBytes(bytes, options) {
    const [savedFile] = await savePhoto(await importBytes(bytes), options);
    return savedFile.bytes;
  }

  return { services, imaging, importBytes, savePhoto, exportBytes };
}

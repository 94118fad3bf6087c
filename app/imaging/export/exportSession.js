import { getSlideSize } from "../../utils/outputSize";
import { countOutputFiles } from "../../utils/sizeSets";
import { assertExportAllowed } from "../../utils/tierLimits";
import { countBytes } from "../formats/bytes";
import { getByteLimit } from "./encodeCanvas";
import { getFileName } from "./fileName";
import { renderFiles } from "./renderFiles";

const EXPORT_DIRECTORY = "cache/exports";

/**
 * Saves every size and slide of `session` to the photo library, in order. The caller deletes the returned paths.
 * A failure leaves no temporary file, and its `savedCount` says how many files reached the library.
 */
export async function exportSession(
  services,
  { photo, session, isPro, onProgress },
) {
  const { files, photoLibrary } = services;
  const savedAt = new Date();
  const writtenPaths = [];
  const savedFiles = [];

  function reportProgress() {
    onProgress?.({
      completedCount: savedFiles.length,
      totalCount: countOutputFiles(session),
    });
  }

  async function saveFile({ parts, isLossless, ...output }) {
    const path = `${EXPORT_DIRECTORY}/${getFileName({ ...output, photo, savedAt })}`;
    const byteLength = countBytes(parts);
    await files.writeBytes(path, ...parts);
    writtenPaths.push(path);
    savedFiles.push({
      path,
      assetId: await photoLibrary.savePhoto(path),
      presetId: output.session.presetId,
      ...getSlideSize(output.session),
      byteLength,
      isLossless,
      isOverByteLimit: byteLength > getByteLimit(output.session),
    });
    reportProgress();
  }

  try {
    assertExportAllowed(session, isPro);
    reportProgress();
    await renderFiles(services, photo, session, saveFile);
    return savedFiles;
  } catch (error) {
    await Promise.allSettled(
      writtenPaths.map((path) => files.deletePath(path)),
    );
    error.savedCount = savedFiles.length;
    throw error;
  }
}

import { delay } from "es-toolkit";
import { AppError, ErrorCode } from "../../app/utils/errors";
import { downloadFile } from "./downloadFile";

// Each entry holds its file in memory, so a long batch keeps only the latest ones.
const MAX_SAVED_PHOTO_COUNT = 4;
// Chromium drops downloads after the tenth within one second.
const MIN_DOWNLOAD_INTERVAL_MS = 110;

/** The photo library as downloads. "Open Photos" shows the latest of them. */
export function createBrowserPhotoLibrary(files, standInStore) {
  let downloadInterval = Promise.resolve();

  return {
    requestWriteAccess: async () => !standInStore.getState().isLibraryDenied,

    async savePhoto(path) {
      if (standInStore.getState().isLibraryDenied) {
        throw new AppError(
          ErrorCode.LibraryAccessDenied,
          `No write access to save path=${path}`,
        );
      }
      await downloadInterval;
      const photo = await downloadFile(files, path);
      downloadInterval = delay(MIN_DOWNLOAD_INTERVAL_MS);

      const savedPhotos = [photo, ...standInStore.getState().savedPhotos];
      savedPhotos
        .splice(MAX_SAVED_PHOTO_COUNT)
        .forEach(({ uri }) => URL.revokeObjectURL(uri));
      standInStore.setState({ savedPhotos });
      return photo.name;
    },

    openLibrary: async () => standInStore.setState({ isLibraryOpen: true }),
  };
}

// Neither expo-file-system nor expo-media-library has an error code for a full disk, so the message decides:
// ENOSPC on Android, NSFileWriteOutOfSpaceError or PHPhotosError.notEnoughSpace (3305) on iOS.
const STORAGE_FULL_PATTERN =
  /ENOSPC|No space left|enough space|out of space|PHPhotosErrorDomain\D+3305/i;

export function isStorageFullError(error) {
  return STORAGE_FULL_PATTERN.test(error.message);
}

import { AppError, ErrorCode } from "./errors";
import { MAX_BATCH_SIZE } from "./tierLimits";

/** Returns the error for a share or drop of `fileCount` images when `waitingCount` already wait, or null. */
export function findIncomingCountError(fileCount, waitingCount = 0) {
  if (fileCount === 0) {
    return new AppError(
      ErrorCode.NoPhotosReceived,
      "Received fileCount=0 images",
    );
  }
  if (fileCount + waitingCount > MAX_BATCH_SIZE) {
    return new AppError(
      ErrorCode.TooManyPhotos,
      `fileCount=${fileCount} and waitingCount=${waitingCount} exceed ${MAX_BATCH_SIZE}`,
    );
  }
  return null;
}

import { applySharedSettings } from "./batchSettings";
import { ErrorCode, getUserMessage } from "./errors";
import { describeSavedFiles } from "./exportSummary";
import { assertExportAllowed } from "./tierLimits";

export const PENDING_RESULT = { status: "pending", reason: null };
export const CANCELLED_RESULT = { status: "skipped", reason: "Cancelled" };

/** `reason` is a warning when a file is over its platform's upload limit. */
export function getSavedResult(savedFiles) {
  const hasWarning = savedFiles.some((file) => file.isOverByteLimit);
  return {
    status: "saved",
    reason: hasWarning ? describeSavedFiles(savedFiles) : null,
    assetId: savedFiles[0].assetId,
  };
}

export function getErrorResult(error) {
  const message = getUserMessage(error);
  return {
    status: error.code === ErrorCode.ProRequired ? "skipped" : "failed",
    reason:
      error.savedCount > 0
        ? `${message} Sizes already saved: ${error.savedCount}.`
        : message,
  };
}

/** The result that `item` is already known to get, or PENDING_RESULT if only its export can tell. */
export function predictResult(item, settings, isPro) {
  if (item.loadFailure) return { status: "failed", reason: item.loadFailure };
  if (!item.session) return PENDING_RESULT;
  try {
    assertExportAllowed(applySharedSettings(item.session, settings), isPro);
    return PENDING_RESULT;
  } catch (error) {
    return getErrorResult(error);
  }
}

export function countResults(items) {
  const counts = { pending: 0, saved: 0, failed: 0, skipped: 0 };
  for (const { status } of items) counts[status] += 1;
  return counts;
}

export function formatResultLine({ saved, failed, skipped }) {
  return `Saved ${saved} · Failed ${failed} · Skipped ${skipped}`;
}

export function formatPhotoCount(photoCount) {
  return photoCount === 1 ? "1 photo" : `${photoCount} photos`;
}

import { AppError, ErrorCode } from "./errors";
import { formatSize, getOutputSize } from "./outputSize";
import { findPreset } from "./presets";
import { listOutputSessions, listPresetIds } from "./sizeSets";

// What phones call 12 MP ranges from 4032×3024 to 4096×3072.
const MAX_FREE_SOURCE_PIXELS = 12_600_000;
export const MAX_SOURCE_PIXELS = 250_000_000;
export const MAX_SOURCE_BYTES = 200_000_000;
const MAX_CANVAS_PIXELS = 120_000_000;
export const MAX_BATCH_SIZE = 50;
// libjpeg's limit on either side.
const MAX_JPEG_SIDE = 65_500;

/** Every Pro feature that saving `session` would use: "preset", "stripAll", "resolution". */
export function listProLocks(session) {
  const sourcePixels = session.sourceWidth * session.sourceHeight;
  const isUsed = {
    preset: listPresetIds(session).some(
      (presetId) => findPreset(presetId)?.pro,
    ),
    stripAll: session.metadataMode === "stripAll",
    resolution:
      session.exportTier === "original" &&
      sourcePixels > MAX_FREE_SOURCE_PIXELS,
  };
  return Object.keys(isUsed).filter((lock) => isUsed[lock]);
}

export function findProLock(session) {
  return listProLocks(session)[0] ?? null;
}

/** The first canvas of the save that is too large to render or encode, or null. */
export function findOversizedCanvas(session) {
  for (const output of listOutputSessions(session)) {
    const { width, height } = getOutputSize(output);
    const longSide = Math.max(width / output.slideCount, height);
    const exceedsFormat = output.format === "jpeg" && longSide > MAX_JPEG_SIDE;
    if (width * height > MAX_CANVAS_PIXELS || exceedsFormat)
      return { width, height };
  }
  return null;
}

export function assertExportAllowed(session, isPro) {
  // Checked first, because buying Pro would not lift it.
  const oversizedCanvas = findOversizedCanvas(session);
  if (oversizedCanvas) {
    throw new AppError(
      ErrorCode.CanvasTooLarge,
      `Canvas exceeds the limit: size=${formatSize(oversizedCanvas)}`,
    );
  }
  const lock = findProLock(session);
  if (lock && !isPro)
    throw new AppError(
      ErrorCode.ProRequired,
      `Export requires Pro: lock=${lock}`,
    );
}

/** Starts a new session on Social where Original is locked, so that its first Save works. */
export function selectAllowedTier(session, isPro) {
  const isLocked = !isPro && listProLocks(session).includes("resolution");
  return isLocked ? { ...session, exportTier: "social" } : session;
}

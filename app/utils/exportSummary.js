import { rotateSize } from "./aspectRatio";
import { computeLayout } from "./canvasLayout";
import { formatSize, getOutputSize } from "./outputSize";
import { getPixelCrop } from "./pixelCrop";
import { findPreset, getPresetName } from "./presets";
import { listOutputSessions } from "./sizeSets";

// The warning stands in a footer that does not scroll, so it must stay short.
const MAX_NAMED_SIZE_COUNT = 2;

function getCropSize(session) {
  return rotateSize(getPixelCrop(session), session.rotation);
}

function isEnlarged(session) {
  const { photoRect } = computeLayout(session, getOutputSize(session));
  return (
    session.exportTier === "social" &&
    photoRect.width > getCropSize(session).width
  );
}

/** Tells the user which sizes have fewer pixels than their preset needs, or returns null. */
export function describeEnlargement(session) {
  const enlargedOutputs = listOutputSessions(session).filter(isEnlarged);
  if (enlargedOutputs.length === 0) return null;
  if (session.extraSizes.length === 0) {
    return `Your crop is ${formatSize(getCropSize(session))}, so it will be enlarged and may look soft.`;
  }
  const names = enlargedOutputs.map((output) => getPresetName(output.presetId));
  const subject =
    names.length > MAX_NAMED_SIZE_COUNT
      ? `${names.length} sizes`
      : names.join(" and ");
  return `${subject} will be enlarged and may look soft.`;
}

export function describeSavedFiles(savedFiles) {
  const confirmation =
    savedFiles.length === 1 ? "Saved" : `Saved ${savedFiles.length} pictures`;
  const oversizedFile = savedFiles.find((file) => file.isOverByteLimit);
  if (!oversizedFile) return confirmation;
  const { platform, maxBytes } = findPreset(oversizedFile.presetId);
  return `${confirmation}, but the file for ${platform} is over its ${Math.round(maxBytes / 1e6)} MB upload limit.`;
}

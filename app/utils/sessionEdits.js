// Edits that change the frame's shape. Each returns a session whose crop is valid and on whole pixels.
import { getLockedRatio } from "./aspectRatio";
import { getMaxCropSize, resizeCrop, setCropBox } from "./cropGeometry";
import { getCropFraction, snapCropToPixels } from "./pixelCrop";
import { findSubjectCenter } from "./subjectCrop";
import { FULL_RECT } from "./normalizedRect";

const DEFAULT_CAROUSEL_PRESET_ID = "instagram-portrait";

/** The largest crop of the session's ratio, centered on the photo's subject. */
export function cropToSubject(session, saliencyMap = null) {
  const { sourceWidth, sourceHeight } = session;
  const size = getMaxCropSize(session);
  const center = findSubjectCenter(saliencyMap, {
    w: size.width / sourceWidth,
    h: size.height / sourceHeight,
  });
  const box = {
    ...size,
    centerX: center.x * sourceWidth,
    centerY: center.y * sourceHeight,
  };
  return { ...snapCropToPixels(setCropBox(session, box)), isCropPlaced: false };
}

export function resetCrop(session, saliencyMap) {
  return cropToSubject({ ...session, cropRect: FULL_RECT }, saliencyMap);
}

/** Applies `changes` to the frame. A crop that the user positioned keeps its center and zoom. */
export function reframeSession(session, changes, saliencyMap) {
  const changed = { ...session, ...changes };
  if (changed.presetId === "free") return snapCropToPixels(changed);
  if (!changed.isCropPlaced) return cropToSubject(changed, saliencyMap);
  return snapCropToPixels(resizeCrop(changed, getCropFraction(session)));
}

export function selectPreset(session, presetId, saliencyMap) {
  const isRatioLocked = getLockedRatio({ ...session, presetId }) !== null;
  const changes = {
    presetId,
    slideCount: isRatioLocked ? session.slideCount : 1,
    isCropPlaced: session.isCropPlaced && presetId !== "original",
    extraSizes: session.extraSizes.filter((size) => size.presetId !== presetId),
  };
  return reframeSession(session, changes, saliencyMap);
}

export function selectCustomRatio(session, customRatio, saliencyMap) {
  return reframeSession(
    session,
    { presetId: "custom", customRatio },
    saliencyMap,
  );
}

export function selectPadMode(session, padMode, saliencyMap) {
  const changed = { ...session, padMode };
  const keepsCropRatio =
    (padMode === "none") === (session.padMode === "none") ||
    !getLockedRatio(session);
  return keepsCropRatio ? changed : cropToSubject(changed, saliencyMap);
}

export function selectSlideCount(session, slideCount, saliencyMap) {
  const needsRatio = slideCount > 1 && !getLockedRatio(session);
  const framed = needsRatio
    ? selectPreset(session, DEFAULT_CAROUSEL_PRESET_ID, saliencyMap)
    : session;
  return reframeSession(framed, { slideCount }, saliencyMap);
}

import {
  getLockedRatio,
  growToRatio,
  rotateSize,
  shrinkToRatio,
} from "./aspectRatio";
import { getCropBox } from "./cropGeometry";
import { getPixelCrop } from "./pixelCrop";
import { findPreset } from "./presets";

const SOCIAL_LONG_SIDE = 2048;

/** Width / height of the whole canvas; for a carousel, of the whole strip. */
export function getCanvasRatio(session) {
  "worklet";
  const ratio = getLockedRatio(session);
  if (ratio) return (ratio.ratioW * session.slideCount) / ratio.ratioH;
  const { width, height } = rotateSize(getCropBox(session), session.rotation);
  return width / height;
}

function getOriginalSize(session) {
  "worklet";
  const cropSize = rotateSize(getPixelCrop(session), session.rotation);
  const ratio = getLockedRatio(session);
  if (ratio && session.padMode !== "none")
    return growToRatio(cropSize, ratio, session.slideCount);
  return {
    width: Math.max(cropSize.width, session.slideCount),
    height: cropSize.height,
  };
}

function getSocialSize(session) {
  "worklet";
  const { slideCount } = session;
  const preset = findPreset(session.presetId);
  if (preset)
    return {
      width: preset.targetWidth * slideCount,
      height: preset.targetHeight,
    };

  const { width, height } = getOriginalSize(session);
  const scale = SOCIAL_LONG_SIDE / Math.max(width / slideCount, height);
  if (scale >= 1) return { width, height };
  const size = {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
  const ratio = getLockedRatio(session);
  return ratio ? shrinkToRatio(size, ratio, slideCount) : size;
}

/** The exported canvas in pixels. A carousel's width divides by `slideCount`. */
export function getOutputSize(session) {
  "worklet";
  return session.exportTier === "social"
    ? getSocialSize(session)
    : getOriginalSize(session);
}

/** The size of one saved file. */
export function getSlideSize(session) {
  "worklet";
  const { width, height } = getOutputSize(session);
  return { width: width / session.slideCount, height };
}

export function formatSize({ width, height }) {
  "worklet";
  return `${width}×${height}`;
}

/** For example "1080×1350", or "3 slides of 1080×1350". */
export function formatOutputSize(session) {
  const size = formatSize(getSlideSize(session));
  return session.slideCount > 1
    ? `${session.slideCount} slides of ${size}`
    : size;
}

import { clamp, snapToInteger } from "./math";
import { findPreset } from "./presets";

// Larger terms would cost up to that many pixels a side to make exact.
const MAX_EXACT_TERM = 21;

/** The `{ ratioW, ratioH }` that one saved file must have, or null for Original and Free. */
export function getLockedRatio(session) {
  "worklet";
  return session.presetId === "custom"
    ? session.customRatio
    : (findPreset(session.presetId) ?? null);
}

/** Converts a size between the upright source and the rotated output, in either direction. */
export function rotateSize({ width, height }, rotation) {
  "worklet";
  return rotation % 180 === 0
    ? { width, height }
    : { width: height, height: width };
}

/** The largest whole-pixel strip of `slideCount` slides of `ratio` that fits inside `size`. */
export function shrinkToRatio(size, { ratioW, ratioH }, slideCount) {
  "worklet";
  const unit = Math.min(size.width / slideCount / ratioW, size.height / ratioH);
  const wholeUnit = Math.floor(snapToInteger(unit));
  if (Math.max(ratioW, ratioH) <= MAX_EXACT_TERM && wholeUnit >= 1) {
    return {
      width: wholeUnit * ratioW * slideCount,
      height: wholeUnit * ratioH,
    };
  }
  const slideWidth = Math.max(
    1,
    Math.floor(snapToInteger(size.width / slideCount)),
  );
  const maxHeight = Math.max(1, Math.floor(snapToInteger(size.height)));
  return {
    width: slideWidth * slideCount,
    height: clamp(Math.round((slideWidth * ratioH) / ratioW), 1, maxHeight),
  };
}

/** The smallest whole-pixel strip of `slideCount` slides of `ratio` that contains `size`. */
export function growToRatio(size, { ratioW, ratioH }, slideCount) {
  "worklet";
  const exactUnit = Math.max(
    size.width / slideCount / ratioW,
    size.height / ratioH,
  );
  const isExact = Math.max(ratioW, ratioH) <= MAX_EXACT_TERM;
  const unit = isExact ? Math.ceil(snapToInteger(exactUnit)) : exactUnit;
  return {
    width: Math.ceil(snapToInteger(unit * ratioW)) * slideCount,
    height: Math.ceil(snapToInteger(unit * ratioH)),
  };
}

// A "box" is a crop in upright source pixels: { centerX, centerY, width, height }.
// Straightening turns it about its center, so that is the natural origin.
import { getLockedRatio, rotateSize } from "./aspectRatio";
import { clamp, convertToRadians, snapToInteger } from "./math";

export function getCropBox({ cropRect, sourceWidth, sourceHeight }) {
  "worklet";
  const width = snapToInteger(cropRect.w * sourceWidth);
  const height = snapToInteger(cropRect.h * sourceHeight);
  return {
    centerX: snapToInteger(cropRect.x * sourceWidth) + width / 2,
    centerY: snapToInteger(cropRect.y * sourceHeight) + height / 2,
    width,
    height,
  };
}

/** The width / height that the crop must have on the upright source. */
function getCropRatio(session) {
  "worklet";
  if (session.presetId === "free") {
    const box = getCropBox(session);
    return box.width / box.height;
  }
  const ratio = getLockedRatio(session);
  if (ratio === null || session.padMode !== "none") {
    return session.sourceWidth / session.sourceHeight;
  }
  const stripSize = {
    width: ratio.ratioW * session.slideCount,
    height: ratio.ratioH,
  };
  const { width, height } = rotateSize(stripSize, session.rotation);
  return width / height;
}

// Covers the unturned size as well, which keeps `cropRect` within 0–1.
function getStraightenedExtent({ width, height }, straighten) {
  "worklet";
  const cos = Math.cos(convertToRadians(straighten));
  const sin = Math.abs(Math.sin(convertToRadians(straighten)));
  return {
    width: Math.max(width, width * cos + height * sin),
    height: Math.max(height, width * sin + height * cos),
  };
}

/** The factor by which a crop of `size` can grow before a corner leaves the photo. */
export function getMaxCropScale(session, size) {
  "worklet";
  const extent = getStraightenedExtent(size, session.straighten);
  return Math.min(
    session.sourceWidth / extent.width,
    session.sourceHeight / extent.height,
  );
}

export function getMaxCropSize(session) {
  "worklet";
  const ratio = getCropRatio(session);
  const height = getMaxCropScale(session, { width: ratio, height: 1 });
  return { width: height * ratio, height };
}

/** Sets the crop to `box`, shrunk and then moved as little as it takes to lie inside the photo. */
export function setCropBox(session, box) {
  "worklet";
  const { sourceWidth, sourceHeight } = session;
  const scale = Math.min(1, getMaxCropScale(session, box));
  const width = box.width * scale;
  const height = box.height * scale;
  const extent = getStraightenedExtent({ width, height }, session.straighten);
  const centerX = clamp(
    box.centerX,
    extent.width / 2,
    sourceWidth - extent.width / 2,
  );
  const centerY = clamp(
    box.centerY,
    extent.height / 2,
    sourceHeight - extent.height / 2,
  );
  return {
    ...session,
    cropRect: {
      x: Math.max(0, (centerX - width / 2) / sourceWidth),
      y: Math.max(0, (centerY - height / 2) / sourceHeight),
      w: Math.min(1, width / sourceWidth),
      h: Math.min(1, height / sourceHeight),
    },
  };
}

/** Sets the crop to `fraction` of the largest one of the session's ratio, about its current center. */
export function resizeCrop(session, fraction) {
  "worklet";
  const { width, height } = getMaxCropSize(session);
  return setCropBox(session, {
    ...getCropBox(session),
    width: width * fraction,
    height: height * fraction,
  });
}

export function isMirrored(session) {
  "worklet";
  return session.flipH !== session.flipV;
}

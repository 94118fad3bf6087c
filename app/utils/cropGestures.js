// What a pan, a pinch and a twist do to the crop. Points and offsets are in screen coordinates.
import { computeLayout, getSourceMatrix } from "./canvasLayout";
import {
  getCropBox,
  getMaxCropScale,
  resizeCrop,
  setCropBox,
} from "./cropGeometry";
import { clamp } from "./math";
import { getTurnedRotation } from "./orientationEdits";
import { getCropFraction } from "./pixelCrop";

const MIN_CROP_FRACTION = 0.04;

export function getMinCropSide({ sourceWidth, sourceHeight }) {
  "worklet";
  return Math.max(1, Math.min(sourceWidth, sourceHeight) * MIN_CROP_FRACTION);
}

/** Converts an offset on screen to upright source pixels, for a crop that is shown in `photoRect`. */
export function convertOffsetToSource(session, photoRect, offset) {
  "worklet";
  const [xx, xy, , yx, yy] = getSourceMatrix(session, photoRect);
  const determinant = xx * yy - xy * yx;
  return {
    x: (yy * offset.x - xy * offset.y) / determinant,
    y: (xx * offset.y - yx * offset.x) / determinant,
  };
}

export function panCrop(session, frameRect, offset) {
  "worklet";
  const box = getCropBox(session);
  const shift = convertOffsetToSource(
    session,
    computeLayout(session, frameRect).photoRect,
    offset,
  );
  return setCropBox(session, {
    ...box,
    centerX: box.centerX - shift.x,
    centerY: box.centerY - shift.y,
  });
}

/** Magnifies the photo by `factor`. The pixel under `focalPoint` stays there, as far as the photo's edges allow. */
export function zoomCrop(session, frameRect, focalPoint, factor) {
  "worklet";
  const box = getCropBox(session);
  const { photoRect } = computeLayout(session, frameRect);
  const minScale = Math.min(
    1,
    getMinCropSide(session) / Math.min(box.width, box.height),
  );
  const scale = clamp(1 / factor, minScale, getMaxCropScale(session, box));
  const focalOffset = convertOffsetToSource(session, photoRect, {
    x: focalPoint.x - frameRect.x - photoRect.x - photoRect.width / 2,
    y: focalPoint.y - frameRect.y - photoRect.y - photoRect.height / 2,
  });
  return setCropBox(session, {
    centerX: box.centerX + focalOffset.x * (1 - scale),
    centerY: box.centerY + focalOffset.y * (1 - scale),
    width: box.width * scale,
    height: box.height * scale,
  });
}

export function twistCrop(session, quarterTurns) {
  "worklet";
  const turned = {
    ...session,
    rotation: getTurnedRotation(session, quarterTurns),
  };
  return session.presetId === "free"
    ? turned
    : resizeCrop(turned, getCropFraction(session));
}

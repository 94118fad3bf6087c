import { isEqual } from "es-toolkit";
import { getCropBox, isMirrored, resizeCrop, setCropBox } from "./cropGeometry";
import { getCropFraction, snapCropToPixels } from "./pixelCrop";
import { reframeSession } from "./sessionEdits";
import { mapExtraSizes } from "./sizeSets";

/** Flips apply after rotation, so a single flip reverses the direction that an angle has on screen. */
export function convertScreenAngle(session, degrees) {
  "worklet";
  return isMirrored(session) ? 0 - degrees : degrees;
}

/** The session's rotation after `quarterTurns` clockwise as seen on screen. */
export function getTurnedRotation(session, quarterTurns) {
  "worklet";
  const degrees = convertScreenAngle(session, quarterTurns * 90) % 360;
  return (session.rotation + degrees + 360) % 360;
}

function setRotation(session, rotation, saliencyMap) {
  const rotateFrame = (sizeSession) =>
    reframeSession(sizeSession, { rotation }, saliencyMap);
  return {
    ...rotateFrame(session),
    extraSizes: mapExtraSizes(session, rotateFrame),
  };
}

/** Turns the photo. A locked frame stays as it is. */
export function rotateSession(session, quarterTurns = 1, saliencyMap = null) {
  return setRotation(
    session,
    getTurnedRotation(session, quarterTurns),
    saliencyMap,
  );
}

/** The session to commit after a gesture has turned `session` into `movedSession`. */
export function finishCropGesture(session, movedSession, saliencyMap) {
  const snapped = snapCropToPixels(movedSession);
  if (snapped.rotation !== session.rotation) {
    const { extraSizes } = setRotation(session, snapped.rotation, saliencyMap);
    return { ...snapped, isCropPlaced: true, extraSizes };
  }
  return {
    ...snapped,
    isCropPlaced:
      session.isCropPlaced || !isEqual(snapped.cropRect, session.cropRect),
  };
}

/** `field` is "flipH" or "flipV". */
export function flipSession(session, field) {
  return snapCropToPixels({ ...session, [field]: !session[field] });
}

/** Sets the angle as seen on screen. A fully zoomed-out crop stays so; a tighter one shrinks only if it must. */
export function straightenSession(session, screenDegrees) {
  "worklet";
  const straightened = {
    ...session,
    straighten: convertScreenAngle(session, screenDegrees),
  };
  return getCropFraction(session) === 1
    ? resizeCrop(straightened, 1)
    : setCropBox(straightened, getCropBox(session));
}

import { getCropBox, isMirrored, resizeCrop, setCropBox } from "./cropGeometry";
import { getCropFraction, snapCropToPixels } from "./pixelCrop";
import { reframeSession } from "./sessionEdits";
import { mapExtraSizes } from "./sizeSets";

/** Flips apply after rotation, so a single flip reverses the direction that an angle has on screen. */
export function convertScreenAngle(session, degrees) {
  "worklet";
  return isMirrored(session) ? 0 - degrees : degrees;
}

/** Turns the photo by `quarterTurns` clockwise as seen on screen. A locked frame stays as it is. */
export function rotateSession(session, quarterTurns = 1, saliencyMap = null) {
  const degrees = convertScreenAngle(session, quarterTurns * 90) % 360;
  const rotation = (session.rotation + degrees + 360) % 360;
  const rotateFrame = (sizeSession) =>
    reframeSession(sizeSession, { rotation }, saliencyMap);
  return {
    ...rotateFrame(session),
    extraSizes: mapExtraSizes(session, rotateFrame),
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

import { pick, without } from "es-toolkit";
import { getCropBox, resizeCrop, setCropBox } from "./cropGeometry";
import { snapCropToPixels } from "./pixelCrop";
import { findPreset } from "./presets";
import { cropToSubject, selectPreset } from "./sessionEdits";

const SIZE_FIELDS = ["presetId", "cropRect", "isCropPlaced", "padMode"];

/** The standalone session of one entry of `session.extraSizes`. */
function getSizeSession(session, size) {
  const sizeSession = { ...session, ...size, slideCount: 1, extraSizes: [] };
  if (size.isCropPlaced)
    return snapCropToPixels(setCropBox(sizeSession, getCropBox(sizeSession)));
  const { cropRect } = session.isCropPlaced ? session : size;
  return snapCropToPixels(resizeCrop({ ...sizeSession, cropRect }, 1));
}

/** One standalone session for each size that a save writes, the main size first. */
export function listOutputSessions(session) {
  return [
    snapCropToPixels({ ...session, extraSizes: [] }),
    ...session.extraSizes.map((size) => getSizeSession(session, size)),
  ];
}

export function countOutputFiles(session) {
  return session.slideCount + session.extraSizes.length;
}

export function listPresetIds(session) {
  return [session, ...session.extraSizes].map((size) => size.presetId);
}

/** The sizes that an id alone reproduces on another photo: not a Free or a Custom shape. */
export function listRepeatablePresetIds(session) {
  return without(listPresetIds(session), "free", "custom");
}

/** Applies `editSize` to the standalone session of each extra size. */
export function mapExtraSizes(session, editSize) {
  return session.extraSizes.map((size) =>
    pick(editSize(getSizeSession(session, size)), SIZE_FIELDS),
  );
}

/** Stores the crop and padding of an adjusted `sizeSession`, whether it is the main size or an extra one. */
export function updateSize(session, sizeSession) {
  const updated = pick(sizeSession, SIZE_FIELDS);
  const { padColor } = sizeSession;
  if (updated.presetId === session.presetId)
    return { ...session, ...updated, padColor };
  const extraSizes = session.extraSizes.map((size) =>
    size.presetId === updated.presetId ? updated : size,
  );
  return { ...session, extraSizes, padColor };
}

/** Adds or removes a size. Removing the main size promotes the first extra one. */
export function toggleExtraSize(session, presetId, saliencyMap) {
  const [firstExtraSize, ...extraSizes] = session.extraSizes;
  if (presetId === session.presetId && firstExtraSize) {
    return { ...getSizeSession(session, firstExtraSize), extraSizes };
  }
  if (listPresetIds(session).includes(presetId)) {
    return {
      ...session,
      extraSizes: session.extraSizes.filter(
        (size) => size.presetId !== presetId,
      ),
    };
  }
  const added = cropToSubject(
    { ...session, presetId, slideCount: 1 },
    saliencyMap,
  );
  return {
    ...session,
    extraSizes: [...session.extraSizes, pick(added, SIZE_FIELDS)],
  };
}

/** Adds the sizes of `presetIds`. An untouched photo takes the first as its main size. */
export function applySizeSet(session, presetIds, saliencyMap) {
  const isUntouched = session.presetId === "original" && !session.isCropPlaced;
  let result = isUntouched
    ? selectPreset(session, presetIds[0], saliencyMap)
    : session;
  for (const presetId of presetIds.filter(findPreset)) {
    if (!listPresetIds(result).includes(presetId))
      result = toggleExtraSize(result, presetId, saliencyMap);
  }
  return result;
}

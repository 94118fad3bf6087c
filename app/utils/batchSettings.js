// A batch has one set of `settings`. Each item's own session holds only what differs by photo: its crops.
import { isEqual, pick, xor } from "es-toolkit";
import { createSession, NEUTRAL_COLOR } from "./session";
import { selectPadMode, selectPreset } from "./sessionEdits";
import { selectPadModeForAllSizes } from "./sizeSetPadding";
import { toggleExtraSize } from "./sizeSets";

const SHARED_FIELDS = [
  "padColor",
  "border",
  "watermark",
  "color",
  "metadataMode",
  "exportTier",
  "format",
];
const INITIAL_FRAME = {
  presetId: "original",
  extraPresetIds: [],
  padMode: "none",
};

/** Starts from the border, watermark, color, tier and format of the last save. */
export function createBatchSettings(preferences) {
  return {
    ...pick(createSession({}, preferences), SHARED_FIELDS),
    ...INITIAL_FRAME,
    color: preferences.lastColor,
    isColorEnabled: true,
  };
}

/** Turns an item's own `session` into the complete one that the batch saves. */
export function applySharedSettings(session, settings) {
  return {
    ...session,
    ...pick(settings, SHARED_FIELDS),
    color: settings.isColorEnabled ? settings.color : NEUTRAL_COLOR,
  };
}

/** The patch to the settings after an editor panel turned an item's `session` into `editedSession`. */
export function getSettingsPatch(session, editedSession) {
  const changedFields = [...SHARED_FIELDS, "padMode"].filter(
    (field) => !isEqual(session[field], editedSession[field]),
  );
  const patch = pick(editedSession, changedFields);
  return patch.color ? { ...patch, isColorEnabled: true } : patch;
}

/** Repeats on one photo, with the editor's own edits, the frame changes from `previousSettings` to `settings`. */
export function applyFrameSettings({
  session,
  saliencyMap,
  settings,
  previousSettings = INITIAL_FRAME,
}) {
  let framed = session;
  if (settings.presetId !== previousSettings.presetId) {
    framed = selectPreset(framed, settings.presetId, saliencyMap);
  }
  if (settings.padMode !== previousSettings.padMode) {
    framed = selectPadModeForAllSizes(framed, settings.padMode, saliencyMap);
  }
  const extraPresetIds = framed.extraSizes.map((size) => size.presetId);
  for (const presetId of xor(extraPresetIds, settings.extraPresetIds)) {
    framed = toggleExtraSize(framed, presetId, saliencyMap);
  }
  return framed;
}

/** The session that the editor's panels work on: the batch's settings on one `item`, whatever its own padding. */
export function getSampleSession(item, settings) {
  const session = applySharedSettings(item.session, settings);
  return selectPadMode(session, settings.padMode, item.picture.saliencyMap);
}

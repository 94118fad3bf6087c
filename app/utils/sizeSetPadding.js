import { selectPadMode } from "./sessionEdits";
import { mapExtraSizes } from "./sizeSets";

/** Sets fill or fit on the main size and on every extra one. */
export function selectPadModeForAllSizes(session, padMode, saliencyMap) {
  const setPadMode = (sizeSession) =>
    selectPadMode(sizeSession, padMode, saliencyMap);
  return {
    ...setPadMode(session),
    extraSizes: mapExtraSizes(session, setPadMode),
  };
}

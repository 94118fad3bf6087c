import { orderBy, partition, uniq } from "es-toolkit";
import { getCanvasRatio } from "../outputSize";
import { findPreset, getPresetRatio } from "../presets";

/** Width / height of one saved file. */
export function getSlideRatio(session) {
  return getCanvasRatio(session) / session.slideCount;
}

/** Returns the item that ranks highest; earlier criteria outweigh later ones, and ties keep list order. */
function findBestMatch(items, criteria) {
  return orderBy(items, criteria, ["desc"])[0];
}

function hasSamePresetField(field, mockup, session) {
  return (
    findPreset(mockup.presetId)[field] === findPreset(session.presetId)?.[field]
  );
}

/** Moves the mockup that a tab starts on to the front: the preset's own, else its platform's, else one for its kind. */
export function orderMockups(mockups, session) {
  const initialMockup = findBestMatch(mockups, [
    (mockup) => mockup.presetId === session.presetId,
    (mockup) => hasSamePresetField("platform", mockup, session),
    (mockup) => hasSamePresetField("kind", mockup, session),
  ]);
  return uniq([initialMockup, ...mockups]);
}

/**
 * Chooses the sizes that a mockup shows as its picture and as its avatar.
 * Either is undefined when `outputSessions` has no candidate; the mockup then draws a placeholder.
 */
export function selectMockupSessions(mockup, outputSessions) {
  const [avatarSessions, mediaSessions] = partition(
    outputSessions,
    (session) => findPreset(session.presetId)?.kind === "avatar",
  );
  const mockupRatio = getPresetRatio(mockup.presetId);
  const criteria = [
    (session) => hasSamePresetField("kind", mockup, session),
    (session) => hasSamePresetField("platform", mockup, session),
    (session) => session.slideCount,
    (session) => session.presetId === mockup.presetId,
    (session) => -Math.abs(Math.log(getSlideRatio(session) / mockupRatio)),
  ];
  return {
    mediaSession: findBestMatch(mediaSessions, criteria),
    avatarSession: findBestMatch(avatarSessions, criteria),
  };
}

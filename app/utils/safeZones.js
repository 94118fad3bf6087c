import { PRESETS } from "./presets";
import { SAFE_ZONE_CATALOG } from "./safeZoneCatalog";
import { FULL_RECT, normalizeRect } from "./normalizedRect";

const AVATAR_SAFE_ZONES = {
  visibleRegion: { shape: "circle", rect: FULL_RECT },
  obstacles: [],
  // The square inscribed in the circle.
  safeArea: {
    x: (1 - Math.SQRT1_2) / 2,
    y: (1 - Math.SQRT1_2) / 2,
    w: Math.SQRT1_2,
    h: Math.SQRT1_2,
  },
};

function getInsetRect({ top = 0, bottom = 0, left = 0, right = 0 }, bounds) {
  const width = bounds.width - left - right;
  const height = bounds.height - top - bottom;
  return normalizeRect({ x: left, y: top, width, height }, bounds);
}

function createSafeZones(preset) {
  if (preset.kind === "avatar") return AVATAR_SAFE_ZONES;
  if (!SAFE_ZONE_CATALOG[preset.id]) return null;

  const { margins = {}, avatar, badge } = SAFE_ZONE_CATALOG[preset.id];
  const bounds = {
    x: 0,
    y: 0,
    width: preset.targetWidth,
    height: preset.targetHeight,
  };
  const obstacles = [];
  const safeMargins = { ...margins };
  if (avatar) {
    obstacles.push({ shape: "circle", rect: normalizeRect(avatar, bounds) });
    safeMargins.left = avatar.x + avatar.width;
  }
  if (badge) {
    obstacles.push({ shape: "rect", rect: normalizeRect(badge, bounds) });
    safeMargins.bottom = preset.targetHeight - badge.y;
  }
  return {
    visibleRegion: { shape: "rect", rect: getInsetRect(margins, bounds) },
    obstacles,
    safeArea: getInsetRect(safeMargins, bounds),
  };
}

const SAFE_ZONES_BY_PRESET_ID = Object.fromEntries(
  PRESETS.map((preset) => [preset.id, createSafeZones(preset)]),
);

/**
 * Returns null for a preset without safe zones. Otherwise, with rects normalized to the canvas:
 * - visibleRegion: the { shape, rect } outside which the platform covers or trims the picture
 * - obstacles: each { shape, rect } that the platform draws over the picture
 * - safeArea: a rect inside visibleRegion that no obstacle overlaps
 */
export function getSafeZones(presetId) {
  "worklet";
  return SAFE_ZONES_BY_PRESET_ID[presetId] ?? null;
}

export function getSafeArea(presetId) {
  "worklet";
  return getSafeZones(presetId)?.safeArea ?? null;
}

export function hasSafeZones(presetId) {
  return getSafeZones(presetId) !== null;
}

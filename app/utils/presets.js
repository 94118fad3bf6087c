import { findGreatestCommonDivisor } from "./math";
import { PRESET_CATALOG } from "./presetCatalog";

const BASIC_PRESET_NAMES = {
  original: "Original",
  free: "Free",
  custom: "Custom",
};

// Ratios with a larger term are written as a decimal: "2.7:1", not "851:315".
const MAX_WHOLE_RATIO_TERM = 21;

// Platforms call 1200×630 (1.905) and 1200×627 (1.914) alike "1.91:1".
const LINK_IMAGE_RATIO = 1.91;
const LINK_IMAGE_RATIO_TOLERANCE = 0.01;

function createPreset(platform, row) {
  const [id, name, kind, targetWidth, targetHeight, maxBytes] = row;
  const divisor = findGreatestCommonDivisor(targetWidth, targetHeight);
  return {
    id,
    platform,
    name,
    kind,
    ratioW: targetWidth / divisor,
    ratioH: targetHeight / divisor,
    targetWidth,
    targetHeight,
    maxBytes,
    pro: kind === "banner",
  };
}

export const PRESET_GROUPS = Object.entries(PRESET_CATALOG).map(
  ([platform, rows]) => ({
    platform,
    presets: rows.map((row) => createPreset(platform, row)),
  }),
);

export const PRESETS = PRESET_GROUPS.flatMap((group) => group.presets);

/** Returns undefined for "original", "free" and "custom", which have no platform. */
export function findPreset(presetId) {
  "worklet";
  return PRESETS.find((preset) => preset.id === presetId);
}

/** Width / height of a platform preset. */
export function getPresetRatio(presetId) {
  const { ratioW, ratioH } = findPreset(presetId);
  return ratioW / ratioH;
}

function formatDecimalTerm(value) {
  const isLinkImageRatio =
    Math.abs(value - LINK_IMAGE_RATIO) < LINK_IMAGE_RATIO_TOLERANCE;
  return String(isLinkImageRatio ? LINK_IMAGE_RATIO : Number(value.toFixed(2)));
}

/** Formats a ratio in lowest terms, for example "4:5" or "1.91:1". */
export function formatRatio({ ratioW, ratioH }) {
  if (Math.max(ratioW, ratioH) <= MAX_WHOLE_RATIO_TERM) {
    return `${ratioW}:${ratioH}`;
  }
  return ratioW >= ratioH
    ? `${formatDecimalTerm(ratioW / ratioH)}:1`
    : `1:${formatDecimalTerm(ratioH / ratioW)}`;
}

/** For example "Instagram Portrait" or "Original". */
export function getPresetName(presetId) {
  const preset = findPreset(presetId);
  return preset
    ? `${preset.platform} ${preset.name}`
    : BASIC_PRESET_NAMES[presetId];
}

/** For example "Instagram Portrait 4:5 1080×1350". */
export function getPresetLabel(preset) {
  const size = `${preset.targetWidth}×${preset.targetHeight}`;
  return `${getPresetName(preset.id)} ${formatRatio(preset)} ${size}`;
}

import { nanoid } from "nanoid/non-secure";
import { FULL_RECT } from "./normalizedRect";

export const MAX_WATERMARK_LENGTH = 80;
export const MAX_SLIDE_COUNT = 10;

/** The allowed interval and the dial step of each numeric setting. */
export const RANGES = {
  radiusPct: { min: 0, max: 50, step: 1 },
  thicknessPct: { min: 0, max: 20, step: 0.5 },
  opacity: { min: 0, max: 1, step: 0.01 },
  marginPct: { min: 0, max: 20, step: 0.5 },
  sizePct: { min: 2, max: 20, step: 0.5 },
  spacingPct: { min: 5, max: 50, step: 1 },
  brightness: { min: -50, max: 50, step: 1 },
  contrast: { min: -50, max: 50, step: 1 },
  saturation: { min: -100, max: 100, step: 1 },
  straighten: { min: -45, max: 45, step: 0.1 },
};

export const DEFAULT_BORDER = {
  enabled: false,
  radiusPct: 0,
  thicknessPct: 0,
  color: "#ffffff",
  showCaption: false,
};

export const DEFAULT_WATERMARK = {
  enabled: false,
  text: "",
  secondLine: "",
  fontId: "sans",
  logoPath: null,
  opacity: 0.8,
  marginPct: 4,
  sizePct: 5,
  layout: "single",
  anchor: 8,
  spacingPct: 15,
  color: "#ffffff",
  keepClear: false,
};

export const NEUTRAL_COLOR = { brightness: 0, contrast: 0, saturation: 0 };

/** A new, uncropped session for `photo`, prefilled from the remembered `preferences`. */
export function createSession(photo, preferences = {}) {
  return {
    id: nanoid(),
    sourceUri: photo.path,
    sourceWidth: photo.width,
    sourceHeight: photo.height,
    blockGrid: photo.blockGrid ?? null,
    hasCameraData: Boolean(photo.metadata?.camera ?? photo.metadata?.lens),
    presetId: "original",
    customRatio: { ratioW: 3, ratioH: 2 },
    slideCount: 1,
    extraSizes: [],
    cropRect: FULL_RECT,
    isCropPlaced: false,
    rotation: 0,
    straighten: 0,
    flipH: false,
    flipV: false,
    padMode: "none",
    padColor: "#ffffff",
    border: preferences.lastBorder ?? DEFAULT_BORDER,
    watermark: preferences.lastWatermark ?? DEFAULT_WATERMARK,
    color: NEUTRAL_COLOR,
    metadataMode: preferences.keepLocation ? "keepAll" : "keepCameraDate",
    exportTier: preferences.lastExportTier ?? "original",
    format: preferences.lastFormat ?? "jpeg",
    updatedAt: new Date().toISOString(),
  };
}

export function isBorderActive(border) {
  "worklet";
  return (
    border.enabled &&
    (border.thicknessPct > 0 || border.radiusPct > 0 || border.showCaption)
  );
}

export function isWatermarkActive(watermark) {
  "worklet";
  const hasText = (watermark.text + watermark.secondLine).trim() !== "";
  return watermark.enabled && (hasText || watermark.logoPath !== null);
}

export function isColorActive(color) {
  "worklet";
  return (
    color.brightness !== 0 || color.contrast !== 0 || color.saturation !== 0
  );
}

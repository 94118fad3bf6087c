import { isEqual, pick } from "es-toolkit";
import { DEFAULT_BORDER, NEUTRAL_COLOR } from "./session";
import { selectPadModeForAllSizes } from "./sizeSetPadding";

export const MAX_STYLE_NAME_LENGTH = 30;

const STYLE_FIELDS = ["border", "watermark", "color", "padMode", "padColor"];

function createBuiltInStyle(id, name, { border, color, ...padding }) {
  return {
    id,
    name,
    border: { ...DEFAULT_BORDER, enabled: true, ...border },
    color: { ...NEUTRAL_COLOR, ...color },
    ...padding,
  };
}

/** These have no `watermark`, so trying one keeps the user's own. */
export const BUILT_IN_STYLES = [
  createBuiltInStyle("gallery", "Gallery", {
    border: { thicknessPct: 7 },
    padMode: "solid",
    padColor: "#ffffff",
  }),
  createBuiltInStyle("postcard", "Postcard", {
    border: { thicknessPct: 4, radiusPct: 4, color: "#f4ecdc" },
    color: { brightness: 3, contrast: 6, saturation: 18 },
    padMode: "none",
  }),
  createBuiltInStyle("darkroom", "Darkroom", {
    border: { thicknessPct: 5, color: "#000000" },
    color: { contrast: 18, saturation: -100 },
    padMode: "solid",
    padColor: "#000000",
  }),
  createBuiltInStyle("field-notes", "Field notes", {
    border: { thicknessPct: 3.5, showCaption: true },
    padMode: "none",
  }),
];

/** The part of a session, or of a style, that a style sets. */
export function getStyleSettings(source) {
  return pick(source, STYLE_FIELDS);
}

export function applyStyle(session, style, saliencyMap) {
  return {
    ...selectPadModeForAllSizes(session, style.padMode, saliencyMap),
    ...getStyleSettings(style),
  };
}

export function isStyleApplied(session, style) {
  const settings = getStyleSettings(style);
  return isEqual(pick(session, Object.keys(settings)), settings);
}

/** Tells the user why `name` cannot be used beside `savedStyles`, or returns null. */
export function findStyleNameError(name, savedStyles) {
  if (name === "") return "Give the style a name.";
  const isTaken = [...savedStyles, ...BUILT_IN_STYLES].some(
    (style) => style.name.toLowerCase() === name.toLowerCase(),
  );
  return isTaken ? "There is already a style with this name." : null;
}

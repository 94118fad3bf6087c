import { clamp } from "./math";
import { convertScreenAngle, straightenSession } from "./orientationEdits";
import { snapCropToPixels } from "./pixelCrop";
import { DEFAULT_WATERMARK, RANGES } from "./session";

function defineDial(label, group, field, options) {
  const defaultValue = group === "watermark" ? DEFAULT_WATERMARK[field] : 0;
  const { min, max, step } = RANGES[field];
  const { scale = 1, unit = "", stepsPerTick = 1 } = options;
  return {
    label,
    group,
    field,
    scale,
    unit,
    stepsPerTick,
    min: min * scale,
    max: max * scale,
    step: step * scale,
    defaultValue: defaultValue * scale,
  };
}

/** Each dial's values are in the units that it shows: the session's value times `scale`. */
export const DIALS = {
  thickness: defineDial("Thickness", "border", "thicknessPct", { unit: "%" }),
  cornerRadius: defineDial("Corner radius", "border", "radiusPct", {
    unit: "%",
  }),
  opacity: defineDial("Opacity", "watermark", "opacity", {
    unit: "%",
    scale: 100,
    stepsPerTick: 2,
  }),
  margin: defineDial("Margin", "watermark", "marginPct", { unit: "%" }),
  size: defineDial("Size", "watermark", "sizePct", { unit: "%" }),
  tileSpacing: defineDial("Tile spacing", "watermark", "spacingPct", {
    unit: "%",
  }),
  brightness: defineDial("Brightness", "color", "brightness", {
    stepsPerTick: 2,
  }),
  contrast: defineDial("Contrast", "color", "contrast", { stepsPerTick: 2 }),
  saturation: defineDial("Saturation", "color", "saturation", {
    stepsPerTick: 4,
  }),
  straighten: defineDial("Straighten", null, "straighten", {
    unit: "°",
    stepsPerTick: 10,
  }),
};

export function snapDialValue({ min, max, step }, value) {
  "worklet";
  return clamp(Number((Math.round(value / step) * step).toFixed(2)), min, max);
}

export function formatDialValue({ min, unit }, value) {
  "worklet";
  const plusSign = min < 0 && value > 0 ? "+" : "";
  return `${value < 0 ? "−" : plusSign}${Math.abs(value)}${unit}`;
}

export function getDialValue({ group, field, scale }, session) {
  "worklet";
  if (field === "straighten")
    return convertScreenAngle(session, session.straighten);
  return Number((session[group][field] * scale).toFixed(2));
}

export function setDialValue({ group, field, scale }, session, value) {
  "worklet";
  if (field === "straighten")
    return snapCropToPixels(straightenSession(session, value));
  const settings = { ...session[group], [field]: value / scale };
  if (group === "border" && value > 0) settings.enabled = true;
  return { ...session, [group]: settings };
}

import { getCanvasColor } from "./colorConversion";
import { getLuma } from "./colorMatrix";

export const BLACK = "#000000";
export const WHITE = "#ffffff";

// Against this relative luminance, black and white have the same WCAG contrast ratio.
const MID_LUMINANCE = 0.18;
const DISPLAY_GAMMA = 2.2;

export function getContrastingColor(Skia, hexColor) {
  "worklet";
  const linear = Skia.Color(hexColor).map((value) => value ** DISPLAY_GAMMA);
  return getLuma(linear) > MID_LUMINANCE ? BLACK : WHITE;
}

export function createFillPaint(context, hexColor, opacity = 1) {
  "worklet";
  const { Skia, picture, track } = context;
  const paint = track(Skia.Paint());
  paint.setColor(getCanvasColor(Skia, picture, hexColor));
  paint.setAlphaf(opacity);
  return paint;
}

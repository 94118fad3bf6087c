import { round } from "es-toolkit";
import { getSafeArea } from "../safeZones";
import { denormalizeRect, normalizeRect } from "../normalizedRect";
import { intersectRects } from "./rects";

/** The part of the picture that a mockup shows, normalized to the picture. */
export function getMockupCrop({ pictureRect, mediaRect }) {
  return normalizeRect(intersectRects(pictureRect, mediaRect), pictureRect);
}

/** Converts `rect`, normalized to one slide, into a rect normalized to the carousel's strip. */
export function getStripRect(rect, slideIndex, slideCount) {
  return {
    ...rect,
    x: (slideIndex + rect.x) / slideCount,
    w: rect.w / slideCount,
  };
}

// Rounds twice, so that floating-point error cannot turn 12.5% into 12 in one mockup and 13 in another.
function roundToPercent(fraction) {
  return Math.round(round(fraction * 100, 6));
}

/** The whole percentage of the picture that lies beyond each edge of a normalized rect. */
function getMarginPercents({ x, y, h }) {
  return {
    side: roundToPercent(x),
    top: roundToPercent(y),
    bottom: roundToPercent(1 - y - h),
  };
}

function isOverlapping(a, b) {
  const { width, height } = intersectRects(a, b);
  return width > 0 && height > 0;
}

function isLetterboxed({ pictureRect, mediaRect }) {
  const { width, height } = intersectRects(pictureRect, mediaRect);
  return width < mediaRect.width - 1 || height < mediaRect.height - 1;
}

function describeCrop(layout) {
  const { side, top, bottom } = getMarginPercents(getMockupCrop(layout));
  const losses = [];
  if (side > 0) losses.push(`${side}% each side`);
  if (top > 0) losses.push(`${top}% top and bottom`);
  else if (bottom > 0) losses.push(`the bottom ${bottom}%`);

  if (losses.length > 0) return `Loses ${losses.join(", ")}.`;
  return isLetterboxed(layout)
    ? "Shown whole, between bars."
    : "Nothing is cut off.";
}

function describeControls({ presetId }, { mediaRect, pictureRect }) {
  const safeRect = denormalizeRect(getSafeArea(presetId), mediaRect);
  const { top, bottom } = getMarginPercents(
    normalizeRect(safeRect, pictureRect),
  );
  const bands = [];
  if (top > 0) bands.push(`top ${top}%`);
  if (bottom > 0) bands.push(`bottom ${bottom}%`);
  return bands.length > 0 ? `Buttons can cover the ${bands.join(", ")}.` : null;
}

function describeOverlay(mockup, layout) {
  switch (mockup.template) {
    case "story":
      return describeControls(mockup, layout);
    case "reel":
      return (
        describeControls(mockup, layout) ?? "Buttons can cover the right edge."
      );
    case "header":
      return "The avatar covers the bottom left.";
    case "watch":
      return isOverlapping(layout.badgeRect, layout.pictureRect)
        ? "The duration covers the bottom right."
        : null;
    default:
      return null;
  }
}

/** Tells the user what the platform crops from the picture and what it draws over it. */
export function describeMockupLoss(mockup, layout) {
  return [describeCrop(layout), describeOverlay(mockup, layout)]
    .filter(Boolean)
    .join("\n");
}

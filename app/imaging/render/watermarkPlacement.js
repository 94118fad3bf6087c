import { convertToRadians } from "../../utils/math";
import { getSafeArea } from "../../utils/safeZones";

const DIAGONAL_ANGLE = -45;

/** The rect in which slide `slideIndex` may hold its single watermark. */
function getSingleBounds({ session, canvasRect, layout }, slideIndex) {
  "worklet";
  const { marginPct, keepClear } = session.watermark;
  const { windowRect } = layout;
  const margin = (marginPct * layout.shortSide) / 100;
  const slideWidth = canvasRect.width / session.slideCount;
  const slideX = slideIndex * slideWidth;
  const safeArea = (keepClear && getSafeArea(session.presetId)) || {
    x: 0,
    y: 0,
    w: 1,
    h: 1,
  };

  const left = Math.max(
    Math.max(windowRect.x, slideX) + margin,
    slideX + safeArea.x * slideWidth,
  );
  const right = Math.min(
    Math.min(windowRect.x + windowRect.width, slideX + slideWidth) - margin,
    slideX + (safeArea.x + safeArea.w) * slideWidth,
  );
  const top = Math.max(windowRect.y + margin, safeArea.y * canvasRect.height);
  const bottom = Math.min(
    windowRect.y + windowRect.height - margin,
    (safeArea.y + safeArea.h) * canvasRect.height,
  );
  return { x: left, y: top, width: right - left, height: bottom - top };
}

/** Pixels per em: the watermark's size, reduced if `tileSize` would not fit in `bounds`. */
function getTileScale({ session, layout }, tileSize, bounds) {
  "worklet";
  return Math.min(
    (session.watermark.sizePct * layout.shortSide) / 100,
    bounds.width / tileSize.width,
    bounds.height / tileSize.height,
  );
}

function listSinglePlacements(context, tileSize) {
  "worklet";
  const { slideCount, watermark } = context.session;
  const alignment = (watermark.anchor % 3) / 2;
  const verticalAlignment = Math.floor(watermark.anchor / 3) / 2;
  return Array.from({ length: slideCount }, (_, slideIndex) => {
    const bounds = getSingleBounds(context, slideIndex);
    const scale = getTileScale(context, tileSize, bounds);
    const width = tileSize.width * scale;
    const height = tileSize.height * scale;
    const center = {
      x: bounds.x + width / 2 + (bounds.width - width) * alignment,
      y: bounds.y + height / 2 + (bounds.height - height) * verticalAlignment,
    };
    return { center, scale, alignment, angle: 0 };
  });
}

function listTiledPlacements(context, tileSize) {
  "worklet";
  const { session, canvasRect, layout } = context;
  const isDiagonal = session.watermark.layout === "tileDiagonal";
  const angle = isDiagonal ? DIAGONAL_ANGLE : 0;
  const cos = Math.cos(convertToRadians(angle));
  const sin = Math.sin(convertToRadians(angle));
  const scale = getTileScale(context, tileSize, canvasRect);
  const gap = (session.watermark.spacingPct * layout.shortSide) / 100;
  const columnStep = tileSize.width * scale + gap;
  const rowStep = tileSize.height * scale + gap;

  // A tile whose center is farther than this from the canvas's center is wholly outside it.
  const reachX = (canvasRect.width + columnStep * cos - rowStep * sin) / 2;
  const reachY = (canvasRect.height - columnStep * sin + rowStep * cos) / 2;
  const maxColumn = Math.ceil((reachX * cos - reachY * sin) / columnStep);
  const maxRow = Math.ceil((reachY * cos - reachX * sin) / rowStep);

  const placements = [];
  for (let row = -maxRow; row <= maxRow; row++) {
    // Staggered rows leave no unmarked lane across the photo.
    const stagger = isDiagonal && row % 2 !== 0 ? 0.5 : 0;
    for (let column = -maxColumn; column <= maxColumn; column++) {
      const gridX = (column + stagger) * columnStep;
      const gridY = row * rowStep;
      const x = gridX * cos - gridY * sin;
      const y = gridX * sin + gridY * cos;
      if (Math.abs(x) > reachX || Math.abs(y) > reachY) continue;
      // Whole-pixel offsets give every tile the same subpixel phase, so Skia rasterizes each glyph once.
      const center = {
        x: canvasRect.width / 2 + Math.round(x),
        y: canvasRect.height / 2 + Math.round(y),
      };
      placements.push({ center, scale, alignment: 0.5, angle });
    }
  }
  return placements;
}

/** Where each copy of a watermark of `tileSize` (in ems) goes: { center, scale, angle, alignment }. */
export function listWatermarkPlacements(context, tileSize) {
  "worklet";
  return context.session.watermark.layout === "single"
    ? listSinglePlacements(context, tileSize)
    : listTiledPlacements(context, tileSize);
}

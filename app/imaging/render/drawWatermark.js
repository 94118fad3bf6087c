import { isWatermarkActive } from "../../utils/session";
import { ClipOp } from "./skiaEnums";
import { listWatermarkPlacements } from "./watermarkPlacement";
import { createWatermarkTile, drawWatermarkTile } from "./watermarkTile";

// In ems. Swashes, stacked accents and the halo reach past a tile's measured size.
const INK_OVERHANG = 1;

function canTouchRect(tile, { center, scale }, rect) {
  "worklet";
  const radius =
    (Math.hypot(tile.width, tile.height) / 2 + INK_OVERHANG) * scale;
  return (
    center.x + radius > rect.x &&
    center.y + radius > rect.y &&
    center.x - radius < rect.x + rect.width &&
    center.y - radius < rect.y + rect.height
  );
}

export function drawWatermark(context, dirtyRect) {
  "worklet";
  const { canvas, session, canvasRect, layout } = context;
  if (!isWatermarkActive(session.watermark)) return;
  const tile = createWatermarkTile(context);
  if (!tile) return;

  // Tiles cover the border too, but stop above the caption to keep it legible.
  const height = layout.captionRect?.y ?? canvasRect.height;
  canvas.save();
  canvas.clipRect({ ...canvasRect, height }, ClipOp.Intersect, false);
  for (const placement of listWatermarkPlacements(context, tile)) {
    if (canTouchRect(tile, placement, dirtyRect)) {
      drawWatermarkTile(canvas, tile, placement);
    }
  }
  canvas.restore();
}

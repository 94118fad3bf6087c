import { isWatermarkActive } from "../../utils/session";
import { ClipOp } from "./skiaEnums";
import { listWatermarkPlacements } from "./watermarkPlacement";
import { createWatermarkTile, drawWatermarkTile } from "./watermarkTile";

export function drawWatermark(context) {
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
    drawWatermarkTile(canvas, tile, placement);
  }
  canvas.restore();
}

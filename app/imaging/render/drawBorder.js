import { createFillPaint } from "./fillPaint";
import { BlendMode } from "./skiaEnums";

export function drawBorder(context) {
  "worklet";
  const { canvas, session, canvasRect, layout } = context;
  const { windowRect, cornerRadius } = layout;
  const hasThickness = layout.borderWidth > 0 || layout.captionRect !== null;
  if (!hasThickness && cornerRadius === 0) return;

  const paint = createFillPaint(context, session.border.color);
  if (!hasThickness && session.format === "png") {
    paint.setBlendMode(BlendMode.Clear);
  }
  // Painting over the photo is about 100 times cheaper on the CPU than an anti-aliased clip.
  canvas.drawDRRect(
    { rect: canvasRect, rx: 0, ry: 0 },
    { rect: windowRect, rx: cornerRadius, ry: cornerRadius },
    paint,
  );
}

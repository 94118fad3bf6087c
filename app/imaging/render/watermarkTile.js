import { findWatermarkFont } from "../../utils/watermarkFonts";
import { getOverlayConversion } from "./colorConversion";
import { createLinearShader } from "./drawImage";
import { createFillPaint, getContrastingColor } from "./fillPaint";
import { createImagePaint } from "./imagePaint";
import { getImageToRectMatrix } from "../matrix";
import { BlurStyle, MipmapMode } from "./skiaEnums";
import { createTextLine, drawTextLine, SHAPING_FONT_SIZE } from "./textLine";

// Lengths in this file are in ems: multiples of the watermark's size.
const SECOND_LINE_HEIGHT = 0.55;
const LINE_GAP = 0.2;
const BASELINE_RATIO = 0.8;
const LOGO_HEIGHT = 2;
const LOGO_GAP = 0.4;
const HALO_SIGMA = 0.05;
const HALO_OPACITY = 0.9;

/** A soft halo of the opposite lightness, which keeps the text readable on its own color, then the fill. */
function createTextPaints(context) {
  "worklet";
  const { Skia, session, track } = context;
  const { color, opacity } = session.watermark;
  const haloColor = getContrastingColor(Skia, color);
  const haloPaint = createFillPaint(context, haloColor, opacity * HALO_OPACITY);
  haloPaint.setMaskFilter(
    track(
      Skia.MaskFilter.MakeBlur(
        BlurStyle.Outer,
        HALO_SIGMA * SHAPING_FONT_SIZE,
        true,
      ),
    ),
  );
  return [haloPaint, createFillPaint(context, color, opacity)];
}

function createLines(context) {
  "worklet";
  if (!context.picture.fontSet) return [];
  const { text, secondLine, fontId } = context.session.watermark;
  const font = findWatermarkFont(fontId);
  const paints = createTextPaints(context);
  return [
    { text: text.trim(), family: font.family, fontSize: font.scale, height: 1 },
    {
      text: secondLine.trim(),
      family: font.secondLineFamily,
      fontSize: SECOND_LINE_HEIGHT,
      height: SECOND_LINE_HEIGHT,
    },
  ]
    .filter((line) => line.text !== "")
    .map(({ height, ...style }) => ({
      ...createTextLine(context, { ...style, paints }),
      height,
    }));
}

function createLogo(context) {
  "worklet";
  const { picture, session, track } = context;
  const image = picture.logoImage;
  if (!image || !session.watermark.logoPath) return null;

  const imageRect = {
    x: 0,
    y: 0,
    width: image.width(),
    height: image.height(),
  };
  const width = (LOGO_HEIGHT * imageRect.width) / imageRect.height;
  const rect = { x: 0, y: -LOGO_HEIGHT / 2, width, height: LOGO_HEIGHT };
  const shader = track(createLinearShader(image, MipmapMode.Linear));
  const paint = createImagePaint(context, shader, {
    conversion: getOverlayConversion(picture),
    opacity: session.watermark.opacity,
  });
  // An opaque logo's edges would be jagged in diagonal tiles.
  paint.setAntiAlias(true);
  return { width, imageRect, paint, matrix: getImageToRectMatrix(image, rect) };
}

/**
 * Shapes and measures one copy of the watermark: the logo, and to its right the lines of text.
 * Returns null while neither has loaded.
 */
export function createWatermarkTile(context) {
  "worklet";
  const logo = createLogo(context);
  const lines = createLines(context);
  const textWidth = Math.max(0, ...lines.map((line) => line.width));
  if (!logo && textWidth === 0) return null;

  const textHeight = lines.reduce(
    (sum, line) => sum + LINE_GAP + line.height,
    -LINE_GAP,
  );
  const gap = logo && textWidth > 0 ? LOGO_GAP : 0;
  return {
    logo,
    lines,
    textWidth,
    textHeight,
    width: (logo?.width ?? 0) + gap + textWidth,
    height: logo ? LOGO_HEIGHT : textHeight,
  };
}

/** Draws `tile` around `center` at `scale` pixels per em. `alignment` is 0 (left), 0.5 or 1 (right). */
export function drawWatermarkTile(canvas, tile, placement) {
  "worklet";
  const { center, scale, angle, alignment } = placement;
  const { logo, lines, textWidth } = tile;
  canvas.save();
  canvas.translate(center.x, center.y);
  canvas.rotate(angle, 0, 0);
  canvas.scale(scale, scale);
  canvas.translate(-tile.width / 2, 0);

  let top = -tile.textHeight / 2;
  for (const line of lines) {
    const indent = logo ? 0 : (textWidth - line.width) * alignment;
    const x = tile.width - textWidth + indent;
    drawTextLine(canvas, line, x, top + line.height * BASELINE_RATIO);
    top += line.height + LINE_GAP;
  }
  if (logo) {
    canvas.concat(logo.matrix);
    canvas.drawRect(logo.imageRect, logo.paint);
  }
  canvas.restore();
}

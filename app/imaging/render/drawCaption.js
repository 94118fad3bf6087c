import { createFillPaint, getContrastingColor } from "./fillPaint";
import { createTextLine, drawTextLine } from "./textLine";

const TITLE_STYLE = {
  family: "InstrumentSans_600SemiBold",
  sizePct: 2.7,
  opacity: 0.92,
};
const LENS_STYLE = {
  family: "InstrumentSans_500Medium",
  sizePct: 2,
  opacity: 0.66,
};
const EXPOSURE_STYLE = { ...LENS_STYLE, sizePct: 2.3, opacity: 0.92 };

export const CAPTION_FAMILIES = [TITLE_STYLE.family, LENS_STYLE.family];

// Lengths are percentages of the canvas's short side.
const MIN_EDGE_DISTANCE_PCT = 4;
const COLUMN_GAP_PCT = 4;
const LINE_OFFSET_PCT = 1.7;
const CAP_HEIGHT_RATIO = 0.72;

function createCaptionLine(context, text, { family, sizePct, opacity }) {
  "worklet";
  const { Skia, session } = context;
  const color = getContrastingColor(Skia, session.border.color);
  const paints = [createFillPaint(context, color, opacity)];
  return {
    ...createTextLine(context, { text, family, fontSize: sizePct, paints }),
    centeredBaseline: (sizePct * CAP_HEIGHT_RATIO) / 2,
  };
}

/** Camera and lens on the left, the exposure on the right. No other metadata field is read. */
function createColumns(context) {
  "worklet";
  const { camera, lens, focalLength, aperture, shutter, iso } =
    context.picture.metadata;
  const exposure = [focalLength, aperture, shutter, iso]
    .filter(Boolean)
    .join("  ·  ");
  return {
    equipmentLines: [camera, lens]
      .filter(Boolean)
      .map((text, index) =>
        createCaptionLine(
          context,
          text,
          index === 0 ? TITLE_STYLE : LENS_STYLE,
        ),
      ),
    exposureLine: exposure
      ? createCaptionLine(context, exposure, EXPOSURE_STYLE)
      : null,
  };
}

export function drawCaption(context) {
  "worklet";
  const { canvas, picture, session, canvasRect, layout } = context;
  const { captionRect, shortSide } = layout;
  if (!captionRect || !picture.fontSet) return;

  const { equipmentLines, exposureLine } = createColumns(context);
  const widthPct =
    Math.max(0, ...equipmentLines.map((line) => line.width)) +
    (exposureLine ? COLUMN_GAP_PCT + exposureLine.width : 0);
  const inset = Math.max(
    captionRect.x,
    (MIN_EDGE_DISTANCE_PCT * shortSide) / 100,
  );
  // Fitting one slide's width keeps a carousel from splitting a word.
  const availableWidth = canvasRect.width / session.slideCount - 2 * inset;
  const scale = Math.min(shortSide / 100, availableWidth / widthPct);

  canvas.save();
  canvas.translate(inset, captionRect.y + captionRect.height / 2);
  canvas.scale(scale, scale);
  equipmentLines.forEach((line, index) => {
    const offset = (2 * index + 1 - equipmentLines.length) * LINE_OFFSET_PCT;
    drawTextLine(canvas, line, 0, line.centeredBaseline + offset);
  });
  if (exposureLine) {
    const x = (canvasRect.width - 2 * inset) / scale - exposureLine.width;
    drawTextLine(canvas, exposureLine, x, exposureLine.centeredBaseline);
  }
  canvas.restore();
}

import { createFillPaint, BLACK } from "./fillPaint";
import { TextAlign, TextDirection } from "./skiaEnums";

// Text is always shaped at this size and then scaled, so that its metrics are the same
// fraction of a thumbnail and of an export. Shaping at the drawn size would round them.
export const SHAPING_FONT_SIZE = 100;
const UNWRAPPED_WIDTH = 100_000;

// Hebrew or Arabic before any letter of a left-to-right script.
const RIGHT_TO_LEFT_PATTERN =
  /^[^A-Za-z\u00c0-\u058f\u0900-\u1fff\u3040-\ud7ff]*[\u0590-\u08ff]/;

function createParagraph(context, text, family, paint) {
  "worklet";
  const { Skia, picture, track } = context;
  const { provider, fallbackFamilies } = picture.fontSet;
  const paragraphStyle = {
    textAlign: TextAlign.Left,
    textDirection: RIGHT_TO_LEFT_PATTERN.test(text)
      ? TextDirection.RTL
      : TextDirection.LTR,
  };
  const textStyle = {
    fontFamilies: [family, ...fallbackFamilies],
    fontSize: SHAPING_FONT_SIZE,
  };
  const builder = track(Skia.ParagraphBuilder.Make(paragraphStyle, provider));
  // Without a background paint, the web binding creates one and never frees it.
  builder.pushStyle(textStyle, paint, createFillPaint(context, BLACK, 0));
  builder.addText(text.replace(/\s/g, " "));
  const paragraph = track(builder.build());
  paragraph.layout(UNWRAPPED_WIDTH);
  return paragraph;
}

/** Shapes one line of text, to be drawn once with each of `paints`. `width` is in the units of `fontSize`. */
export function createTextLine(context, { text, family, fontSize, paints }) {
  "worklet";
  const paragraphs = paints.map((paint) =>
    createParagraph(context, text, family, paint),
  );
  const scale = fontSize / SHAPING_FONT_SIZE;
  return {
    paragraphs,
    scale,
    width: paragraphs[0].getMaxIntrinsicWidth() * scale,
    // Text made only of control characters has no line.
    shapedBaseline: paragraphs[0].getLineMetrics()[0]?.baseline ?? 0,
  };
}

export function drawTextLine(canvas, line, x, baselineY) {
  "worklet";
  canvas.save();
  canvas.translate(x, baselineY);
  canvas.scale(line.scale, line.scale);
  for (const paragraph of line.paragraphs) {
    paragraph.paint(canvas, 0, -line.shapedBaseline);
  }
  canvas.restore();
}

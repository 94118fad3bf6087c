import { loadSkia } from "../../../test/helpers/loadSkia";
import { createScene } from "../../../test/helpers/renderFixtures";
import { findWatermarkFont, WATERMARK_FONTS } from "../../utils/watermarkFonts";
import { withResources } from "./resourceScope";
import { createTextLine } from "./textLine";

const MISSING_GLYPH_ID = 0;

/** The glyph ids of `text`, which only CanvasKit's own paragraph exposes. */
async function listGlyphIds(text, fontId = "sans") {
  const Skia = await loadSkia();
  const { picture } = await createScene(Skia, { watermark: { text, fontId } });
  return withResources((track) => {
    track(picture.fontSet.provider);
    const { family } = findWatermarkFont(fontId);
    const { paragraphs } = createTextLine(
      { Skia, picture, track },
      { text, family, fontSize: 1, paints: [track(Skia.Paint())] },
    );
    const [line] = paragraphs[0].ref.getShapedLines();
    return line.runs.flatMap((run) => Array.from(run.glyphs));
  });
}

test.each(WATERMARK_FONTS)(
  "$name has a glyph for every character of mixed scripts and emoji",
  async ({ id }) => {
    expect(await listGlyphIds("© Zoë 写真 مرحبا 📷", id)).not.toContain(
      MISSING_GLYPH_ID,
    );
  },
);

test.each([
  "Łódź™",
  "Фото",
  "φως",
  "हिन्दी",
  "צילום",
  "ภาพ",
  "しゃしん",
  "사진",
  "★ ♥ →",
])("%s has no missing glyph", async (text) => {
  expect(await listGlyphIds(text)).not.toContain(MISSING_GLYPH_ID);
});

test("a character that no font has is reported as missing", async () => {
  expect(await listGlyphIds("\u{10ff00}")).toEqual([MISSING_GLYPH_ID]);
});

test("Arabic letters take their joined forms", async () => {
  const [isolatedId] = await listGlyphIds("م");
  expect(await listGlyphIds("ممم")).not.toContain(isolatedId);
});

test("an emoji sequence becomes one glyph", async () => {
  expect(await listGlyphIds("👩‍🚀")).toHaveLength(1);
});

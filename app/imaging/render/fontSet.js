import { uniq } from "es-toolkit";

import { isWatermarkActive } from "../../utils/session";
import { findWatermarkFont } from "../../utils/watermarkFonts";
import { CAPTION_FAMILIES } from "./drawCaption";
import { withResources } from "./resourceScope";

/** The families that `fonts` offers for characters that the bundled typefaces lack. */
export function listFallbackFamilies(fonts, watermark, metadata) {
  const texts = [
    watermark.text,
    watermark.secondLine,
    metadata?.camera,
    metadata?.lens,
  ];
  return fonts.listFallbackFamilies(texts.join(" "));
}

export function readFontFiles(fonts, bundledFamilies, fallbackFamilies) {
  return Promise.all(
    uniq([...bundledFamilies, ...fallbackFamilies]).map(async (family) => ({
      family,
      isFallback: fallbackFamilies.includes(family),
      bytes: await fonts.readFont(family),
    })),
  );
}

/** The fonts that `session` draws with, as plain data that can be sent to the background runner. */
export async function loadFontFiles(fonts, { border, watermark }, metadata) {
  const families = [];
  if (isWatermarkActive(watermark)) {
    const font = findWatermarkFont(watermark.fontId);
    families.push(font.family, font.secondLineFamily);
  }
  if (border.enabled && border.showCaption) families.push(...CAPTION_FAMILIES);
  if (families.length === 0) return [];

  const fallbackFamilies = listFallbackFamilies(fonts, watermark, metadata);
  return readFontFiles(fonts, families, fallbackFamilies);
}

/** Builds a Picture's `fontSet` from `fontFiles`. The caller disposes its `provider`. */
export function createFontSet(Skia, fontFiles) {
  "worklet";
  const provider = Skia.TypefaceFontProvider.Make();
  withResources((track) => {
    for (const { family, bytes } of fontFiles) {
      const data = track(Skia.Data.fromBytes(bytes));
      const typeface = track(Skia.Typeface.MakeFreeTypeFaceFromData(data));
      provider.registerFont(typeface, family);
    }
  });
  const fallbackFamilies = fontFiles
    .filter((file) => file.isFallback)
    .map((file) => file.family);
  return { provider, fallbackFamilies };
}

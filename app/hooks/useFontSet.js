import { useEffect, useState } from "react";

import { useAppStore, useServices } from "../context/AppContext";
import { CAPTION_FAMILIES } from "../imaging/render/drawCaption";
import {
  createFontSet,
  listFallbackFamilies,
  readFontFiles,
} from "../imaging/render/fontSet";
import { WATERMARK_FONTS } from "../utils/watermarkFonts";

const BUNDLED_FAMILIES = [
  ...CAPTION_FAMILIES,
  ...WATERMARK_FONTS.flatMap((font) => [font.family, font.secondLineFamily]),
];

// Shared by every canvas and never disposed. A phone needs no fallbacks, so it has one entry.
const fontSetPromises = new Map();

function loadFontSet({ skia, fonts }, fallbackKey) {
  if (!fontSetPromises.has(fallbackKey)) {
    const promise = readFontFiles(
      fonts,
      BUNDLED_FAMILIES,
      JSON.parse(fallbackKey),
    ).then((fontFiles) => createFontSet(skia, fontFiles));
    fontSetPromises.set(fallbackKey, promise);
  }
  return fontSetPromises.get(fallbackKey);
}

/** Every bundled typeface and the fallbacks for this text, or null until they have loaded. */
export function useFontSet(watermark, metadata) {
  const services = useServices();
  const showError = useAppStore("notices", (state) => state.showError);
  const [fontSet, setFontSet] = useState(null);
  const fallbackKey = JSON.stringify(
    listFallbackFamilies(services.fonts, watermark, metadata),
  );

  useEffect(() => {
    let isCurrent = true;
    loadFontSet(services, fallbackKey).then((loadedFontSet) => {
      if (isCurrent) setFontSet(loadedFontSet);
    }, showError);
    return () => {
      isCurrent = false;
    };
  }, [services, fallbackKey, showError]);

  return fontSet;
}

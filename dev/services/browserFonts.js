import { NotoColorEmoji_400Regular } from "@expo-google-fonts/noto-color-emoji/400Regular";
import { NotoSansArabic_400Regular } from "@expo-google-fonts/noto-sans-arabic/400Regular";
import { NotoSansHebrew_400Regular } from "@expo-google-fonts/noto-sans-hebrew/400Regular";
import { NotoSansKR_400Regular } from "@expo-google-fonts/noto-sans-kr/400Regular";
import { NotoSansSC_400Regular } from "@expo-google-fonts/noto-sans-sc/400Regular";
import { NotoSansThai_400Regular } from "@expo-google-fonts/noto-sans-thai/400Regular";
import { NotoSans_400Regular } from "@expo-google-fonts/noto-sans/400Regular";
import { memoize } from "es-toolkit";
import { Asset } from "expo-asset";

import { FONT_ASSETS } from "../../app/fontAssets";
import { listFallbackFamilies } from "./fallbackFonts";

const BROWSER_FONT_ASSETS = {
  ...FONT_ASSETS,
  NotoColorEmoji_400Regular,
  NotoSans_400Regular,
  NotoSansArabic_400Regular,
  NotoSansHebrew_400Regular,
  NotoSansKR_400Regular,
  NotoSansSC_400Regular,
  NotoSansThai_400Regular,
};

async function readFont(family) {
  const response = await fetch(
    Asset.fromModule(BROWSER_FONT_ASSETS[family]).uri,
  );
  return new Uint8Array(await response.arrayBuffer());
}

export function createBrowserFonts() {
  return { readFont: memoize(readFont), listFallbackFamilies };
}

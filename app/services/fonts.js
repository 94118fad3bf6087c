import { memoize } from "es-toolkit";
import { Asset } from "expo-asset";
import { File } from "expo-file-system";

import { FONT_ASSETS } from "../fontAssets";

async function readFont(family) {
  // For a bundled asset this makes no request: it copies the file out of the app's package.
  const [asset] = await Asset.loadAsync(FONT_ASSETS[family]);
  return new File(asset.localUri).bytes();
}

export function createFonts() {
  return {
    readFont: memoize(readFont),
    // Native Skia falls back to the system's fonts by itself.
    listFallbackFamilies: () => [],
  };
}

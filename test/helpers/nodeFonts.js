import { readFile } from "node:fs/promises";

import { kebabCase, memoize } from "es-toolkit";

import { listFallbackFamilies } from "../../dev/services/fallbackFonts";

export function getFontPath(family) {
  const [name, weight] = family.split("_");
  return require.resolve(
    `@expo-google-fonts/${kebabCase(name)}/${weight}/${family}.ttf`,
  );
}

async function readFont(family) {
  return new Uint8Array(await readFile(getFontPath(family)));
}

export function createNodeFonts() {
  return { readFont: memoize(readFont), listFallbackFamilies };
}

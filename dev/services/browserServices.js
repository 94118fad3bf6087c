import AsyncStorage from "@react-native-async-storage/async-storage";
import { Skia } from "@shopify/react-native-skia";
import { createBrowserCodec } from "./browserCodec";
import { createBrowserDrop } from "./browserDrop";
import { createBrowserFiles } from "./browserFiles";
import { createBrowserFonts } from "./browserFonts";
import { createBrowserKeyboard } from "./browserKeyboard";
import { createBrowserPhotoLibrary } from "./browserPhotoLibrary";
import { createBrowserPicker } from "./browserPicker";
import { createBrowserRunner } from "./browserRunner";
import { createBrowserShare } from "./browserShare";
import { createBrowserSystem } from "./browserSystem";
import { createStandInPurchases } from "./standInPurchases";

export function createBrowserServices(standInStore) {
  const files = createBrowserFiles(standInStore);
  const runner = createBrowserRunner();
  return {
    skia: Skia,
    storage: AsyncStorage,
    files,
    codec: createBrowserCodec(files, runner),
    runner,
    fonts: createBrowserFonts(),
    picker: createBrowserPicker(standInStore),
    photoLibrary: createBrowserPhotoLibrary(files, standInStore),
    share: createBrowserShare(files),
    drop: createBrowserDrop(),
    keyboard: createBrowserKeyboard(),
    purchases: createStandInPurchases(standInStore),
    system: createBrowserSystem(standInStore),
  };
}

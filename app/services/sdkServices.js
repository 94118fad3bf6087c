import AsyncStorage from "@react-native-async-storage/async-storage";
import { Skia } from "@shopify/react-native-skia";
import { createCodec } from "./codec";
import { createFonts } from "./fonts";
import { createPhotoLibrary } from "./photoLibrary";
import { createPicker } from "./picker";
import { createRunner } from "./runner";
import { createShare } from "./share";
import { createSystem } from "./system";

/** The services that need none of the local modules, so that Expo Go can run them too. */
export function createSdkServices(files) {
  const runner = createRunner();
  return {
    skia: Skia,
    storage: AsyncStorage,
    files,
    runner,
    codec: createCodec(files, runner),
    fonts: createFonts(),
    picker: createPicker(),
    photoLibrary: createPhotoLibrary(files),
    share: createShare(files),
    system: createSystem(),
  };
}

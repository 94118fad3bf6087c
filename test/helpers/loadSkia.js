import { JsiSkApi } from "@shopify/react-native-skia/lib/commonjs/skia/web";
import initializeCanvasKit from "canvaskit-wasm/bin/full/canvaskit";
import { once } from "es-toolkit";

// Only the full build encodes JPEG.
export const loadCanvasKit = once(() => initializeCanvasKit());

/** The Skia API that the browser has, with real pixels. */
export async function loadSkia() {
  return JsiSkApi(await loadCanvasKit());
}

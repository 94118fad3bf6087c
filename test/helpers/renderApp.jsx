// Renders the whole app under jest-expo's iOS and Android presets, with real pixels.
import { fireEventAsync, render, screen } from "@testing-library/react-native";
import { TextDecoder as NodeTextDecoder } from "node:util";
import "react-native-gesture-handler/jestSetup";
import App from "../../app/App";
import { loadCanvasKit } from "./loadSkia";

// The canvas view is native. The frames that it would show are still recorded, by the services' Skia.
jest.mock("@shopify/react-native-skia", () => ({
  Canvas: "Canvas",
  Picture: "Picture",
}));
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

const FIND_OPTIONS = { timeout: 30_000 };
// The first render compiles most of React Native.
jest.setTimeout(300_000);

// CanvasKit needs a UTF-16 decoder to load. The app then runs with Expo's, which has only UTF-8.
beforeAll(async () => {
  const expoTextDecoder = globalThis.TextDecoder;
  globalThis.TextDecoder = NodeTextDecoder;
  await loadCanvasKit();
  globalThis.TextDecoder = expoTextDecoder;
});

/** `services` are those of `launchApp`. The picker returns `photos`, each a file's bytes. */
export function renderApp(services, photos = []) {
  const eventSource = { subscribe: () => () => {} };
  const pickPhotos = async () =>
    photos.map((bytes) => services.files.addIncomingFile(bytes));
  render(
    <App
      services={{
        ...services,
        picker: { ...services.picker, pickPhotos },
        share: eventSource,
        drop: eventSource,
        keyboard: eventSource,
        system: { playHapticTick: jest.fn(), ...services.system },
      }}
    />,
  );
}

export const findControl = (label) =>
  screen.findByLabelText(label, {}, FIND_OPTIONS);

export const findText = (text) => screen.findByText(text, {}, FIND_OPTIONS);

export async function pressControl(label) {
  await fireEventAsync.press(await findControl(label));
}

/** Jest has no layout pass, so this reports `size` to the nearest view at or above `element` that asks for it. */
export function reportLayout(element, size) {
  return fireEventAsync(element, "layout", { nativeEvent: { layout: size } });
}

import { fireEventAsync, render, screen } from "@testing-library/react-native";
import { TextDecoder as NodeTextDecoder } from "node:util";
import "react-native-gesture-handler/jestSetup";
import { launchApp } from "../test/helpers/launchApp";
import { readImageInfo, readTags } from "../test/helpers/inspectImage";
import { loadCanvasKit } from "../test/helpers/loadSkia";
import { createGpsPhoto } from "../test/helpers/photoFixtures";
import App from "./App";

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

async function pressControl(label) {
  await fireEventAsync.press(
    await screen.findByLabelText(label, {}, FIND_OPTIONS),
  );
}

async function renderEditor() {
  const { services } = await launchApp();
  const bytes = await createGpsPhoto({ width: 400, height: 300 });
  const eventSource = { subscribe: () => () => {} };
  services.picker.pickPhotos = async () => [
    services.files.addIncomingFile(bytes),
  ];
  render(
    <App
      services={{
        ...services,
        share: eventSource,
        drop: eventSource,
        keyboard: eventSource,
        system: { playHapticTick: jest.fn() },
      }}
    />,
  );
  await pressControl("Open photo");
  const canvas = await screen.findByTestId("crop-canvas", {}, FIND_OPTIONS);
  await fireEventAsync(canvas, "layout", {
    nativeEvent: { layout: { width: 390, height: 400 } },
  });
  await screen.findByLabelText("Crop area");
  return services;
}

async function savePhoto() {
  await pressControl("Save");
  await pressControl("Save to Photos");
  await screen.findByText("Open Photos", {}, FIND_OPTIONS);
}

test("a default save keeps the camera and drops the location", async () => {
  const { photoLibrary } = await renderEditor();

  await savePhoto();

  const { Model, latitude } = await readTags(photoLibrary.savedPhotos[0].bytes);
  expect({ Model, latitude }).toEqual({
    Model: "Canon EOS R5",
    latitude: undefined,
  });
});

test("a picked photo is cropped to a preset and saved", async () => {
  const { photoLibrary } = await renderEditor();

  await pressControl("Instagram Portrait 4:5 1080×1350");
  await savePhoto();

  expect(await readImageInfo(photoLibrary.savedPhotos[0].bytes)).toMatchObject({
    width: 240,
    height: 300,
  });
});

test("a screen reader can step a dial", async () => {
  await renderEditor();

  await fireEventAsync(
    screen.getByLabelText("Brightness"),
    "accessibilityAction",
    {
      nativeEvent: { actionName: "increment" },
    },
  );

  expect(screen.getByLabelText("Brightness")).toHaveAccessibilityValue({
    text: "+1",
  });
});

import { Platform } from "react-native";
import { createDeviceServices } from "./deviceServices";

const mockExcludeFromBackup = jest.fn();

jest.mock("@react-native-async-storage/async-storage", () => ({}));
jest.mock("@shopify/react-native-skia", () => ({ Skia: {} }));
jest.mock("expo", () => ({
  ...jest.requireActual("expo"),
  requireNativeModule: () => ({ excludeFromBackup: mockExcludeFromBackup }),
}));
jest.mock("expo-constants", () => ({
  expoConfig: require("../../app.json").expo,
}));
jest.mock("expo-intent-launcher", () => ({}));
jest.mock("expo-media-library", () => ({}));
jest.mock("./codec", () => ({ createCodec: () => ({}) }));
jest.mock("./runner", () => ({ createRunner: () => ({}) }));

it("builds every service from the settings in app.json", () => {
  expect(Object.keys(createDeviceServices()).sort()).toEqual([
    "codec",
    "drop",
    "files",
    "fonts",
    "keyboard",
    "photoLibrary",
    "picker",
    "purchases",
    "runner",
    "share",
    "skia",
    "storage",
    "system",
  ]);
});

it("sets the backup flag of kept photos through the native module on iOS only", async () => {
  await createDeviceServices().files.writeBytes(
    "photos/a.jpg",
    Uint8Array.of(1),
  );
  expect(mockExcludeFromBackup.mock.calls).toEqual(
    Platform.select({
      ios: [[expect.stringContaining("/document/photos")]],
      android: [],
    }),
  );
});

import { startActivityAsync } from "expo-intent-launcher";
import { openURL } from "expo-linking";
import {
  Asset,
  getPermissionsAsync,
  requestPermissionsAsync,
} from "expo-media-library";
import { Platform } from "react-native";
import { describeOnPlatform } from "../../test/helpers/describeOnPlatform";
import { ErrorCode } from "../utils/errors";
import { createPhotoLibrary } from "./photoLibrary";

jest.mock("expo-intent-launcher", () => ({ startActivityAsync: jest.fn() }));
jest.mock("expo-linking");
jest.mock("expo-media-library", () => ({
  Asset: { create: jest.fn() },
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));

const library = createPhotoLibrary({
  getUri: async (path) => `file:///${path}`,
});

function setApiLevel(apiLevel) {
  jest.spyOn(Platform, "Version", "get").mockReturnValue(apiLevel);
}

beforeEach(() => {
  jest.resetAllMocks();
  setApiLevel(29);
});

it.each([true, false])(
  "asks for write-only access and reports granted=%s",
  async (granted) => {
    requestPermissionsAsync.mockResolvedValue({ granted });
    expect(await library.requestWriteAccess()).toBe(granted);
    expect(requestPermissionsAsync).toHaveBeenCalledWith(true);
  },
);

it("saves the file itself, in no album", async () => {
  Asset.create.mockResolvedValue({ id: "asset-1" });
  expect(await library.savePhoto("a.jpg")).toBe("asset-1");
  expect(Asset.create.mock.calls).toEqual([["file:///a.jpg"]]);
});

it.each([
  {
    code: ErrorCode.LibraryAccessDenied,
    granted: false,
    message: "Missing WRITE_EXTERNAL_STORAGE permission",
  },
  {
    code: ErrorCode.StorageFull,
    granted: true,
    message: "write failed: ENOSPC",
  },
  {
    code: ErrorCode.StorageFull,
    granted: true,
    message: "(PHPhotosErrorDomain error 3305.)",
  },
  {
    code: ErrorCode.LibraryWriteFailed,
    granted: true,
    message: "Failed to create asset",
  },
])("reports $message as $code", async ({ code, granted, message }) => {
  Asset.create.mockRejectedValue(new Error(message));
  getPermissionsAsync.mockResolvedValue({ granted });
  await expect(library.savePhoto("a.jpg")).rejects.toMatchObject({ code });
});

it("reports that no app can show the library", async () => {
  openURL.mockRejectedValue(new Error("Unable to open URL"));
  startActivityAsync.mockRejectedValue(
    new Error("No Activity found to handle Intent"),
  );
  await expect(library.openLibrary("asset-1")).rejects.toMatchObject({
    code: ErrorCode.LibraryOpenFailed,
  });
});

describeOnPlatform("ios", () => {
  it("opens Photos", async () => {
    await library.openLibrary("ph://1");
    expect(openURL).toHaveBeenCalledWith("photos-redirect://");
  });
});

describeOnPlatform("android", () => {
  it("asks for no permission from Android 11 on", async () => {
    setApiLevel(30);
    expect(await library.requestWriteAccess()).toBe(true);
    expect(requestPermissionsAsync).not.toHaveBeenCalled();
  });

  it("opens the saved photo in a viewer", async () => {
    await library.openLibrary("content://media/external/images/media/7");
    expect(startActivityAsync).toHaveBeenCalledWith(
      "android.intent.action.VIEW",
      expect.objectContaining({
        data: "content://media/external/images/media/7",
      }),
    );
  });
});

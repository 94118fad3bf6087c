import {
  getPendingResultAsync,
  launchImageLibraryAsync,
} from "expo-image-picker";
import { ErrorCode } from "../utils/errors";
import { createPicker } from "./picker";

jest.mock("expo-image-picker");

const ASSET = {
  uri: "file:///cache/ImagePicker/1.jpeg",
  fileName: "IMG_1.HEIC",
};
const picker = createPicker();

it("asks for the original bytes of up to `limit` photos", async () => {
  await picker.pickPhotos({ limit: 50 });
  expect(launchImageLibraryAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({
      quality: 1,
      preferredAssetRepresentationMode: "current",
      allowsMultipleSelection: true,
      selectionLimit: 50,
    }),
  );
});

it("returns no files after a cancel", async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await picker.pickPhotos({ limit: 1 })).toEqual([]);
});

it("names a photo that has no file name", async () => {
  launchImageLibraryAsync.mockResolvedValue({
    canceled: false,
    assets: [{ ...ASSET, fileName: null }],
  });
  expect(await picker.pickPhotos({ limit: 1 })).toEqual([
    { uri: ASSET.uri, name: "Photo" },
  ]);
});

it("reports a selection that the system cannot read", async () => {
  launchImageLibraryAsync.mockRejectedValue(
    new Error("Failed to read picked image"),
  );
  await expect(picker.pickPhotos({ limit: 1 })).rejects.toMatchObject({
    code: ErrorCode.PickerFailed,
  });
});

it("recovers the selection of a destroyed activity", async () => {
  getPendingResultAsync.mockResolvedValue({ canceled: false, assets: [ASSET] });
  expect(await picker.getPendingPhotos()).toEqual([
    { uri: ASSET.uri, name: "IMG_1.HEIC" },
  ]);
});

it("has no pending photos after a normal launch", async () => {
  getPendingResultAsync.mockResolvedValue(null);
  expect(await picker.getPendingPhotos()).toEqual([]);
});

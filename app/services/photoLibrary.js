import { startActivityAsync } from "expo-intent-launcher";
import * as Linking from "expo-linking";
import {
  Asset,
  getPermissionsAsync,
  requestPermissionsAsync,
} from "expo-media-library";
import { Platform } from "react-native";
import { AppError, ErrorCode } from "../utils/errors";
import { isStorageFullError } from "./storageErrors";

const IS_WRITE_ONLY = true;
const ANDROID_11_API_LEVEL = 30;
const FLAG_GRANT_READ_URI_PERMISSION = 0x1;
const FLAG_ACTIVITY_NEW_TASK = 0x10000000;

// From Android 11 on, an app adds its own photos without a permission.
function needsPermission() {
  return Platform.OS === "ios" || Platform.Version < ANDROID_11_API_LEVEL;
}

async function getSaveErrorCode(error) {
  if (isStorageFullError(error)) return ErrorCode.StorageFull;
  const isDenied =
    needsPermission() && !(await getPermissionsAsync(IS_WRITE_ONLY)).granted;
  return isDenied
    ? ErrorCode.LibraryAccessDenied
    : ErrorCode.LibraryWriteFailed;
}

function openAsset(assetId) {
  // iOS has no documented link to Photos, and none to a single photo.
  if (Platform.OS === "ios") return Linking.openURL("photos-redirect://");
  return startActivityAsync("android.intent.action.VIEW", {
    data: assetId,
    type: "image/*",
    // In its own task the viewer gives its result at once; expo-intent-launcher allows one pending result.
    flags: FLAG_GRANT_READ_URI_PERMISSION | FLAG_ACTIVITY_NEW_TASK,
  });
}

export function createPhotoLibrary(files) {
  return {
    async requestWriteAccess() {
      return (
        !needsPermission() ||
        (await requestPermissionsAsync(IS_WRITE_ONLY)).granted
      );
    },

    async savePhoto(path) {
      const uri = await files.getUri(path);
      try {
        // No album, because adding to one needs read access on iOS.
        return (await Asset.create(uri)).id;
      } catch (cause) {
        throw new AppError(
          await getSaveErrorCode(cause),
          `The photo library refused path=${path}`,
          { cause },
        );
      }
    },

    async openLibrary(assetId) {
      try {
        await openAsset(assetId);
      } catch (cause) {
        throw new AppError(
          ErrorCode.LibraryOpenFailed,
          `No app opened assetId=${assetId}`,
          { cause },
        );
      }
    },
  };
}

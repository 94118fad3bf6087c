import * as ImagePicker from "expo-image-picker";
import { AppError, ErrorCode } from "../utils/errors";
import { createIncomingFile } from "./incomingFiles";

function getIncomingFiles(result) {
  const assets = result?.assets ?? [];
  return assets.map(({ uri, fileName }) => createIncomingFile(uri, fileName));
}

export function createPicker() {
  return {
    async pickPhotos({ limit }) {
      try {
        const result = await ImagePicker.launchImageLibraryAsync({
          mediaTypes: ["images"],
          allowsMultipleSelection: limit > 1,
          selectionLimit: limit,
          orderedSelection: true,
          // These two make the picker copy the original bytes instead of encoding the photo again.
          quality: 1,
          preferredAssetRepresentationMode: "current",
        });
        return getIncomingFiles(result);
      } catch (cause) {
        throw new AppError(
          ErrorCode.PickerFailed,
          `The picker failed with code=${cause.code}`,
          { cause },
        );
      }
    },

    /** Returns the selection that was made while Android had destroyed the app's activity. */
    async getPendingPhotos() {
      return getIncomingFiles(await ImagePicker.getPendingResultAsync());
    },
  };
}

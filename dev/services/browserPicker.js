import { createPicker } from "../../app/services/picker";
import { AppError, ErrorCode } from "../../app/utils/errors";

/** The device's picker, which is a file chooser in a browser, with a switch that denies access. */
export function createBrowserPicker(standInStore) {
  const picker = createPicker();
  return {
    ...picker,
    async pickPhotos(options) {
      if (standInStore.getState().isPickerDenied) {
        throw new AppError(
          ErrorCode.PickerAccessDenied,
          "The switch picker=denied is set",
        );
      }
      return picker.pickPhotos(options);
    },
  };
}

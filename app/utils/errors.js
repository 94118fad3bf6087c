export const ErrorCode = {
  PhotoUnreadable: "PhotoUnreadable",
  PhotoTooLarge: "PhotoTooLarge",
  CanvasTooLarge: "CanvasTooLarge",
  PickerAccessDenied: "PickerAccessDenied",
  PickerFailed: "PickerFailed",
  LibraryAccessDenied: "LibraryAccessDenied",
  LibraryWriteFailed: "LibraryWriteFailed",
  LibraryOpenFailed: "LibraryOpenFailed",
  StorageFull: "StorageFull",
  SourceMissing: "SourceMissing",
  LogoMissing: "LogoMissing",
  RenderFailed: "RenderFailed",
  ProRequired: "ProRequired",
  NoPhotosReceived: "NoPhotosReceived",
  TooManyPhotos: "TooManyPhotos",
  RecordWriteFailed: "RecordWriteFailed",
  RecentEditNotStored: "RecentEditNotStored",
  StoredDataUnreadable: "StoredDataUnreadable",
};

const USER_MESSAGES = {
  PhotoUnreadable: "This photo couldn't be opened.",
  PhotoTooLarge:
    "This photo is too large. Matboard opens photos of up to 250 MP and 200 MB.",
  CanvasTooLarge:
    "This picture is too large to save at full size. Choose Social optimized, or crop tighter.",
  PickerAccessDenied:
    "Matboard isn't allowed to open your photos. You can allow it in Settings.",
  PickerFailed:
    "This photo couldn't be opened. If it is kept in the cloud, check your connection and try again.",
  LibraryAccessDenied:
    "Matboard isn't allowed to save to your photo library. You can allow it in Settings.",
  LibraryWriteFailed:
    "Your photo library didn't accept the file. Please try again.",
  LibraryOpenFailed:
    "Photos couldn't be opened from here. Your picture is saved in your library.",
  StorageFull: "This device is out of storage. Free some space and try again.",
  SourceMissing: "The original photo is no longer available.",
  LogoMissing:
    "The watermark's logo is no longer available. Choose it again, or remove it.",
  RenderFailed:
    "The picture couldn't be finished, possibly because memory ran low. Close other apps and try again.",
  ProRequired: "Pro required",
  NoPhotosReceived:
    "There were no photos to open. Matboard takes pictures, not links or other files.",
  TooManyPhotos:
    "Matboard takes up to 50 photos at a time. Choose fewer and try again.",
  RecordWriteFailed:
    "Matboard couldn't store this change. Check that this device has free storage, then try again.",
  RecentEditNotStored:
    "Your picture is saved, but it couldn't be added to Recent edits. Check that this device has free storage.",
  StoredDataUnreadable:
    "Some of your edits or settings couldn't be read. Nothing was deleted: restart or update Matboard to see them again.",
};

/** A failure with a known cause. `message` is technical; `getUserMessage` gives the text to show. */
export class AppError extends Error {
  constructor(code, message, options) {
    super(message, options);
    this.name = "AppError";
    this.code = code;
  }
}

export function getUserMessage(error) {
  return USER_MESSAGES[error.code] ?? "Something went wrong. Please try again.";
}

export function isPermissionError(error) {
  return (
    error.code === ErrorCode.PickerAccessDenied ||
    error.code === ErrorCode.LibraryAccessDenied
  );
}

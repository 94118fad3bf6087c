import { AppError, ErrorCode } from "../utils/errors";

/** Asks for permission to write to the photo library, and rejects if it is denied. */
export async function assertLibraryAccess(photoLibrary) {
  if (!(await photoLibrary.requestWriteAccess())) {
    throw new AppError(
      ErrorCode.LibraryAccessDenied,
      "Photo library write access was denied",
    );
  }
}

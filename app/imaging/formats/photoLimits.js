import { AppError, ErrorCode } from "../../utils/errors";
import { MAX_SOURCE_BYTES, MAX_SOURCE_PIXELS } from "../../utils/tierLimits";

export function assertPixelLimit({ width, height }) {
  if (width * height > MAX_SOURCE_PIXELS) {
    throw new AppError(
      ErrorCode.PhotoTooLarge,
      `Pixel count exceeds ${MAX_SOURCE_PIXELS}: width=${width}, height=${height}`,
    );
  }
}

export function assertByteLimit(byteLength) {
  if (byteLength > MAX_SOURCE_BYTES) {
    throw new AppError(
      ErrorCode.PhotoTooLarge,
      `File size exceeds ${MAX_SOURCE_BYTES}: byteLength=${byteLength}`,
    );
  }
}

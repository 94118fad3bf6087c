import { AppError, ErrorCode } from "../../utils/errors";
import { probeImage } from "../formats/probeImage";
import { removeColorProfile } from "../formats/removeColorProfile";
import {
  alignRect,
  clampRect,
  getRelativeRect,
  getSizeRect,
  resizeRect,
  roundRectOutward,
} from "../rects";
import { getOrientationMatrix, hideOrientation } from "./orientation";

const JPEG_MCU_SIZE = { width: 16, height: 16 };

/** `bounds` in a copy of `decodedSize`, grown to whole JPEG blocks so that its pixels do not depend on the crop. */
function getTranscodedRect(bounds, photo, decodedSize) {
  const rect = roundRectOutward(
    resizeRect(bounds, photo, decodedSize),
    JPEG_MCU_SIZE.width,
  );
  return clampRect(alignRect(rect, JPEG_MCU_SIZE), getSizeRect(decodedSize));
}

/** A file that Skia can decode: `rect` of it holds the photo at `decodedSize`, from `origin` on. */
async function readDecodableFile(
  { files, transcode },
  photo,
  bounds,
  transcodePlan,
) {
  if (!transcodePlan) {
    const bytes = await files.readBytes(photo.path);
    return {
      bytes,
      header: photo,
      decodedSize: photo,
      rect: bounds,
      origin: bounds,
    };
  }
  const getCropRect = (size) => getTranscodedRect(bounds, photo, size);
  const { bytes, decodedSize } = await transcode(photo.path, {
    ...transcodePlan,
    getCropRect,
  });
  // The system promises no color space: iOS keeps Display P3 and Android converts to sRGB.
  const header = probeImage(bytes);
  const origin = getCropRect(decodedSize);
  return { bytes, header, decodedSize, rect: getSizeRect(header), origin };
}

/** The DecodedPhoto of `bounds`, from one decode of the file or of what the system codec makes of it. */
export async function decodeWholeFile(services, photo, bounds, transcodePlan) {
  const { bytes, header, decodedSize, rect, origin } = await readDecodableFile(
    services,
    photo,
    bounds,
    transcodePlan,
  );
  const image = await services.runner.run("decodeFile", {
    bytes: hideOrientation(removeColorProfile(bytes), header.format),
    hasAlpha: photo.hasAlpha,
    halvingCount: 0,
    matrix: getOrientationMatrix(header.orientation, header),
    rect,
  });
  if (!image)
    throw new AppError(
      ErrorCode.PhotoUnreadable,
      `Skia cannot decode path=${photo.path}`,
    );

  return {
    pieces: [{ image, rect: getSizeRect(rect) }],
    colorProfile: header.colorProfile,
    toImageRect: (photoRect) =>
      getRelativeRect(resizeRect(photoRect, photo, decodedSize), origin),
  };
}

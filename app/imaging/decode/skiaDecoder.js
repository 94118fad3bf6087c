import { isEqual } from "es-toolkit";

import { AppError, ErrorCode } from "../../utils/errors";
import { probeImage } from "../formats/probeImage";
import { removeColorProfile } from "../formats/removeColorProfile";
import {
  clampRect,
  getRelativeRect,
  getSizeRect,
  resizeRect,
  roundRectOutward,
  scaleRect,
} from "../rects";
import { getOrientationMatrix, hideOrientation } from "./orientation";
import { planTranscode } from "./planTranscode";

const JPEG_MCU_SIDE = 16;

/** `bounds` in a copy of `decodedSize`, grown to whole JPEG blocks so that its pixels do not depend on the crop. */
function getTranscodedRect(bounds, photo, decodedSize) {
  const rect = resizeRect(bounds, photo, decodedSize);
  const mcuRect = roundRectOutward(
    scaleRect(rect, 1 / JPEG_MCU_SIDE, 1 / JPEG_MCU_SIDE),
    1,
  );
  return clampRect(
    scaleRect(mcuRect, JPEG_MCU_SIDE, JPEG_MCU_SIDE),
    getSizeRect(decodedSize),
  );
}

/** A file that Skia can decode: `rect` of it holds the photo at `decodedSize`, from `origin` on. */
async function readDecodableFile({ files, transcode }, photo, request) {
  const plan = planTranscode(photo, request);
  if (!plan) {
    const bytes = await files.readBytes(photo.path);
    const rect = request.bounds;
    return { bytes, header: photo, decodedSize: photo, rect, origin: rect };
  }
  const getCropRect = (size) => getTranscodedRect(request.bounds, photo, size);
  const { bytes, decodedSize } = await transcode(photo.path, {
    ...plan,
    getCropRect,
  });
  // The system promises no color space: iOS keeps Display P3 and Android converts to sRGB.
  const header = probeImage(bytes);
  const origin = getCropRect(decodedSize);
  return { bytes, header, decodedSize, rect: getSizeRect(header), origin };
}

/**
 * The phone's `codec.decode`. Skia decodes and resamples on the runner; `transcode` is the system
 * codec, for the formats that Skia lacks and the photos that are too large for it.
 */
export async function decodeWithSkia(
  { files, runner, transcode },
  photo,
  request,
) {
  const { bytes, header, decodedSize, rect, origin } = await readDecodableFile(
    { files, transcode },
    photo,
    request,
  );
  const image = await runner.run("decodeFile", {
    bytes: hideOrientation(removeColorProfile(bytes), header.format),
    hasAlpha: photo.hasAlpha,
    matrix: getOrientationMatrix(header.orientation, header),
    rect,
  });
  if (!image)
    throw new AppError(
      ErrorCode.PhotoUnreadable,
      `Skia cannot decode path=${photo.path}`,
    );

  const toImageRect = (sourceRect) =>
    getRelativeRect(resizeRect(sourceRect, photo, decodedSize), origin);
  return {
    colorProfile: header.colorProfile,
    pixelCount: rect.width * rect.height,
    canServe: (otherRequest) =>
      isEqual(
        planTranscode(photo, otherRequest),
        planTranscode(photo, request),
      ),
    readRegion: (region) =>
      runner.run("resampleRegion", {
        image,
        rect: toImageRect(region.rect),
        bounds: roundRectOutward(toImageRect(region.bounds)),
        size: region.size,
      }),
    close: () => image.dispose(),
  };
}

import { AppError, ErrorCode } from "../../utils/errors";
import { probeImage } from "../formats/probeImage";
import { removeColorProfile } from "../formats/removeColorProfile";
import {
  getRelativeRect,
  getSizeRect,
  resizeRect,
  roundRectOutward,
} from "../rects";
import { getOrientationMatrix, hideOrientation } from "./orientation";
import { planTranscode } from "./planTranscode";

/** A file that Skia can decode: `rect` of it holds `request.bounds` of the photo at `decodedSize`. */
async function readDecodableFile({ files, transcode }, photo, request) {
  const plan = planTranscode(photo, request);
  if (!plan) {
    const bytes = await files.readBytes(photo.path);
    return { bytes, header: photo, decodedSize: photo, rect: request.bounds };
  }
  const { bytes, decodedSize } = await transcode(photo.path, {
    ...plan,
    getCropRect: (size) =>
      roundRectOutward(resizeRect(request.bounds, photo, size)),
  });
  // The system promises no color space: iOS keeps Display P3 and Android converts to sRGB.
  const header = probeImage(bytes);
  return { bytes, header, decodedSize, rect: getSizeRect(header) };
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
  const { bytes, header, decodedSize, rect } = await readDecodableFile(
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

  const origin = roundRectOutward(
    resizeRect(request.bounds, photo, decodedSize),
  );
  const toImageRect = (sourceRect) =>
    getRelativeRect(resizeRect(sourceRect, photo, decodedSize), origin);
  return {
    colorProfile: header.colorProfile,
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

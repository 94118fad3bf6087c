// A Frame is { bands, scale, orientation, width, height, hasAlpha }: the decoded pixels, their size relative to the
// photo's, the EXIF orientation that they still need, and the photo's own fields. A band is
// { videoFrame, origin, rect }: where its pixels lie in the scaled stored image, and which of them to use.
import { decodeJpegBands } from "../../../app/imaging/decode/decodeJpegBands";
import { orientSize } from "../../../app/imaging/decode/orientation";
import { canSplitJpeg } from "../../../app/imaging/jpeg/mapJpegBands";
import { insertJpegProfile } from "../../../app/imaging/metadata/replaceJpegMetadata";
import {
  getSizeRect,
  roundRectOutward,
  scaleRect,
} from "../../../app/imaging/rects";

export function closeBand({ videoFrame }) {
  videoFrame.close();
}

/** Decodes at least `bounds` of `photo` by `plan`, which comes from `planFrame`. */
export async function decodeFrame(services, photo, bounds, plan) {
  const { format, width, height, hasAlpha } = photo;
  const { scale } = plan;
  // libheif applies the orientation itself.
  const orientation = format === "heic" ? 1 : photo.orientation;
  const reduceRect = (rect) => roundRectOutward(scaleRect(rect, scale, scale));

  async function decodeFile({ bytes, fileRect, rect }) {
    const frameRect = reduceRect(fileRect);
    const options = { ...plan, format, hasAlpha, size: frameRect };
    return {
      videoFrame: await services.decodeBytes(bytes, options),
      origin: frameRect,
      rect: reduceRect(rect),
    };
  }

  function decodeBand(band) {
    const bytes = plan.isSrgb
      ? insertJpegProfile(band.bytes, photo.colorProfile.iccBytes)
      : band.bytes;
    return decodeFile({ ...band, bytes });
  }

  async function decodeWholePhoto() {
    const rect = getSizeRect(orientSize(photo, orientation));
    const bytes = await services.files.readBytes(photo.path);
    return [await decodeFile({ bytes, fileRect: rect, rect })];
  }

  const jpegBands = canSplitJpeg(photo)
    ? await decodeJpegBands(services, { photo, bounds, decodeBand, closeBand })
    : null;
  const bands = jpegBands ?? (await decodeWholePhoto());
  return { bands, scale, orientation, width, height, hasAlpha };
}

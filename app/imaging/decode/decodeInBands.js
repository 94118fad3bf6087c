import { multiplyMatrices } from "../matrix";
import {
  getSizeRect,
  roundRectOutward,
  scaleRect,
  transformRect,
} from "../rects";
import { decodeJpegBands } from "./decodeJpegBands";
import { getOrientationMatrix, getStoredRect, orientSize } from "./orientation";

/** The DecodedPhoto of `bounds` of a JPEG, reduced by `divisor` band by band, or null if the file is damaged. */
export async function decodeInBands(services, photo, bounds, { divisor }) {
  const { orientation, jpegFrame } = photo;
  const reduceRect = (rect) => scaleRect(rect, 1 / divisor, 1 / divisor);
  const reducedSize = roundRectOutward(reduceRect(getSizeRect(jpegFrame)));
  const toUpright = getOrientationMatrix(
    orientation,
    orientSize(reducedSize, orientation),
  );

  async function decodeBand(band) {
    const { x, y } = reduceRect(band.fileRect);
    const rect = transformRect(
      roundRectOutward(reduceRect(band.rect)),
      toUpright,
    );
    const image = await services.runner.run("decodeFile", {
      bytes: band.bytes,
      hasAlpha: false,
      halvingCount: Math.log2(divisor),
      matrix: multiplyMatrices(toUpright, [1, 0, x, 0, 1, y, 0, 0, 1]),
      rect,
    });
    return image && { image, rect };
  }

  const pieces = await decodeJpegBands(services, {
    photo,
    bounds,
    decodeBand,
    closeBand: ({ image }) => image.dispose(),
  });
  if (!pieces) return null;
  return {
    pieces,
    colorProfile: photo.colorProfile,
    toImageRect: (photoRect) =>
      transformRect(reduceRect(getStoredRect(photoRect, photo)), toUpright),
  };
}

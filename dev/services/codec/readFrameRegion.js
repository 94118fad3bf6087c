import { getOrientationMatrix } from "../../../app/imaging/decode/orientation";
import {
  clampRect,
  getReduction,
  getRelativeRect,
  isPixelCopy,
  resizeRect,
  roundRectOutward,
} from "../../../app/imaging/rects";
import { AlphaType } from "../../../app/imaging/render/skiaEnums";
import { FILTER_RADIUS, premultiplyPixels, resizePixels } from "./resizePixels";
import { createContext, releaseContext } from "./softwareCanvas";

function readUprightPixels(frame, rect) {
  const context = createContext(rect);
  const [a, c, e, b, d, f] = getOrientationMatrix(frame.orientation, frame);
  // A transform, because Chromium crops the wrong region of an image that has an orientation.
  context.setTransform(a, b, c, d, e - rect.x, f - rect.y);
  context.imageSmoothingEnabled = false;
  context.drawImage(frame.image, 0, 0);
  const imageData = context.getImageData(0, 0, rect.width, rect.height);
  releaseContext(context);
  return imageData;
}

/** The Raster of `region`, which is in the photo's pixels, from a `frame` of any size. */
export function readFrameRegion(frame, photo, region) {
  const { size } = region;
  const rect = resizeRect(region.rect, photo, frame);
  const createRaster = ({ buffer }, alphaType) => ({
    pixels: new Uint8Array(buffer),
    width: size.width,
    height: size.height,
    alphaType: photo.hasAlpha ? alphaType : AlphaType.Opaque,
  });
  if (isPixelCopy(rect, size))
    return createRaster(
      readUprightPixels(frame, rect).data,
      AlphaType.Unpremul,
    );

  const margin = Math.ceil(
    FILTER_RADIUS * Math.max(1, getReduction({ rect, size })),
  );
  const inputRect = clampRect(
    roundRectOutward(rect, margin),
    roundRectOutward(resizeRect(region.bounds, photo, frame)),
  );
  const input = readUprightPixels(frame, inputRect);
  if (photo.hasAlpha) premultiplyPixels(input.data);
  return createRaster(
    resizePixels(input, getRelativeRect(rect, inputRect), size),
    AlphaType.Premul,
  );
}

import { omit } from "es-toolkit";

import { clamp } from "../../utils/math";
import { createImageFromRaster } from "../raster";
import { getReduction, getSizeRect, limitSize, scaleSize } from "../rects";
import {
  computeSaliencyMap,
  SALIENCY_INPUT_SIDE,
} from "../saliency/computeSaliencyMap";
import { FULL_RECT } from "../../utils/normalizedRect";

const WORKING_LONG_SIDE = 2048;
// A panorama gets a longer copy, or a crop of it would be a blur. Twice 2048 is the texture limit of old GPUs.
const PANORAMA_RATIO = 2;
const MAX_PANORAMA_FACTOR = 2;
// Halving needs no resampling, which is worth a copy that is this much smaller.
const MAX_HALVING_LOSS = 0.1;
// An editor's picture keeps its decode open for the save, if that takes at most 64 MB.
const MAX_RETAINED_PIXELS = 16_000_000;

// Beside the Picture and not in it, because a worklet cannot capture a source's functions.
const retainedSourcesByImage = new WeakMap();

function getWorkingSize(photo, longSide) {
  const photoLongSide = Math.max(photo.width, photo.height);
  const elongation =
    photoLongSide / Math.min(photo.width, photo.height) / PANORAMA_RATIO;
  const panoramaFactor = clamp(Math.sqrt(elongation), 1, MAX_PANORAMA_FACTOR);
  const scale = Math.min(1, (longSide * panoramaFactor) / photoLongSide);
  const halvingScale = 2 ** Math.floor(Math.log2(scale));
  return scaleSize(
    photo,
    halvingScale >= scale * (1 - MAX_HALVING_LOSS) ? halvingScale : scale,
  );
}

/** The fields of a Picture that are plain data. Worklets copy them, so they hold nothing that drawing does not read. */
export function describePicture(photo, colorProfile) {
  return {
    region: FULL_RECT,
    hasAlpha: photo.hasAlpha,
    colorProfile: colorProfile && omit(colorProfile, ["iccBytes"]),
    keepsColorProfile: false,
    metadata: omit(photo.metadata, ["tags", "location"]),
  };
}

async function createPicture(
  { runner, skia },
  { photo, source, region, longSide },
) {
  const image = await source.readRegion(region);
  const { workingCopy, saliencyInput, backdrop } = await runner.run(
    "preparePicture",
    {
      image,
      hasAlpha: photo.hasAlpha,
      size: getWorkingSize(photo, Math.min(longSide, WORKING_LONG_SIDE)),
      saliencySize: limitSize(photo, SALIENCY_INPUT_SIDE),
    },
  );
  return {
    ...describePicture(photo, source.colorProfile),
    image: createImageFromRaster(skia, workingCopy),
    backdrop: createImageFromRaster(skia, backdrop),
    saliencyMap: computeSaliencyMap(
      saliencyInput.pixels,
      saliencyInput.width,
      saliencyInput.height,
    ),
    fontSet: null,
    logoImage: null,
  };
}

/** Decodes the Picture that the screen draws. `longSide` is at most 2048, and doubles for a long panorama. */
export async function loadPicture(
  services,
  photo,
  longSide = WORKING_LONG_SIDE,
) {
  // Every size starts from the same decode, so that the editor and a batch find the same subject.
  const bounds = getSizeRect(photo);
  const size = getWorkingSize(photo, WORKING_LONG_SIDE);
  const region = { rect: bounds, bounds, size };
  const source = await services.codec.decode(photo, {
    bounds,
    reduction: getReduction(region),
    isDraft: true,
  });
  let isRetained = false;
  try {
    const picture = await createPicture(services, {
      photo,
      source,
      region,
      longSide,
    });
    isRetained =
      longSide === WORKING_LONG_SIDE &&
      source.pixelCount <= MAX_RETAINED_PIXELS;
    if (isRetained) retainedSourcesByImage.set(picture.image, source);
    return picture;
  } finally {
    if (!isRetained) source.close();
  }
}

export function disposePicture(picture) {
  retainedSourcesByImage.get(picture.image)?.close();
  picture.image.dispose();
  picture.backdrop.dispose();
}

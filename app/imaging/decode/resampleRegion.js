// Skia's filters do not widen with the reduction, so one pass would alias. A region is therefore
// halved until the reduction is small, low-pass filtered, and only then sampled with a cubic filter.
import { createCopyPaint, drawToImage } from "../raster";
import {
  getReduction,
  getRelativeRect,
  isPixelCopy,
  scaleSize,
} from "../rects";
import { createLinearShader } from "../render/drawImage";
import { withResources } from "../render/resourceScope";
import { MipmapMode, TileMode } from "../render/skiaEnums";
import { planReduction } from "./planReduction";
import { halveImage, sampleShader } from "./sampleImage";

// These values gave the closest match to Lanczos3 on photos and on a zone plate.
const MIN_LOW_PASS_REDUCTION = 1.2;
const LOW_PASS_SHARPNESS_SLOPE = 0.85;
const SAMPLING_SHARPNESS = 0.6;
const RESTORING_SHARPNESS = 0.9;

const LOW_PASS_ORIGIN = { x: -0.5, y: -0.5 };

function copyRect(Skia, pieces, rect) {
  "worklet";
  return drawToImage(Skia, rect, (canvas, track) => {
    const paint = track(createCopyPaint(Skia));
    for (const piece of pieces) {
      const { x, y } = getRelativeRect(piece.rect, rect);
      canvas.drawImage(piece.image, x, y, paint);
    }
  });
}

/** `sharpness` is the C of a Mitchell-Netravali filter whose B is 0. */
function createCubicShader(image, sharpness) {
  "worklet";
  return image.makeShaderCubic(TileMode.Clamp, TileMode.Clamp, 0, sharpness);
}

/** Samples `image` at the corners of its pixels, which cancels a one-pixel pattern. */
function lowPassImage(Skia, image, reduction) {
  "worklet";
  const sharpness = (2 - reduction) * LOW_PASS_SHARPNESS_SLOPE;
  const shader =
    sharpness > 0
      ? createCubicShader(image, sharpness)
      : createLinearShader(image, MipmapMode.None);
  const size = { width: image.width() + 1, height: image.height() + 1 };
  return sampleShader(Skia, shader, { ...LOW_PASS_ORIGIN, ...size }, size);
}

/** A slight reduction is usually what remains after averaging, which has softened the image. */
function getSamplingSharpness(reduction) {
  "worklet";
  const isSlight = reduction > 1 && reduction < MIN_LOW_PASS_REDUCTION;
  return isSlight ? RESTORING_SHARPNESS : SAMPLING_SHARPNESS;
}

/**
 * Job: returns `rect` of `pieces` at `size`, reading no pixel outside `bounds`. Adjacent rects join without a seam.
 * Several runtimes read a piece at once, and calling its methods from two is a data race, so it is only drawn.
 */
export function resampleRegion(Skia, { pieces, rect, bounds, size }) {
  "worklet";
  if (isPixelCopy(rect, size)) return copyRect(Skia, pieces, rect);

  const plan = planReduction({ rect, bounds, size });
  return withResources((track) => {
    let filtered = track(copyRect(Skia, pieces, plan.inputRect));
    let filteredRect = plan.reducedRect;
    for (let step = 0; step < plan.halvingCount; step += 1) {
      filtered = track(halveImage(Skia, filtered));
    }
    const reduction = getReduction({ rect: filteredRect, size });
    // The usual case of a working copy. The two passes below would give the same pixels.
    if (isPixelCopy(filteredRect, scaleSize(size, 2))) {
      const averagingShader = createLinearShader(filtered, MipmapMode.None);
      return sampleShader(Skia, averagingShader, filteredRect, size);
    }
    if (reduction >= MIN_LOW_PASS_REDUCTION) {
      filtered = track(lowPassImage(Skia, filtered, reduction));
      filteredRect = getRelativeRect(filteredRect, LOW_PASS_ORIGIN);
    }
    const shader = createCubicShader(filtered, getSamplingSharpness(reduction));
    return sampleShader(Skia, shader, filteredRect, size);
  });
}

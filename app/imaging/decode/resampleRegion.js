// Skia's filters do not widen with the reduction, so one pass would alias. A large reduction
// therefore averages 2×2 pixels until it is small, samples at twice the size, and averages once more.
import { createCopyPaint, drawToImage } from "../raster";
import {
  clampRect,
  getReduction,
  getRelativeRect,
  isPixelCopy,
  roundRectOutward,
  scaleRect,
  scaleSize,
} from "../rects";
import { withResources } from "../render/resourceScope";
import { FilterMode, MipmapMode, TileMode } from "../render/skiaEnums";

// These three values gave the closest match to Lanczos3 on photos and on a zone plate.
const MAX_CUBIC_REDUCTION = 2.5;
const MAX_SHARPENED_REDUCTION = 1.75;
const SHARPENING_CUBIC_C = 1;
const CATMULL_ROM_C = 0.5;
const CUBIC_RADIUS = 2;

function copyRect(Skia, image, rect) {
  "worklet";
  return drawToImage(Skia, rect, (canvas, track) => {
    canvas.drawImage(image, -rect.x, -rect.y, track(createCopyPaint(Skia)));
  });
}

function sampleShader(Skia, createShader, rect, size) {
  "worklet";
  return drawToImage(Skia, size, (canvas, track) => {
    const paint = track(createCopyPaint(Skia));
    paint.setShader(track(createShader(TileMode.Clamp)));
    canvas.scale(size.width / rect.width, size.height / rect.height);
    canvas.translate(-rect.x, -rect.y);
    canvas.drawPaint(paint);
  });
}

function halveImage(Skia, image) {
  "worklet";
  const width = Math.ceil(image.width() / 2);
  const height = Math.ceil(image.height() / 2);
  return sampleShader(
    Skia,
    (tileMode) =>
      image.makeShaderOptions(
        tileMode,
        tileMode,
        FilterMode.Linear,
        MipmapMode.None,
      ),
    { x: 0, y: 0, width: 2 * width, height: 2 * height },
    { width, height },
  );
}

function sampleCubic(Skia, image, rect, size, cubicC) {
  "worklet";
  if (isPixelCopy(rect, size)) return copyRect(Skia, image, rect);
  return sampleShader(
    Skia,
    (tileMode) => image.makeShaderCubic(tileMode, tileMode, 0, cubicC),
    rect,
    size,
  );
}

/** The pixels that filtering `rect` reads, aligned so that every rect of `bounds` averages the same groups. */
function getInputRect(rect, bounds, divisor) {
  "worklet";
  const reducedRect = scaleRect(
    getRelativeRect(rect, bounds),
    1 / divisor,
    1 / divisor,
  );
  const { x, y, width, height } = scaleRect(
    roundRectOutward(reducedRect, CUBIC_RADIUS),
    divisor,
    divisor,
  );
  return clampRect({ x: bounds.x + x, y: bounds.y + y, width, height }, bounds);
}

/**
 * Job: returns `rect` of `image` at `size`, reading no pixel outside `bounds`. Adjacent rects join without a seam.
 * Several runtimes read `image` at once, and calling its methods from two is a data race, so it is only drawn.
 */
export function resampleRegion(Skia, { image, rect, bounds, size }) {
  "worklet";
  if (isPixelCopy(rect, size)) return copyRect(Skia, image, rect);

  const reduction = getReduction({ rect, size });
  let divisor = 1;
  while (reduction / divisor > MAX_CUBIC_REDUCTION) divisor *= 2;
  const inputRect = getInputRect(rect, bounds, divisor);

  return withResources((track) => {
    let reduced = track(copyRect(Skia, image, inputRect));
    for (let step = 1; step < divisor; step *= 2)
      reduced = track(halveImage(Skia, reduced));
    const reducedRect = scaleRect(
      getRelativeRect(rect, inputRect),
      1 / divisor,
      1 / divisor,
    );
    if (reduction <= 1)
      return sampleCubic(Skia, reduced, reducedRect, size, CATMULL_ROM_C);

    const cubicC =
      reduction / divisor < MAX_SHARPENED_REDUCTION
        ? SHARPENING_CUBIC_C
        : CATMULL_ROM_C;
    return halveImage(
      Skia,
      track(
        sampleCubic(Skia, reduced, reducedRect, scaleSize(size, 2), cubicC),
      ),
    );
  });
}

import { withResources } from "./resourceScope";
import { FilterMode, MipmapMode, TileMode } from "./skiaEnums";

// A blurred image has no detail, so a small one can be enlarged to any canvas.
const SHORT_SIDE = 128;
const MAX_LONG_SIDE = 1024;
const BLUR_SIGMA_RATIO = 0.035;

/** A small blurred copy of `image`, for blur padding. The caller disposes it. */
export function createBackdrop(Skia, image) {
  "worklet";
  const scale = Math.min(
    SHORT_SIDE / Math.min(image.width(), image.height()),
    MAX_LONG_SIDE / Math.max(image.width(), image.height()),
  );
  const width = Math.ceil(image.width() * scale);
  const height = Math.ceil(image.height() * scale);
  const sigma = Math.max(1, BLUR_SIGMA_RATIO * Math.min(width, height));

  return withResources((track) => {
    const reducedSurface = track(Skia.Surface.Make(width, height));
    const canvas = reducedSurface.getCanvas();
    canvas.scale(width / image.width(), height / image.height());
    // The blur averages the aliasing away; mipmaps of a full-size photo would cost a third of its memory.
    canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.None);
    const reducedImage = track(reducedSurface.makeImageSnapshot());

    // Mirroring keeps the transparency outside the image from darkening its edges.
    const paint = track(Skia.Paint());
    paint.setImageFilter(
      track(Skia.ImageFilter.MakeBlur(sigma, sigma, TileMode.Mirror, null)),
    );
    const blurredSurface = track(Skia.Surface.Make(width, height));
    blurredSurface.getCanvas().drawImage(reducedImage, 0, 0, paint);
    return blurredSurface.makeImageSnapshot();
  });
}

import { computeLayout } from "../../utils/canvasLayout";
import { drawBorder } from "./drawBorder";
import { drawCaption } from "./drawCaption";
import { drawPadding, drawPhoto } from "./drawPhoto";
import { drawWatermark } from "./drawWatermark";
import { withResources } from "./resourceScope";

/**
 * The one render function: the live canvas, thumbnails, Preview and every export call it.
 * It draws `session` at the origin of a transparent `canvas`. `size` is in physical pixels and
 * covers a carousel's whole strip; to draw one part, translate the canvas and pass that part as
 * `dirtyRect`, which skips the watermark tiles outside it.
 *
 * `picture` holds what is drawn. It has no functions, so a worklet can capture it.
 * - image: an upright SkImage with no color profile attached
 * - region: the normalized rect of the upright source that `image` shows
 * - hasAlpha: whether `image` may be transparent
 * - backdrop: `createBackdrop` of the whole source, whatever `region` is; only blur padding reads it
 * - colorProfile: what the values in `image` mean, or null for sRGB
 * - keepsColorProfile: true to draw in `colorProfile`, false to convert to sRGB
 * - metadata: the display strings for the camera caption
 * - fontSet: from `createFontSet`; text is left out while it is null
 * - logoImage: an sRGB SkImage; the logo is left out while it is null
 */
export function renderSession(Skia, canvas, picture, session, size, dirtyRect) {
  "worklet";
  withResources((track) => {
    const context = {
      Skia,
      canvas,
      picture,
      session,
      track,
      canvasRect: { x: 0, y: 0, width: size.width, height: size.height },
      layout: computeLayout(session, size),
    };
    drawPadding(context);
    drawPhoto(context);
    drawBorder(context);
    drawCaption(context);
    drawWatermark(context, dirtyRect ?? context.canvasRect);
  });
}

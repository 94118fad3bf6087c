import { rotateSize } from "./aspectRatio";
import { getCropBox } from "./cropGeometry";
import {
  convertToRadians,
  fitRectInside,
  roundRect,
  snapToInteger,
} from "./math";

const CAPTION_HEIGHT_PCT = 12;

/**
 * Positions the border's window, the photo and the caption on a canvas of `size` physical pixels.
 * Edges fall on whole pixels, which keeps a border crisp and a fitted photo unresampled.
 */
export function computeLayout(session, size) {
  "worklet";
  const { border } = session;
  const shortSide = Math.min(size.width / session.slideCount, size.height);
  const pixelsPerPercent = border.enabled ? shortSide / 100 : 0;
  const borderWidth = Math.round(border.thicknessPct * pixelsPerPercent);
  const hasCaption =
    border.enabled && border.showCaption && session.hasCameraData;
  const captionHeight = hasCaption
    ? Math.round(CAPTION_HEIGHT_PCT * pixelsPerPercent)
    : 0;
  const bottomWidth = Math.max(borderWidth, captionHeight);
  const windowRect = {
    x: borderWidth,
    y: borderWidth,
    width: size.width - 2 * borderWidth,
    height: size.height - borderWidth - bottomWidth,
  };
  const cropSize = rotateSize(getCropBox(session), session.rotation);

  return {
    shortSide,
    borderWidth,
    cornerRadius: Math.min(
      border.radiusPct * pixelsPerPercent,
      windowRect.width / 2,
      windowRect.height / 2,
    ),
    windowRect,
    photoRect:
      session.padMode === "none"
        ? { x: 0, y: 0, width: size.width, height: size.height }
        : roundRect(
            fitRectInside(cropSize.width / cropSize.height, windowRect),
          ),
    captionRect: hasCaption
      ? { ...windowRect, y: size.height - bottomWidth, height: bottomWidth }
      : null,
  };
}

/** The row-major 3×3 matrix that maps upright source pixels so that the crop fills `targetRect`. */
export function getSourceMatrix(session, targetRect) {
  "worklet";
  const box = getCropBox(session);
  const cropSize = rotateSize(box, session.rotation);
  const scaleX = ((session.flipH ? -1 : 1) * targetRect.width) / cropSize.width;
  const scaleY =
    ((session.flipV ? -1 : 1) * targetRect.height) / cropSize.height;
  const angle = convertToRadians(session.rotation + session.straighten);
  const cos = snapToInteger(Math.cos(angle));
  const sin = snapToInteger(Math.sin(angle));
  const xx = scaleX * cos;
  const xy = -scaleX * sin;
  const yx = scaleY * sin;
  const yy = scaleY * cos;
  const translateX =
    targetRect.x + targetRect.width / 2 - xx * box.centerX - xy * box.centerY;
  const translateY =
    targetRect.y + targetRect.height / 2 - yx * box.centerX - yy * box.centerY;
  return [xx, xy, translateX, yx, yy, translateY, 0, 0, 1];
}

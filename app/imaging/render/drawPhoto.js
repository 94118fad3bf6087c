import { getSourceMatrix } from "../../utils/canvasLayout";
import { getPhotoConversion } from "./colorConversion";
import { getColorMatrix } from "./colorMatrix";
import { createLinearShader, drawImage } from "./drawImage";
import { createFillPaint, WHITE } from "./fillPaint";
import { createImagePaint } from "./imagePaint";
import { getImageToRectMatrix, multiplyMatrices } from "../matrix";
import { withResources } from "./resourceScope";
import { ClipOp, MipmapMode } from "./skiaEnums";
import { FULL_RECT } from "../../utils/normalizedRect";

const UNCROPPED_OPACITY = 0.32;

function getColorEffects({ picture, session }) {
  "worklet";
  return {
    colorMatrix: getColorMatrix(session.color),
    conversion: getPhotoConversion(picture),
  };
}

/** Maps `image`, which shows `region` of the source, so that the session's crop fills `targetRect`. */
function getImageMatrix(session, { image, region }, targetRect) {
  "worklet";
  const regionRect = {
    x: region.x * session.sourceWidth,
    y: region.y * session.sourceHeight,
    width: region.w * session.sourceWidth,
    height: region.h * session.sourceHeight,
  };
  return multiplyMatrices(
    getSourceMatrix(session, targetRect),
    getImageToRectMatrix(image, regionRect),
  );
}

/** `photoRect`, enlarged by one factor for both axes until it covers `windowRect`. */
function getCoverRect({ photoRect, windowRect }) {
  "worklet";
  const scale = Math.max(
    windowRect.width / photoRect.width,
    windowRect.height / photoRect.height,
  );
  const width = photoRect.width * scale;
  const height = photoRect.height * scale;
  return {
    x: windowRect.x + (windowRect.width - width) / 2,
    y: windowRect.y + (windowRect.height - height) / 2,
    width,
    height,
  };
}

function drawBackdrop(context) {
  "worklet";
  const { canvas, picture, session, layout, track } = context;
  const backdrop = { image: picture.backdrop, region: FULL_RECT };
  const shader = track(createLinearShader(backdrop.image, MipmapMode.None));
  canvas.save();
  canvas.clipRect(layout.windowRect, ClipOp.Intersect, false);
  if (!picture.hasAlpha) {
    canvas.clipRect(layout.photoRect, ClipOp.Difference, false);
  }
  canvas.concat(getImageMatrix(session, backdrop, getCoverRect(layout)));
  canvas.drawPaint(createImagePaint(context, shader, getColorEffects(context)));
  canvas.restore();
}

/** Draws what lies behind the photo: white where a JPEG would be transparent, then the padding. */
export function drawPadding(context) {
  "worklet";
  const { canvas, picture, session, layout } = context;
  if (picture.hasAlpha && session.format === "jpeg") {
    canvas.drawRect(layout.windowRect, createFillPaint(context, WHITE));
  }
  if (session.padMode === "solid") {
    const paint = createFillPaint(context, session.padColor);
    canvas.drawRect(layout.windowRect, paint);
  }
  if (session.padMode === "blur") drawBackdrop(context);
}

export function drawPhoto(context) {
  "worklet";
  const { canvas, picture, session, layout } = context;
  const matrix = getImageMatrix(session, picture, layout.photoRect);
  canvas.save();
  canvas.clipRect(layout.windowRect, ClipOp.Intersect, false);
  canvas.clipRect(layout.photoRect, ClipOp.Intersect, false);
  drawImage(context, picture.image, matrix, getColorEffects(context));
  canvas.restore();
}

/** Draws, dimmed, the part of the photo that lies outside a crop frame of `size` at the origin. */
export function drawUncroppedPhoto(Skia, canvas, picture, session, size) {
  "worklet";
  withResources((track) => {
    const context = { Skia, canvas, picture, session, track };
    const frameRect = { x: 0, y: 0, width: size.width, height: size.height };
    const matrix = getImageMatrix(session, picture, frameRect);
    canvas.save();
    canvas.clipRect(frameRect, ClipOp.Difference, false);
    drawImage(context, picture.image, matrix, {
      ...getColorEffects(context),
      opacity: UNCROPPED_OPACITY,
    });
    canvas.restore();
  });
}

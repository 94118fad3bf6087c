import { rotateSize } from "../../utils/aspectRatio";
import { getSourceMatrix } from "../../utils/canvasLayout";
import { snapToInteger } from "../../utils/math";
import { getOutputSize } from "../../utils/outputSize";
import { getPixelCrop, snapCropToPixels } from "../../utils/pixelCrop";
import {
  isBorderActive,
  isColorActive,
  isWatermarkActive,
} from "../../utils/session";
import { invertMatrix, transformVector } from "../matrix";

function changesOnlyGeometry(photo, session) {
  const cropSize = rotateSize(getPixelCrop(session), session.rotation);
  const outputSize = getOutputSize(session);
  return (
    session.exportTier === "original" &&
    session.format === "jpeg" &&
    session.straighten === 0 &&
    session.slideCount === 1 &&
    outputSize.width === cropSize.width &&
    outputSize.height === cropSize.height &&
    !isBorderActive(session.border) &&
    !isWatermarkActive(session.watermark) &&
    !isColorActive(session.color) &&
    // Any other profile is converted to sRGB, which changes the pixels.
    (!photo.colorProfile || photo.colorProfile.isWideGamut)
  );
}

/** The points on the upright source that become the output's top left and bottom right corners. */
function getUprightCorners(session) {
  const { width, height } = getOutputSize(session);
  const matrix = invertMatrix(
    getSourceMatrix(snapCropToPixels(session), { x: 0, y: 0, width, height }),
  );
  return [
    transformVector(matrix, [0, 0, 1]),
    transformVector(matrix, [width, height, 1]),
  ].map(([x, y]) => ({ x: snapToInteger(x), y: snapToInteger(y) }));
}

function isOnBlockGrid({ x, y }, { stepX, stepY, offsetX, offsetY }) {
  return (x - offsetX) % stepX === 0 && (y - offsetY) % stepY === 0;
}

function getStoredPoint(uprightPoint, { width, height, orientation }) {
  const isMirroredX = [2, 3, 6, 7].includes(orientation);
  const isMirroredY = [3, 4, 7, 8].includes(orientation);
  const x = isMirroredX ? width - uprightPoint.x : uprightPoint.x;
  const y = isMirroredY ? height - uprightPoint.y : uprightPoint.y;
  return orientation >= 5 ? { x: y, y: x } : { x, y };
}

/**
 * Restates `session` in the JPEG's stored pixels, or returns null if copying coefficients cannot
 * produce it. The plan is: take `crop`, reverse the axes that are marked, then transpose if marked.
 */
export function planLosslessCrop(photo, session) {
  if (!photo.blockGrid || !changesOnlyGeometry(photo, session)) return null;
  const corners = getUprightCorners(session);
  // A JPEG may end in partial blocks, but cannot start with them.
  if (!isOnBlockGrid(corners[0], photo.blockGrid)) return null;

  const [origin, end] = corners.map((corner) => getStoredPoint(corner, photo));
  return {
    crop: {
      x: Math.min(origin.x, end.x),
      y: Math.min(origin.y, end.y),
      width: Math.abs(end.x - origin.x),
      height: Math.abs(end.y - origin.y),
    },
    reversesX: origin.x > end.x,
    reversesY: origin.y > end.y,
    transposes: photo.orientation >= 5 !== (session.rotation % 180 !== 0),
  };
}

export function canExportLosslessly(photo, session) {
  return planLosslessCrop(photo, session) !== null;
}

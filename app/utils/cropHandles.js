// A handle of the Free frame is `{ x, y }`: -1 for the left or top edge, 1 for the right or bottom, 0 for neither.
import { rotateSize } from "./aspectRatio";
import { getCropBox, setCropBox } from "./cropGeometry";
import { convertOffsetToSource, getMinCropSide } from "./cropGestures";

const HANDLE_RADIUS = 24;
const MIN_FRAME_SIDE = 32;
const BISECTION_STEPS = 16;
const PIXEL_TOLERANCE = 1e-3;

function findEdge(position, start, length) {
  "worklet";
  const offsetFromCenter = position - start - length / 2;
  const distanceOutside = Math.abs(offsetFromCenter) - length / 2;
  if (distanceOutside > HANDLE_RADIUS) return null;
  return distanceOutside >= -Math.min(HANDLE_RADIUS, length / 3)
    ? Math.sign(offsetFromCenter)
    : 0;
}

export function findHandle(frameRect, point) {
  "worklet";
  const x = findEdge(point.x, frameRect.x, frameRect.width);
  const y = findEdge(point.y, frameRect.y, frameRect.height);
  return x === null || y === null || (x === 0 && y === 0) ? null : { x, y };
}

function growFrame({ session, frameRect }, handle, growth) {
  "worklet";
  const box = getCropBox(session);
  const cropSize = rotateSize(box, session.rotation);
  const width = frameRect.width + growth.x;
  const height = frameRect.height + growth.y;
  const shift = convertOffsetToSource(session, frameRect, {
    x: (handle.x * growth.x) / 2,
    y: (handle.y * growth.y) / 2,
  });
  const grownSize = {
    width: (cropSize.width * width) / frameRect.width,
    height: (cropSize.height * height) / frameRect.height,
  };
  const grownBox = {
    ...rotateSize(grownSize, session.rotation),
    centerX: box.centerX + shift.x,
    centerY: box.centerY + shift.y,
  };
  const grownSession = setCropBox(session, grownBox);
  const allowedBox = getCropBox(grownSession);

  return {
    session: grownSession,
    frameRect: {
      x: frameRect.x - (handle.x < 0 ? growth.x : 0),
      y: frameRect.y - (handle.y < 0 ? growth.y : 0),
      width,
      height,
    },
    isInsidePhoto: Object.keys(grownBox).every(
      (key) => Math.abs(grownBox[key] - allowedBox[key]) < PIXEL_TOLERANCE,
    ),
  };
}

// Bisection, because the limit depends on all four corners of a straightened crop.
function growFrameInsidePhoto(frame, handle, growth) {
  "worklet";
  const growByFraction = (fraction) =>
    growFrame(frame, handle, {
      x: growth.x * fraction,
      y: growth.y * fraction,
    });
  let low = 0;
  let high = 1;
  for (let step = 0; step < BISECTION_STEPS; step += 1) {
    const middle = (low + high) / 2;
    if (growByFraction(middle).isInsidePhoto) low = middle;
    else high = middle;
  }
  return growByFraction(high);
}

/** Moves `handle` by `offset` over a photo that stays still. Returns the new `{ session, frameRect }`. */
export function dragHandle(session, frameRect, handle, offset) {
  "worklet";
  const pointsPerPixel =
    frameRect.width / rotateSize(getCropBox(session), session.rotation).width;
  const minSide = Math.max(
    MIN_FRAME_SIDE,
    getMinCropSide(session) * pointsPerPixel,
  );
  const growthX = Math.max(
    handle.x * offset.x,
    Math.min(0, minSide - frameRect.width),
  );
  const growthY = Math.max(
    handle.y * offset.y,
    Math.min(0, minSide - frameRect.height),
  );
  const widened = growFrameInsidePhoto({ session, frameRect }, handle, {
    x: growthX,
    y: 0,
  });
  return growFrameInsidePhoto(widened, handle, { x: 0, y: growthY });
}

import sharp from "sharp";

// Bicubic interpolation reads this many pixels past an edge.
const MARGIN = 2;

async function transformPixels({ data, width, height }, applyOperation) {
  const image = sharp(data, { raw: { width, height, channels: 4 } });
  const result = await applyOperation(image)
    .raw()
    .toBuffer({ resolveWithObject: true });
  return {
    data: result.data,
    width: result.info.width,
    height: result.info.height,
  };
}

/** sharp's `resize` shifts a picture when it enlarges. This transform keeps pixel centers aligned. */
async function enlargePixels(pixels, { width, height }) {
  const scaleX = width / pixels.width;
  const scaleY = height / pixels.height;
  const padded = await transformPixels(pixels, (image) =>
    image.extend({
      top: MARGIN,
      right: MARGIN,
      bottom: MARGIN,
      left: MARGIN,
      extendWith: "copy",
    }),
  );
  const enlarged = await transformPixels(padded, (image) =>
    image.affine([scaleX, 0, 0, scaleY], {
      interpolator: "bicubic",
      idx: 0.5 - MARGIN,
      idy: 0.5 - MARGIN,
      odx: -0.5,
      ody: -0.5,
    }),
  );
  return transformPixels(enlarged, (image) =>
    image.extract({ left: 0, top: 0, width, height }),
  );
}

/** The normalized `cropRect` of the RGBA `reference`, resampled to `width` × `height`. */
export async function renderExpectedPixels(
  reference,
  cropRect,
  { width, height },
) {
  const cropped = await transformPixels(reference, (image) =>
    image.extract({
      left: Math.round(cropRect.x * reference.width),
      top: Math.round(cropRect.y * reference.height),
      width: Math.round(cropRect.w * reference.width),
      height: Math.round(cropRect.h * reference.height),
    }),
  );
  if (width > cropped.width) return enlargePixels(cropped, { width, height });
  return transformPixels(cropped, (image) =>
    image.resize(width, height, { fit: "fill" }),
  );
}

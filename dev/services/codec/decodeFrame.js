// A Frame is { image, width, height, orientation, isSrgb }: a canvas image source, its upright size,
// the EXIF orientation that drawing must still apply, and whether drawing converts it to sRGB.
import { clamp } from "es-toolkit";

import { decodeHeic } from "./decodeHeic";

// JPEG decodes at any n/8 of its size, for less than a full decode costs.
const JPEG_BLOCK_SIDE = 8;
// That reduction is close to a plain average, so it stops early and leaves the rest to resizePixels.
const MIN_REMAINING_REDUCTION = 1.25;

function orientSize({ width, height }, orientation) {
  return orientation >= 5
    ? { width: height, height: width }
    : { width, height };
}

function getJpegDecodeSize(photo, { reduction, isDraft }) {
  const scale = (isDraft ? 1 : MIN_REMAINING_REDUCTION) / reduction;
  const blockSide = clamp(
    Math.ceil(JPEG_BLOCK_SIDE * scale),
    1,
    JPEG_BLOCK_SIDE,
  );
  const storedSize = orientSize(photo, photo.orientation);
  return {
    desiredWidth: Math.ceil((storedSize.width * blockSide) / JPEG_BLOCK_SIDE),
    desiredHeight: Math.ceil((storedSize.height * blockSide) / JPEG_BLOCK_SIDE),
  };
}

async function decodeWithBrowser(buffer, photo, request) {
  const isSrgb =
    photo.needsDecoderConversion ||
    Boolean(request.prefersSrgb && photo.colorProfile?.isWideGamut);
  const decoder = new ImageDecoder({
    data: buffer,
    transfer: [buffer],
    type: `image/${photo.format}`,
    colorSpaceConversion: isSrgb ? "default" : "none",
    ...(photo.format === "jpeg" && getJpegDecodeSize(photo, request)),
  });
  try {
    const { image } = await decoder.decode();
    // Chromium reads the orientation of some formats only.
    const orientation = image.rotation || image.flip ? 1 : photo.orientation;
    const size = orientSize(
      { width: image.displayWidth, height: image.displayHeight },
      orientation,
    );
    return { image, ...size, orientation, isSrgb };
  } finally {
    decoder.close();
  }
}

async function decodeWithLibheif(buffer) {
  const { data, width, height } = await decodeHeic(new Uint8Array(buffer));
  const image = await createImageBitmap(new ImageData(data, width, height));
  return { image, width, height, orientation: 1, isSrgb: false };
}

export function decodeFrame(buffer, photo, request) {
  return photo.format === "heic"
    ? decodeWithLibheif(buffer)
    : decodeWithBrowser(buffer, photo, request);
}

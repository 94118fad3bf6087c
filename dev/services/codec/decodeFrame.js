// A Frame is { videoFrame, scale, orientation, isSrgb }: the decoded pixels, their size relative to
// the photo's, the EXIF orientation that they still need, and whether reading converts them to sRGB.
import {
  hideOrientation,
  orientSize,
} from "../../../app/imaging/decode/orientation";
import { getDecoderDivisor } from "../../../app/imaging/decode/planTranscode";
import { decodeHeic } from "./decodeHeic";

const MAX_JPEG_DIVISOR = 8;

function getDecodeScale(photo, request) {
  if (photo.format !== "jpeg") return 1;
  return 1 / Math.min(getDecoderDivisor(request), MAX_JPEG_DIVISOR);
}

async function decodeAtScale(buffer, photo, scale, colorSpaceConversion) {
  const storedSize = orientSize(photo, photo.orientation);
  const decoder = new ImageDecoder({
    data: buffer,
    transfer: [buffer],
    type: `image/${photo.format}`,
    colorSpaceConversion,
    desiredWidth: Math.ceil(storedSize.width * scale),
    desiredHeight: Math.ceil(storedSize.height * scale),
  });
  try {
    return (await decoder.decode()).image;
  } finally {
    decoder.close();
  }
}

/** Gives libjpeg's own RGB. At full size ImageDecoder gives YUV, whose conversion differs by a level or two. */
async function decodeJpegExactly(buffer, colorSpaceConversion) {
  const blob = new Blob([hideOrientation(new Uint8Array(buffer), "jpeg")]);
  const bitmap = await createImageBitmap(blob, { colorSpaceConversion });
  const videoFrame = new VideoFrame(bitmap, { timestamp: 0 });
  bitmap.close();
  return videoFrame;
}

async function decodeWithBrowser(buffer, photo, request) {
  const isSrgb =
    photo.needsDecoderConversion ||
    Boolean(request.prefersSrgb && photo.colorProfile?.isWideGamut);
  const colorSpaceConversion = isSrgb ? "default" : "none";
  const scale = getDecodeScale(photo, request);
  const videoFrame =
    request.isLossless && photo.format === "jpeg" && scale === 1
      ? await decodeJpegExactly(buffer, colorSpaceConversion)
      : await decodeAtScale(buffer, photo, scale, colorSpaceConversion);
  return { videoFrame, scale, orientation: photo.orientation, isSrgb };
}

async function decodeWithLibheif(buffer, photo) {
  const { data, width, height } = await decodeHeic(new Uint8Array(buffer));
  const videoFrame = new VideoFrame(data, {
    format: photo.hasAlpha ? "RGBA" : "RGBX",
    codedWidth: width,
    codedHeight: height,
    timestamp: 0,
    transfer: [data.buffer],
  });
  return { videoFrame, scale: 1, orientation: 1, isSrgb: false };
}

export function decodeFrame(buffer, photo, request) {
  return photo.format === "heic"
    ? decodeWithLibheif(buffer, photo)
    : decodeWithBrowser(buffer, photo, request);
}

// A Frame is { videoFrame, scale, orientation }: the decoded pixels, their size relative to
// the photo's, and the EXIF orientation that they still need.
import {
  hideOrientation,
  orientSize,
} from "../../../app/imaging/decode/orientation";
import { decodeHeic } from "./decodeHeic";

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

async function decodeWithBrowser(
  buffer,
  photo,
  { scale, isSrgb, needsExactJpeg },
) {
  const colorSpaceConversion = isSrgb ? "default" : "none";
  const videoFrame = needsExactJpeg
    ? await decodeJpegExactly(buffer, colorSpaceConversion)
    : await decodeAtScale(buffer, photo, scale, colorSpaceConversion);
  return { videoFrame, scale, orientation: photo.orientation };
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
  return { videoFrame, scale: 1, orientation: 1 };
}

export function decodeFrame(buffer, photo, plan) {
  return photo.format === "heic"
    ? decodeWithLibheif(buffer, photo)
    : decodeWithBrowser(buffer, photo, plan);
}

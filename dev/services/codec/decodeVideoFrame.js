import { hideOrientation } from "../../../app/imaging/decode/orientation";
import { decodeHeic } from "./decodeHeic";

async function decodeAtSize(buffer, { format, size }, colorSpaceConversion) {
  const decoder = new ImageDecoder({
    data: buffer,
    transfer: [buffer],
    type: `image/${format}`,
    colorSpaceConversion,
    desiredWidth: size.width,
    desiredHeight: size.height,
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

async function decodeWithLibheif(buffer, { hasAlpha }) {
  const { data, width, height } = await decodeHeic(new Uint8Array(buffer));
  return new VideoFrame(data, {
    format: hasAlpha ? "RGBA" : "RGBX",
    codedWidth: width,
    codedHeight: height,
    timestamp: 0,
    transfer: [data.buffer],
  });
}

/** `options` is { format, size, hasAlpha, isSrgb, needsExactJpeg }. */
export function decodeVideoFrame(buffer, options) {
  if (options.format === "heic") return decodeWithLibheif(buffer, options);
  const colorSpaceConversion = options.isSrgb ? "default" : "none";
  return options.needsExactJpeg
    ? decodeJpegExactly(buffer, colorSpaceConversion)
    : decodeAtSize(buffer, options, colorSpaceConversion);
}

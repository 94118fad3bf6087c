import sharp from "sharp";

import { concatBytes } from "../../app/imaging/formats/bytes";
import { probeImage } from "../../app/imaging/formats/probeImage";
import { limitSize } from "../../app/imaging/rects";
import { writeMetadata } from "../../app/imaging/metadata/writeMetadata";
import { AppError, ErrorCode } from "../../app/utils/errors";

const CHANNEL_COUNT = 4;

async function decodeUpright(bytes, header) {
  if (header.format === "heic") {
    // Loaded on demand, because compiling libheif would slow down every test file.
    return require("../../dev/services/codec/decodeHeic").decodeHeic(bytes);
  }
  const options = {
    ignoreIcc: Boolean(header.colorProfile?.iccBytes),
    limitInputPixels: false,
    autoOrient: true,
  };
  const { data, info } = await sharp(bytes, options)
    .toColorspace("srgb")
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

/** A plain average, as in Android's sampled decode. sharp's filters would flatter the phone. */
function averagePixels({ data, width, height }, size) {
  const { floor } = Math;
  const sums = new Uint32Array(size.width * size.height * CHANNEL_COUNT);
  const counts = new Uint32Array(size.width * size.height);
  for (let y = 0; y < height; y += 1) {
    const rowStart = floor((y * size.height) / height) * size.width;
    for (let x = 0; x < width; x += 1) {
      const index = rowStart + floor((x * size.width) / width);
      counts[index] += 1;
      for (let channel = 0; channel < CHANNEL_COUNT; channel += 1) {
        sums[index * CHANNEL_COUNT + channel] +=
          data[(y * width + x) * CHANNEL_COUNT + channel];
      }
    }
  }
  const averages = new Uint8ClampedArray(sums.length);
  for (let index = 0; index < sums.length; index += 1) {
    averages[index] = sums[index] / counts[floor(index / CHANNEL_COUNT)];
  }
  return { data: averages, ...size };
}

async function transcodeBytes(sourceBytes, { longSide, format, getCropRect }) {
  const header = probeImage(sourceBytes);
  const upright = await decodeUpright(sourceBytes, header);
  const { data, ...decodedSize } = longSide
    ? averagePixels(upright, limitSize(upright, longSide))
    : upright;
  const { x, y, width, height } = getCropRect(decodedSize);
  const encoded = await sharp(Buffer.from(data.buffer), {
    raw: { ...decodedSize, channels: CHANNEL_COUNT },
  })
    .extract({ left: x, top: y, width, height })
    .toFormat(
      format,
      format === "jpeg"
        ? { quality: 100, chromaSubsampling: "4:2:0" }
        : { compressionLevel: 1 },
    )
    .toBuffer();
  const parts = writeMetadata(new Uint8Array(encoded), {
    metadata: header.metadata,
    policy: {},
    iccBytes: header.colorProfile?.iccBytes,
  });
  return { bytes: concatBytes(parts), decodedSize };
}

/**
 * Stands in for expo-image and expo-image-manipulator. It keeps a wide-gamut profile as iOS does, and
 * reduces and subsamples chroma as Android does: in each case the behavior that asks more of the pipeline.
 */
export function createSystemCodecModel(files) {
  return async function transcode(path, plan) {
    const bytes = await files.readBytes(path);
    try {
      return await transcodeBytes(bytes, plan);
    } catch (cause) {
      throw new AppError(
        ErrorCode.PhotoUnreadable,
        `Cannot transcode path=${path}: ${cause.message}`,
        { cause },
      );
    }
  };
}

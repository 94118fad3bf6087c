import sharp from "sharp";

import { decodeHeic } from "../../../dev/services/codec/decodeHeic";
import { assignIccProfile } from "./exiftool";

/** sharp reads a HEIC's header but has no HEVC decoder, so libheif's pixels go into a TIFF. */
async function convertHeicToTiff(bytes, iccBytes) {
  const { data, width, height } = await decodeHeic(bytes);
  const tiffBytes = await sharp(data, { raw: { width, height, channels: 4 } })
    .tiff({ compression: "none" })
    .toBuffer();
  return iccBytes ? assignIccProfile(tiffBytes, iccBytes) : tiffBytes;
}

/** The upright photo as RGBA in sRGB, converted by Little CMS, with no code of the app's. */
export async function loadReference(sourceBytes) {
  const { compression, icc, space } = await sharp(sourceBytes, {
    unlimited: true,
  }).metadata();
  const decodableBytes =
    compression === "hevc"
      ? await convertHeicToTiff(sourceBytes, icc)
      : sourceBytes;
  const { data, info } = await sharp(decodableBytes, { autoOrient: true })
    .toColorspace("srgb")
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height } = info;
  return { data, width, height, isCmyk: space === "cmyk" };
}

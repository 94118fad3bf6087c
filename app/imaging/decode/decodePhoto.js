import { nanoid } from "nanoid/non-secure";

import { buildCmykProfile } from "../formats/color/buildCmykProfile";
import { insertJpegProfile } from "../metadata/replaceJpegMetadata";

/**
 * `codec.decode`, except that a CMYK JPEG with no profile is decoded from a copy that has one.
 * Android and Chromium would otherwise invert the ink values, which gives far too vivid colors.
 */
export async function decodePhoto({ codec, files }, photo, request) {
  if (!photo.isUntaggedCmyk) return codec.decode(photo, request);

  const path = `cache/decodes/${nanoid()}.jpg`;
  try {
    const bytes = await files.readBytes(photo.path);
    await files.writeBytes(path, insertJpegProfile(bytes, buildCmykProfile()));
    return await codec.decode({ ...photo, path }, request);
  } finally {
    await files.deletePath(path);
  }
}

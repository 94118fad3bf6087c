import { fromByteArray } from "base64-js";

import { getOutputSize } from "../../utils/outputSize";
import { describePicture } from "../decode/loadPicture";
import { copyToRaster } from "../raster";
import { getSizeRect, scaleSize } from "../rects";
import { loadOverlayAssets } from "./overlayAssets";

const STORED_LONG_SIDE = 512;
const JPEG_QUALITY = 85;

async function encodeThumbnail(services, { picture, session, longSide }) {
  const { codec, runner } = services;
  const raster = copyToRaster(picture.image);
  const backdrop = copyToRaster(picture.backdrop);
  const outputSize = getOutputSize(session);
  const size = scaleSize(
    outputSize,
    longSide / Math.max(outputSize.width, outputSize.height),
  );
  const tileRect = getSizeRect(size);

  const tile = await runner.run("renderRasterTile", {
    raster,
    picture: describePicture(picture, picture.colorProfile),
    assets: {
      ...(await loadOverlayAssets(services, session, picture.metadata)),
      backdrop,
    },
    session,
    size,
    tileRect,
  });
  const encoder = await codec.createEncoder(size);
  try {
    await encoder.writeTile(tile, tileRect);
    return await encoder.encode({
      format: session.format,
      quality: JPEG_QUALITY,
    });
  } finally {
    encoder.close();
  }
}

/** Writes a small JPEG of `session` to `path`. It reads `picture` at once, so the caller may then dispose it. */
export async function writeThumbnail(services, { picture, session, path }) {
  const bytes = await encodeThumbnail(services, {
    picture,
    session: { ...session, format: "jpeg" },
    longSide: STORED_LONG_SIDE,
  });
  await services.files.writeBytes(path, bytes);
}

/** A data URI of `session` at the size of `picture`, rendered on the runner. */
export async function createThumbnailUri(services, { picture, session }) {
  const longSide = Math.max(picture.image.width(), picture.image.height());
  const bytes = await encodeThumbnail(services, { picture, session, longSide });
  return `data:image/${session.format};base64,${fromByteArray(bytes)}`;
}

import { getOutputSize } from "../../utils/outputSize";
import { describePicture } from "../decode/loadPicture";
import { copyToRaster } from "../raster";
import { getSizeRect, scaleSize } from "../rects";
import { loadOverlayAssets } from "./overlayAssets";

const LONG_SIDE = 512;
const JPEG_QUALITY = 85;

/** Writes a small JPEG of `session` to `path`. It reads `picture` at once, so the caller may then dispose it. */
export async function writeThumbnail(services, { picture, session, path }) {
  const { codec, files, runner } = services;
  const raster = copyToRaster(picture.image);
  const backdrop = copyToRaster(picture.backdrop);
  const outputSize = getOutputSize(session);
  const size = scaleSize(
    outputSize,
    LONG_SIDE / Math.max(outputSize.width, outputSize.height),
  );
  const tileRect = getSizeRect(size);

  const tile = await runner.run("renderRasterTile", {
    raster,
    picture: describePicture(picture, picture.colorProfile),
    assets: {
      ...(await loadOverlayAssets(services, session, picture.metadata)),
      backdrop,
    },
    session: { ...session, format: "jpeg" },
    size,
    tileRect,
  });
  const encoder = await codec.createEncoder(size);
  try {
    await encoder.writeTile(tile, tileRect);
    await files.writeBytes(
      path,
      await encoder.encode({ format: "jpeg", quality: JPEG_QUALITY }),
    );
  } finally {
    encoder.close();
  }
}

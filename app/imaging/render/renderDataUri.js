import { drawToImage } from "../raster";
import { renderSession } from "./renderSession";
import { withResources } from "./resourceScope";
import { ImageFormat } from "./skiaEnums";

const JPEG_QUALITY = 92;

/** Renders `session` on the CPU at a small `size`, in its own format, for an image view. */
export function renderDataUri(Skia, picture, session, size) {
  return withResources((track) => {
    const image = track(
      drawToImage(Skia, size, (canvas) =>
        renderSession(Skia, canvas, picture, session, size),
      ),
    );
    const format =
      session.format === "png" ? ImageFormat.PNG : ImageFormat.JPEG;
    return `data:image/${session.format};base64,${image.encodeToBase64(format, JPEG_QUALITY)}`;
  });
}

import { renderSession } from "./renderSession";
import { withResources } from "./resourceScope";
import { ImageFormat } from "./skiaEnums";

const JPEG_QUALITY = 92;

/** Renders `session` on the CPU at a small `size`, in its own format, for an image view. */
export function renderDataUri(Skia, picture, session, size) {
  return withResources((track) => {
    const surface = track(Skia.Surface.Make(size.width, size.height));
    renderSession(Skia, surface.getCanvas(), picture, session, size);
    const format =
      session.format === "png" ? ImageFormat.PNG : ImageFormat.JPEG;
    const image = track(surface.makeImageSnapshot());
    return `data:image/${session.format};base64,${image.encodeToBase64(format, JPEG_QUALITY)}`;
  });
}

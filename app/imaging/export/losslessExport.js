import { cropJpegLosslessly } from "../lossless/cropJpegLosslessly";
import { planLosslessCrop } from "../lossless/planLosslessCrop";

/** Produces `session` from the JPEG's own coefficients, or returns null where that cannot be exact. */
export async function exportLosslessly(services, photo, session) {
  const plan = planLosslessCrop(photo, session);
  const bytes = plan && (await cropJpegLosslessly(services, photo, plan));
  return (
    bytes && { bytes, iccBytes: photo.colorProfile?.iccBytes, isLossless: true }
  );
}

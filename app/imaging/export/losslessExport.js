import { cropJpegLosslessly } from "../lossless/cropJpegLosslessly";
import { planLosslessCrop } from "../lossless/planLosslessCrop";

/** Job: the cropped JPEG, or null. */
export function cropJpeg(Skia, { bytes, plan }) {
  "worklet";
  return cropJpegLosslessly(bytes, plan);
}

/** Produces `session` from the JPEG's own coefficients, or returns null where that cannot be exact. */
export async function exportLosslessly({ files, runner }, photo, session) {
  const plan = planLosslessCrop(photo, session);
  if (!plan) return null;
  const bytes = await runner.run("cropJpeg", {
    bytes: await files.readBytes(photo.path),
    plan,
  });
  return (
    bytes && { bytes, iccBytes: photo.colorProfile?.iccBytes, isLossless: true }
  );
}

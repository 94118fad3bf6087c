import { zip } from "es-toolkit";

import { canSplitJpeg, mapJpegBands } from "../jpeg/mapJpegBands";
import { createFrame } from "../jpeg/readFrame";
import { getRelativeRect } from "../rects";

async function cropBands(services, photo, plan) {
  const cropFile = (bytes, crop) =>
    services.runner.run("cropBlocks", { bytes, plan: { ...plan, crop } });
  if (!canSplitJpeg(photo)) {
    const bytes = await services.files.readBytes(photo.path);
    return [await cropFile(bytes, plan.crop)];
  }
  return mapJpegBands(services, { photo, rect: plan.crop, margin: 0 }, (band) =>
    cropFile(band.bytes, getRelativeRect(band.rect, band.fileRect)),
  );
}

/**
 * Applies `plan` (from `planLosslessCrop`) to a JPEG by moving its DCT coefficients.
 * Resolves to a JPEG with no metadata, or to null if the file is damaged or cannot be cropped exactly.
 */
export async function cropJpegLosslessly(services, photo, plan) {
  const { crop, reversesY, transposes } = plan;
  const bands = await cropBands(services, photo, plan);
  if (bands.includes(null)) return null;
  if (reversesY) bands.reverse();

  const [{ components }] = bands;
  const runsByBand = bands.map((band, scanIndex) =>
    band.rowRuns.map((run) => ({ ...run, scanIndex })),
  );
  return services.runner.run("writeRuns", {
    frame: transposes
      ? createFrame(crop.height, crop.width, components)
      : createFrame(crop.width, crop.height, components),
    scans: bands.map((band) => band.words),
    // Transposed bands stand side by side, so each row of the output takes a Run from every band.
    runs: (transposes ? zip(...runsByBand) : runsByBand).flat(),
  });
}

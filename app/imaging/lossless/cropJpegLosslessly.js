import { zip } from "es-toolkit";

import { canSplitJpeg, mapJpegBands } from "../jpeg/mapJpegBands";
import { joinRuns } from "../jpeg/writeRuns";
import { getRelativeRect } from "../rects";
import { createCroppedFrame } from "./cropBlocks";

// Bands hold no pixels here, so they can be large, which leaves fewer Runs to join.
const MAX_BAND_PIXELS = 16_000_000;

async function cropBands(services, photo, plan) {
  const cropFile = (bytes, crop) =>
    services.runner.run("cropBlocks", { bytes, plan: { ...plan, crop } });
  if (!canSplitJpeg(photo)) {
    const bytes = await services.files.readBytes(photo.path);
    const band = await cropFile(bytes, plan.crop);
    return band && [band];
  }
  const request = {
    photo,
    rect: plan.crop,
    margin: 0,
    maxBandPixels: MAX_BAND_PIXELS,
  };
  return mapJpegBands(services, request, (band) =>
    cropFile(band.bytes, getRelativeRect(band.rect, band.fileRect)),
  );
}

/**
 * Applies `plan` (from `planLosslessCrop`) to a JPEG by moving its DCT coefficients.
 * Resolves to a JPEG with no metadata, or to null if the file is damaged or cannot be cropped exactly.
 */
export async function cropJpegLosslessly(services, photo, plan) {
  const { reversesY, transposes } = plan;
  const bands = await cropBands(services, photo, plan);
  if (!bands) return null;
  if (reversesY) bands.reverse();

  const runsByBand = bands.map((band, scanIndex) =>
    band.rowRuns.map((run) => ({ ...run, scanIndex })),
  );
  return joinRuns(services.runner, {
    frame: createCroppedFrame(plan, bands[0].components),
    scans: bands.map((band) => band.words),
    // Transposed bands stand side by side, so each row of the output takes a Run from every band.
    runs: (transposes ? zip(...runsByBand) : runsByBand).flat(),
  });
}

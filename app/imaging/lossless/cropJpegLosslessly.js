import { canSplitJpeg, mapJpegBands } from "../jpeg/mapJpegBands";
import { joinParts } from "../jpeg/writeRuns";
import { getRelativeRect } from "../rects";
import { createCroppedFrame } from "./cropBlocks";
import { canCopyMcus, copyMcus } from "./copyMcus";

// Bands hold no pixels here, so they can be large, which leaves fewer Runs to join.
const MAX_BAND_PIXELS = 16_000_000;

/** The MCU row of the output in which the rows of `rect` begin. Transposed bands stand side by side. */
function getFirstOutputRow({ crop, reversesY, transposes }, rect, mcuHeight) {
  if (transposes) return 0;
  const { y } = getRelativeRect(rect, crop);
  return (reversesY ? crop.height - y - rect.height : y) / mcuHeight;
}

async function cropParts(services, photo, plan) {
  const cropFile = (bytes, crop, firstMcuRow) =>
    services.runner.run("cropBlocks", {
      bytes,
      plan: { ...plan, crop },
      firstMcuRow,
    });
  if (!canSplitJpeg(photo)) {
    const bytes = await services.files.readBytes(photo.path);
    const part = await cropFile(bytes, plan.crop, 0);
    return part && [part];
  }

  const cropBand = ({ bytes, fileRect, rect }) =>
    cropFile(
      bytes,
      getRelativeRect(rect, fileRect),
      getFirstOutputRow(plan, rect, photo.jpegFrame.mcuHeight),
    );
  const request = { photo, rect: plan.crop };
  return canCopyMcus(photo.jpegFrame, plan)
    ? copyMcus(services, request, cropBand)
    : mapJpegBands(
        services,
        { ...request, margin: 0, maxBandPixels: MAX_BAND_PIXELS },
        cropBand,
      );
}

/**
 * Applies `plan` (from `planLosslessCrop`) to a JPEG by moving its DCT coefficients.
 * Resolves to a JPEG with no metadata, or to null if the file is damaged or cannot be cropped exactly.
 */
export async function cropJpegLosslessly(services, photo, plan) {
  const parts = await cropParts(services, photo, plan);
  if (!parts) return null;
  if (plan.reversesY) parts.reverse();
  const frame = createCroppedFrame(plan, parts[0].components);
  return joinParts(services.runner, frame, parts);
}

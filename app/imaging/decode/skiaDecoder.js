// A DecodedPhoto is { pieces, colorProfile, toImageRect }. Each piece is { image, rect }: a part of one upright
// image, into whose pixels `toImageRect` converts a rect of the photo.
import { isEqual, sumBy } from "es-toolkit";

import { roundRectOutward } from "../rects";
import { decodeInBands } from "./decodeInBands";
import { decodeWholeFile } from "./decodeWholeFile";
import { planDecode } from "./planDecode";

/**
 * The phone's `codec.decode`. Skia decodes and resamples on the runner; `services.transcode` is the system
 * codec, for the formats that Skia lacks and the photos that are too large for it.
 */
export async function decodeWithSkia(services, photo, request) {
  const plan = planDecode(photo, request);
  const { bounds } = request;
  const { pieces, colorProfile, toImageRect } =
    (plan.bands &&
      (await decodeInBands(services, photo, bounds, plan.bands))) ??
    (await decodeWholeFile(services, photo, bounds, plan.transcode));

  return {
    colorProfile,
    pixelCount: sumBy(pieces, ({ rect }) => rect.width * rect.height),
    canServe: (otherRequest) => isEqual(planDecode(photo, otherRequest), plan),
    readRegion: (region) =>
      services.runner.run("resampleRegion", {
        pieces,
        rect: toImageRect(region.rect),
        bounds: roundRectOutward(toImageRect(region.bounds)),
        size: region.size,
      }),
    close: () => pieces.forEach(({ image }) => image.dispose()),
  };
}

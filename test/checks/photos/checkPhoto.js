import fs from "node:fs";
import path from "node:path";

import { createImaging } from "../../../app/imaging/createImaging";
import { createSession } from "../../../app/utils/session";
import { selectPreset } from "../../../app/utils/sessionEdits";
import { createTestServices } from "../../helpers/createTestServices";
import { loadNativeLikeSkia } from "../../helpers/nativeLikeSkia";
import { checkPixels } from "./checkPixels";
import { checkTags } from "./checkTags";
import { readAllTags } from "./exiftool";
import { loadReference } from "./loadReference";

// PNG is slow to encode, so it gets the preset that keeps the fewest pixels.
const VARIANTS = [
  { exportTier: "original", format: "jpeg", presetId: "original" },
  { exportTier: "original", format: "png", presetId: "x-header" },
  { exportTier: "social", format: "jpeg", presetId: "instagram-portrait" },
  { exportTier: "social", format: "png", presetId: "x-header" },
];

/** Opens and saves one photo by the phone's route, and judges each saved file. */
export async function checkPhoto(photoPath) {
  const sourceBytes = fs.readFileSync(photoPath);
  const skia = await loadNativeLikeSkia();
  const services = await createTestServices({ skia });
  const imaging = createImaging(services);
  const photo = await imaging.importPhoto(
    services.files.addIncomingFile(sourceBytes, path.basename(photoPath)),
  );
  const reference = await loadReference(sourceBytes);
  const sourceTags = readAllTags(sourceBytes);

  const colorDifferences = [];
  const failures = [];
  for (const { exportTier, format, presetId } of VARIANTS) {
    const session = selectPreset(
      { ...createSession(photo), exportTier, format },
      presetId,
    );
    await imaging.exportSession({ photo, session, isPro: true });
    const { bytes } = services.photoLibrary.savedPhotos.pop();
    const pixelResult = await checkPixels(bytes, reference, session);
    const tagFailures = checkTags(readAllTags(bytes), sourceTags, exportTier);
    colorDifferences.push(pixelResult.colorDifference);
    for (const failure of [...pixelResult.failures, ...tagFailures]) {
      failures.push(`${exportTier} ${format}: ${failure}`);
    }
  }
  return { colorDifferences, failures };
}

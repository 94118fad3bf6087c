import { createSharingCodec } from "./decode/createSharingCodec";
import { disposePicture, loadPicture } from "./decode/loadPicture";
import { exportSession } from "./export/exportSession";
import { createThumbnailUri, writeThumbnail } from "./export/thumbnails";
import { importPhoto, readPhoto } from "./intake";
import { importLogo, loadLogo } from "./logos";

/** Everything that stores and screens do with pixels. docs/imaging.md describes the codec and runner. */
export function createImaging(baseServices) {
  const services = { ...baseServices, codec: createSharingCodec(baseServices) };
  return {
    importPhoto: (incomingFile) => importPhoto(services.files, incomingFile),
    readPhoto: (path) => readPhoto(services.files, path),
    loadPicture: (photo, longSide) => loadPicture(services, photo, longSide),
    disposePicture,
    importLogo: (incomingFile) => importLogo(services, incomingFile),
    loadLogo: (logoPath) => loadLogo(services, logoPath),
    writeThumbnail: (request) => writeThumbnail(services, request),
    createThumbnailUri: (request) => createThumbnailUri(services, request),
    exportSession: (request) => exportSession(services, request),
  };
}

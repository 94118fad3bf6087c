import { nanoid } from "nanoid/non-secure";

import { AppError, ErrorCode } from "../utils/errors";
import { createSession } from "../utils/session";
import { readLogoBytes } from "./export/overlayAssets";
import { renderFiles } from "./export/renderFiles";
import { importPhoto } from "./intake";
import { createImageFromFile } from "./raster";

/** Stores an incoming picture as a logo and returns its path. */
export async function importLogo(services, incomingFile) {
  const { files } = services;
  const photo = await importPhoto(files, incomingFile);
  const logoPath = `logos/${nanoid()}.png`;
  // A Social PNG is what a logo must be: upright, sRGB, transparent, at most 2048 px and without metadata.
  const session = {
    ...createSession(photo),
    exportTier: "social",
    format: "png",
  };
  try {
    await renderFiles(services, photo, session, ({ parts }) =>
      files.writeBytes(logoPath, ...parts),
    );
    return logoPath;
  } finally {
    await files.deletePath(photo.path);
  }
}

/** The caller disposes the returned SkImage. */
export async function loadLogo({ files, skia }, logoPath) {
  const image = createImageFromFile(skia, await readLogoBytes(files, logoPath));
  if (!image)
    throw new AppError(
      ErrorCode.LogoMissing,
      `Cannot decode logoPath=${logoPath}`,
    );
  return image;
}

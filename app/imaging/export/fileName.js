import { deburr, trim } from "es-toolkit";

import { getMetadataPolicy } from "../../utils/metadataPolicy";

const DEFAULT_STEM = "Matboard";
const MAX_STEM_LENGTH = 40;
const EXTENSIONS = { jpeg: "jpg", png: "png" };

function getStem(photo, session) {
  // A camera's file name often holds the date, so it is kept only where the date is.
  if (!getMetadataPolicy(session).keepCameraDate) return DEFAULT_STEM;
  // A reopened edit knows only the random name of its stored copy.
  if (photo.path.endsWith(`/${photo.name}`)) return DEFAULT_STEM;
  const safeName = deburr(photo.name.replace(/\.\w+$/, "")).replace(
    /\W+/g,
    "-",
  );
  return trim(safeName.slice(0, MAX_STEM_LENGTH), "-") || DEFAULT_STEM;
}

/**
 * For example "IMG_0042-instagram-portrait-20240517143005123.jpg", with "-01" added for a slide.
 * `savedAt` keeps names distinct: Android refuses a file after 32 others of the same name.
 */
export function getFileName({ photo, session, slideIndex, savedAt }) {
  const parts = [
    getStem(photo, session),
    session.presetId,
    savedAt.toISOString().replace(/\D/g, ""),
  ];
  if (session.slideCount > 1)
    parts.push(String(slideIndex + 1).padStart(2, "0"));
  return `${parts.join("-")}.${EXTENSIONS[session.format]}`;
}

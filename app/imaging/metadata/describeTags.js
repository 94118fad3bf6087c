import { round, upperFirst } from "es-toolkit";

const COMPANY_SUFFIX_PATTERN =
  /\s+(camera|co|company|corp|corporation|electronics|imaging|inc|optical)\b.*$/i;
// Photographers write faster shutter speeds as fractions and slower ones as decimals.
const LONGEST_FRACTIONAL_EXPOSURE = 0.25;

function formatCamera({ Make = "", Model = "" }) {
  const brand = upperFirst(Make.replace(COMPANY_SUFFIX_PATTERN, ""));
  const modelNamesBrand = Model.toLowerCase().includes(brand.toLowerCase());
  return (modelNamesBrand ? Model : `${brand} ${Model}`.trim()) || null;
}

function formatShutter(seconds) {
  return seconds <= LONGEST_FRACTIONAL_EXPOSURE
    ? `1/${Math.round(1 / seconds)} s`
    : `${round(seconds, 1)} s`;
}

/** Cameras write zero for a value that they do not know, such as a manual lens's aperture. */
function formatRational(rational, format) {
  return rational?.[0] ? format(rational[0] / rational[1]) : null;
}

function formatDate(exifDate) {
  if (!exifDate) return null;
  const [date, time] = exifDate.split(" ");
  return `${date.replace(/:/g, "-")}T${time}`;
}

/** Display strings for validated tags, each null when unknown. `takenAt` is the camera's wall clock. */
export function describeTags(tags) {
  return {
    camera: formatCamera(tags),
    lens: tags.LensModel ?? null,
    focalLength: formatRational(
      tags.FocalLength,
      (millimeters) => `${round(millimeters, 2)} mm`,
    ),
    aperture: formatRational(
      tags.FNumber,
      (fNumber) => `f/${round(fNumber, 2)}`,
    ),
    shutter: formatRational(tags.ExposureTime, formatShutter),
    iso: tags.ISOSpeedRatings ? `ISO ${tags.ISOSpeedRatings}` : null,
    takenAt: formatDate(tags.DateTimeOriginal ?? tags.DateTimeDigitized),
  };
}

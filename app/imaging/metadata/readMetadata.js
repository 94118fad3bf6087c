import {
  CAPTURE_TAGS,
  GPS_TAGS,
  IMAGE_TAGS,
  pickValidTags,
} from "./allowedTags";
import { describeTags } from "./describeTags";
import { readXmpValues } from "./readXmpValues";

function getDecimalDegrees(coordinate, isNegative) {
  const [degrees, minutes, seconds] = coordinate.map(
    ([numerator, denominator]) => numerator / denominator,
  );
  return (isNegative ? -1 : 1) * (degrees + minutes / 60 + seconds / 3600);
}

function getLocation(gpsTags) {
  const { GPSLatitude, GPSLatitudeRef, GPSLongitude, GPSLongitudeRef } =
    gpsTags;
  if (!GPSLatitude || !GPSLatitudeRef || !GPSLongitude || !GPSLongitudeRef) {
    return null;
  }
  const latitude = getDecimalDegrees(GPSLatitude, GPSLatitudeRef === "S");
  const longitude = getDecimalDegrees(GPSLongitude, GPSLongitudeRef === "W");
  // Android's photo picker hides a location by zeroing the values and leaving the tags.
  const isRedacted = latitude === 0 && longitude === 0;
  const isInRange = Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180;
  return isInRange && !isRedacted ? { latitude, longitude } : null;
}

function readCaptureTags(exifValues, xmpValues) {
  const exifTags = pickValidTags(exifValues, CAPTURE_TAGS);
  // A UTC offset from XMP is only right for the date that it came with.
  const hasOtherDate =
    exifTags.DateTimeOriginal &&
    exifTags.DateTimeOriginal !== xmpValues.DateTimeOriginal;
  const fallbackValues = hasOtherDate
    ? { LensModel: xmpValues.LensModel }
    : xmpValues;
  return { ...pickValidTags(fallbackValues, CAPTURE_TAGS), ...exifTags };
}

/**
 * A photo's `metadata`: the display strings of `describeTags`, `location` in decimal degrees or null,
 * and `tags`, the valid allowed tags by name, for `writeMetadata`. An invalid tag is left out.
 * `hasXmpLocation` reports coordinates in XMP, which no export keeps.
 */
export function readMetadata(exifValues, xmpBytes) {
  const xmpValues = readXmpValues(xmpBytes);
  const gpsTags = pickValidTags(exifValues, GPS_TAGS);
  const location = getLocation(gpsTags);
  const tags = {
    ...pickValidTags(exifValues, IMAGE_TAGS),
    ...readCaptureTags(exifValues, xmpValues),
    ...(location && gpsTags),
  };
  const hasXmpLocation = Boolean(xmpValues.GPSLatitude);
  return { ...describeTags(tags), location, hasXmpLocation, tags };
}

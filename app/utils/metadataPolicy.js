export function getMetadataPolicy({ exportTier, metadataMode }) {
  const keepCameraDate =
    exportTier === "original" && metadataMode !== "stripAll";
  return {
    keepCameraDate,
    keepLocation: keepCameraDate && metadataMode === "keepAll",
  };
}

function describeLocation(keepLocation, metadata) {
  const hasGpsTags = !metadata || metadata.location;
  if (hasGpsTags && keepLocation) return "Includes the location.";
  if (hasGpsTags || metadata.hasXmpLocation) return "Location is removed.";
  return "This photo has no location.";
}

/** Tells the user what the saved file holds. Without `metadata` it describes photos in general. */
export function describeExportMetadata(session, metadata) {
  const { keepCameraDate, keepLocation } = getMetadataPolicy(session);
  if (!keepCameraDate)
    return "No metadata: camera, date and location are all removed.";

  const hasCameraDate = !metadata || metadata.camera || metadata.takenAt;
  const cameraSentence = hasCameraDate
    ? "Keeps camera and date."
    : "No camera or date to keep.";
  return `${cameraSentence} ${describeLocation(keepLocation, metadata)}`;
}

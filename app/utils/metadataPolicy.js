export function getMetadataPolicy({ exportTier, metadataMode }) {
  const keepCameraDate =
    exportTier === "original" && metadataMode !== "stripAll";
  return {
    keepCameraDate,
    keepLocation: keepCameraDate && metadataMode === "keepAll",
  };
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
  if (metadata && !metadata.location)
    return `${cameraSentence} This photo has no location.`;
  return `${cameraSentence} ${keepLocation ? "Includes the location." : "Location is removed."}`;
}

import { forEachSlice } from "../../app/services/forEachSlice";

/** The Blob constructor copies bytes on the calling thread, but joins Blobs without copying. */
export async function createBlob(parts) {
  const blobs = [];
  await forEachSlice(parts, (slice) => blobs.push(new Blob([slice])));
  return new Blob(blobs);
}

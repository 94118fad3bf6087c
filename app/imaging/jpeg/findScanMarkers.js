import { isRestartMarker } from "../formats/jpegSegments";

/** Job: the `markers` in a chunk of a scan and their `offsets` in the file, through the first that ends the scan. */
export function findScanMarkers(Skia, { bytes, baseOffset }) {
  "worklet";
  const markers = [];
  const offsets = [];
  let offset = bytes.indexOf(0xff);
  while (offset !== -1 && offset + 1 < bytes.length) {
    const marker = bytes[offset + 1];
    if (marker !== 0 && marker !== 0xff) {
      markers.push(marker);
      offsets.push(baseOffset + offset);
      if (!isRestartMarker(marker)) break;
    }
    offset = bytes.indexOf(0xff, offset + 1);
  }
  return {
    markers: Uint8Array.from(markers),
    offsets: Int32Array.from(offsets),
  };
}

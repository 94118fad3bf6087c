export const JpegMarker = {
  SOF0: 0xc0,
  SOF1: 0xc1,
  SOF2: 0xc2,
  DHT: 0xc4,
  RST0: 0xd0,
  RST7: 0xd7,
  SOI: 0xd8,
  EOI: 0xd9,
  SOS: 0xda,
  DQT: 0xdb,
  DRI: 0xdd,
  APP0: 0xe0,
  APP1: 0xe1,
  APP2: 0xe2,
  APP14: 0xee,
};

export function isRestartMarker(marker) {
  "worklet";
  return marker >= JpegMarker.RST0 && marker <= JpegMarker.RST7;
}

/** Offset of the next segment's 0xFF, or -1. Skips entropy-coded data, restart markers and fill bytes. */
function findNextMarker(bytes, fromOffset) {
  "worklet";
  // indexOf runs natively, which matters on Hermes: about 1 byte in 200 of a scan is 0xFF.
  let offset = bytes.indexOf(0xff, fromOffset);
  while (offset !== -1) {
    const marker = bytes[offset + 1];
    const isStandalone = marker >= JpegMarker.RST0 && marker <= JpegMarker.SOI;
    if (marker >= JpegMarker.SOF0 && marker !== 0xff && !isStandalone) break;
    offset = bytes.indexOf(0xff, offset + 1);
  }
  return offset;
}

function readSegmentsThrough(bytes, lastMarker) {
  "worklet";
  const segments = [];
  let start = findNextMarker(bytes, 2);
  while (start !== -1) {
    const marker = bytes[start + 1];
    const isEnd = marker === JpegMarker.EOI;
    const length = Math.max(2, (bytes[start + 2] << 8) | bytes[start + 3]);
    const end = start + 2 + (isEnd ? 0 : length);
    if (end > bytes.length) break;
    const dataStart = isEnd ? end : start + 4;
    segments.push({ marker, start, dataStart, dataEnd: end, end });
    if (isEnd || marker === lastMarker) break;
    start = findNextMarker(bytes, end);
  }
  return segments;
}

/**
 * Lists the header segments as `{ marker, start, dataStart, dataEnd, end }`, through the first SOS.
 * Entropy-coded data begins at that segment's `end`. A truncated file gives a list with no SOS.
 */
export function readJpegSegments(bytes) {
  "worklet";
  return readSegmentsThrough(bytes, JpegMarker.SOS);
}

/** Lists the segments of every scan, through EOI. Data after EOI (a video, a gain map) is not visited. */
export function readAllJpegSegments(bytes) {
  "worklet";
  return readSegmentsThrough(bytes, JpegMarker.EOI);
}

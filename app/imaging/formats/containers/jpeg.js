import { readFrame } from "../../jpeg/readFrame";
import { concatBytes, getPayload, matchesAscii, readUint } from "../bytes";
import {
  JpegMarker,
  readAllJpegSegments,
  readJpegSegments,
} from "../jpegSegments";

/** The marker and leading signature that identify each kind of application segment. */
export const JpegApplication = {
  Jfif: { marker: JpegMarker.APP0, signature: "JFIF\0" },
  Exif: { marker: JpegMarker.APP1, signature: "Exif\0" },
  Xmp: { marker: JpegMarker.APP1, signature: "http://ns.adobe.com/xap/1.0/\0" },
  Icc: { marker: JpegMarker.APP2, signature: "ICC_PROFILE\0" },
};

// Huffman-coded DCT frames. Arithmetic, lossless and hierarchical JPEG do not decode on every platform.
const FRAME_MARKERS = [JpegMarker.SOF0, JpegMarker.SOF1, JpegMarker.SOF2];
const COLOR_MODELS = { 1: "gray", 3: "rgb", 4: "cmyk" };

export function findApplicationSegments(bytes, segments, application) {
  return segments.filter(
    ({ marker, dataStart }) =>
      marker === application.marker &&
      matchesAscii(bytes, dataStart, application.signature),
  );
}

function readApplicationPayloads(bytes, segments, application) {
  return findApplicationSegments(bytes, segments, application).map((segment) =>
    getPayload(bytes, segment).subarray(application.signature.length),
  );
}

/** A profile is split over segments that each begin with a sequence number and the segment count. */
function joinIccPayloads(payloads) {
  if (payloads.length === 0) return null;
  const ordered = [...payloads].sort((first, second) => first[0] - second[0]);
  return concatBytes(ordered.map((payload) => payload.subarray(2)));
}

function hasEndSignature(bytes) {
  // Samsung's trailer ends with "SEFT". In a panorama it follows the scan with no EOI.
  return ["\xff\xd9", "SEFT"].some((signature) =>
    matchesAscii(bytes, bytes.length - signature.length, signature),
  );
}

function hasEnd(bytes) {
  return (
    hasEndSignature(bytes) ||
    readAllJpegSegments(bytes).at(-1).marker === JpegMarker.EOI
  );
}

/** Whether the `head` and `tail` of a JPEG say all that `readJpeg` needs, so that its scan need not be read. */
export function canSkipJpegScan(head, tail) {
  return (
    readJpegSegments(head).at(-1)?.marker === JpegMarker.SOS &&
    hasEndSignature(tail)
  );
}

export function readJpeg(bytes) {
  const segments = readJpegSegments(bytes);
  const frame = segments.find(({ marker }) => FRAME_MARKERS.includes(marker));
  if (!frame) return null;
  const frameData = getPayload(bytes, frame);
  const bitsPerSample = frameData[0];
  const colorModel = COLOR_MODELS[frameData[5]];
  if (!colorModel || bitsPerSample !== 8) return null;

  const readPayloads = (application) =>
    readApplicationPayloads(bytes, segments, application);
  return {
    width: readUint(frameData, 3, 2),
    height: readUint(frameData, 1, 2),
    colorModel,
    isComplete: segments.at(-1).marker === JpegMarker.SOS && hasEnd(bytes),
    jpegFrame: frame.marker === JpegMarker.SOF2 ? null : readFrame(bytes),
    iccBytes: joinIccPayloads(readPayloads(JpegApplication.Icc)),
    // A padding byte follows the signature. Decoders accept any value there.
    exifBytes: readPayloads(JpegApplication.Exif)[0]?.subarray(1),
    xmpBytes: readPayloads(JpegApplication.Xmp)[0],
  };
}

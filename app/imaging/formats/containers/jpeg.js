import { concatBytes, getPayload, matchesAscii, readUint } from "../bytes";
import { JpegMarker, readAllJpegSegments } from "../jpegSegments";

/** The marker and leading signature that identify each kind of application segment. */
export const JpegApplication = {
  Jfif: { marker: JpegMarker.APP0, signature: "JFIF\0" },
  Exif: { marker: JpegMarker.APP1, signature: "Exif\0" },
  Xmp: { marker: JpegMarker.APP1, signature: "http://ns.adobe.com/xap/1.0/\0" },
  Icc: { marker: JpegMarker.APP2, signature: "ICC_PROFILE\0" },
  Adobe: { marker: JpegMarker.APP14, signature: "Adobe" },
};

// Huffman-coded DCT frames. Arithmetic, lossless and hierarchical JPEG do not decode on every platform.
const FRAME_MARKERS = [JpegMarker.SOF0, JpegMarker.SOF1, JpegMarker.SOF2];
const COLOR_MODELS = { 1: "gray", 3: "rgb", 4: "cmyk" };
const ADOBE_TRANSFORM_OFFSET = 6;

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

function readComponents(frameData) {
  return Array.from({ length: frameData[5] }, (_, index) => ({
    id: frameData[6 + index * 3],
    horizontalFactor: frameData[7 + index * 3] >> 4,
    verticalFactor: frameData[7 + index * 3] & 0x0f,
  }));
}

/** Whether three components hold R, G and B in place of YCbCr, by libjpeg's rules. */
function isStoredAsRgb(components, jfifData, adobeData) {
  if (components.length !== 3 || jfifData) return false;
  if (adobeData) return adobeData[ADOBE_TRANSFORM_OFFSET] === 0;
  return String.fromCharCode(...components.map(({ id }) => id)) === "RGB";
}

function getMcuSize(components) {
  // A single component is not interleaved, so its sampling factors have no effect.
  if (components.length === 1) return { width: 8, height: 8 };
  return {
    width: 8 * Math.max(1, ...components.map((item) => item.horizontalFactor)),
    height: 8 * Math.max(1, ...components.map((item) => item.verticalFactor)),
  };
}

export function readJpeg(bytes) {
  const segments = readAllJpegSegments(bytes);
  const frame = segments.find(({ marker }) => FRAME_MARKERS.includes(marker));
  if (!frame) return null;
  const frameData = getPayload(bytes, frame);
  const components = readComponents(frameData);
  const colorModel = COLOR_MODELS[components.length];
  const bitsPerSample = frameData[0];
  if (!colorModel || bitsPerSample !== 8) return null;

  const readPayloads = (application) =>
    readApplicationPayloads(bytes, segments, application);
  const [jfifData] = readPayloads(JpegApplication.Jfif);
  const [adobeData] = readPayloads(JpegApplication.Adobe);
  const scans = segments.filter(({ marker }) => marker === JpegMarker.SOS);
  const hasCroppableBlocks =
    frame.marker !== JpegMarker.SOF2 &&
    scans.length === 1 &&
    colorModel !== "cmyk" &&
    !isStoredAsRgb(components, jfifData, adobeData);
  // Samsung's panoramas omit EOI and go straight on to a trailer that ends with "SEFT".
  const hasEnd =
    segments[segments.length - 1].marker === JpegMarker.EOI ||
    matchesAscii(bytes, bytes.length - 4, "SEFT");

  return {
    width: readUint(frameData, 3, 2),
    height: readUint(frameData, 1, 2),
    colorModel,
    isComplete: scans.length > 0 && hasEnd,
    mcuSize: hasCroppableBlocks ? getMcuSize(components) : null,
    iccBytes: joinIccPayloads(readPayloads(JpegApplication.Icc)),
    // A padding byte follows the signature. Decoders accept any value there.
    exifBytes: readPayloads(JpegApplication.Exif)[0]?.subarray(1),
    xmpBytes: readPayloads(JpegApplication.Xmp)[0],
  };
}

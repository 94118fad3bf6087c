import { AppError, ErrorCode } from "../../utils/errors";
import { orientSize } from "../decode/orientation";
import { readExifValues } from "../metadata/readExifValues";
import { readMetadata } from "../metadata/readMetadata";
import {
  isConvertedByDecoder,
  readColorProfile,
} from "./color/readColorProfile";
import { assertPixelLimit } from "./photoLimits";
import { readContainer } from "./readContainer";

const ORIENTATIONS = [1, 2, 3, 4, 5, 6, 7, 8];
// Orientations that put the stored origin at the right or the bottom of the upright image.
const ORIGIN_AT_RIGHT = [2, 3, 6, 7];
const ORIGIN_AT_BOTTOM = [3, 4, 7, 8];

/** Where a JPEG's MCU boundaries fall in upright pixels: at offset + n × step on each axis. */
function getBlockGrid({ mcuWidth, mcuHeight }, uprightSize, orientation) {
  const step = orientSize({ width: mcuWidth, height: mcuHeight }, orientation);
  return {
    stepX: step.width,
    stepY: step.height,
    offsetX: ORIGIN_AT_RIGHT.includes(orientation)
      ? uprightSize.width % step.width
      : 0,
    offsetY: ORIGIN_AT_BOTTOM.includes(orientation)
      ? uprightSize.height % step.height
      : 0,
  };
}

function getOrientation(container, exifValues) {
  // In HEIF the container's own transforms decide, and the EXIF tag is only a copy.
  const orientation = container.orientation ?? exifValues.Orientation;
  return ORIENTATIONS.includes(orientation) ? orientation : 1;
}

/**
 * Describes an encoded image without decoding it. `width` and `height` are upright.
 * Throws PhotoTooLarge past the pixel limit, and PhotoUnreadable for an unknown or truncated file.
 */
export function probeImage(bytes) {
  const container = readContainer(bytes);
  assertPixelLimit(container);
  const { format, hasAlpha, colorModel } = container;
  if (!container.isComplete) {
    throw new AppError(
      ErrorCode.PhotoUnreadable,
      `Image data is truncated: format=${format}, byteLength=${bytes.length}`,
    );
  }
  const exifValues = readExifValues(container.exifBytes);
  const orientation = getOrientation(container, exifValues);
  const size = orientSize(container, orientation);
  const needsDecoderConversion = isConvertedByDecoder(container);
  // Copied blocks leave the profile behind, and with it the decoder's color conversion.
  const jpegFrame = needsDecoderConversion
    ? null
    : (container.jpegFrame ?? null);
  return {
    format,
    ...size,
    orientation,
    hasAlpha,
    colorModel,
    jpegFrame,
    blockGrid: jpegFrame ? getBlockGrid(jpegFrame, size, orientation) : null,
    colorProfile: readColorProfile(container),
    needsDecoderConversion,
    isUntaggedCmyk: colorModel === "cmyk" && !container.iccBytes,
    metadata: readMetadata(exifValues, container.xmpBytes),
  };
}

import { readUintLittleEndian } from "../bytes";

const SCREEN_HEADER_LENGTH = 13;
const IMAGE_DESCRIPTOR_LENGTH = 10;
const EXTENSION_INTRODUCER = 0x21;
const GRAPHIC_CONTROL_LABEL = 0xf9;
const IMAGE_SEPARATOR = 0x2c;

function getColorTableLength(flags) {
  const hasColorTable = flags & 0x80;
  return hasColorTable ? 3 * 2 ** ((flags & 0x07) + 1) : 0;
}

/** The offset after a run of length-prefixed sub-blocks; past `bytes.length` when it has no terminator. */
function skipSubBlocks(bytes, startOffset) {
  let offset = startOffset;
  while (offset < bytes.length && bytes[offset] !== 0) {
    offset += bytes[offset] + 1;
  }
  return offset + 1;
}

/** Describes the first frame, which is the only one that the app uses. */
export function readGif(bytes) {
  const width = readUintLittleEndian(bytes, 6, 2);
  const height = readUintLittleEndian(bytes, 8, 2);
  let offset = SCREEN_HEADER_LENGTH + getColorTableLength(bytes[10]);
  let hasTransparentIndex = false;
  while (bytes[offset] === EXTENSION_INTRODUCER) {
    if (bytes[offset + 1] === GRAPHIC_CONTROL_LABEL) {
      hasTransparentIndex = Boolean(bytes[offset + 3] & 1);
    }
    offset = skipSubBlocks(bytes, offset + 2);
  }
  if (bytes[offset] !== IMAGE_SEPARATOR) return null;

  const coversScreen =
    readUintLittleEndian(bytes, offset + 5, 2) >= width &&
    readUintLittleEndian(bytes, offset + 7, 2) >= height;
  const codeSizeOffset =
    offset + IMAGE_DESCRIPTOR_LENGTH + getColorTableLength(bytes[offset + 9]);
  return {
    width,
    height,
    hasAlpha: hasTransparentIndex || !coversScreen,
    isComplete: skipSubBlocks(bytes, codeSizeOffset + 1) <= bytes.length,
  };
}

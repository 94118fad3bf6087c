import { splitGraphemes } from "unicode-segmenter/grapheme";
import { MAX_WATERMARK_LENGTH } from "./session";

/** One line of at most MAX_WATERMARK_LENGTH graphemes, so that an emoji or an accent is never split. */
export function limitWatermarkText(text) {
  const singleLine = text.replace(/[\r\n\t\u2028\u2029]+/g, " ");
  return [...splitGraphemes(singleLine)]
    .slice(0, MAX_WATERMARK_LENGTH)
    .join("");
}

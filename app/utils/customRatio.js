import { findGreatestCommonDivisor } from "./math";

export const MAX_CUSTOM_RATIO = 20;
// Up to two decimals, with the point or the comma that the user's keypad has.
const TERM_PATTERN = /^\d{1,5}([.,]\d{0,2})?$/;

function parseHundredths(text) {
  return TERM_PATTERN.test(text.trim())
    ? Math.round(Number(text.replace(",", ".")) * 100)
    : 0;
}

/** The typed ratio in lowest whole terms, or null if it is not two positive numbers within the limit. */
export function parseCustomRatio(widthText, heightText) {
  const width = parseHundredths(widthText);
  const height = parseHundredths(heightText);
  const shortTerm = Math.min(width, height);
  if (shortTerm === 0 || Math.max(width, height) > shortTerm * MAX_CUSTOM_RATIO)
    return null;
  const divisor = findGreatestCommonDivisor(width, height);
  return { ratioW: width / divisor, ratioH: height / divisor };
}

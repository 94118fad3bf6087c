// CanvasKit has no system fonts. These stand in for a phone's, in order of preference.
const FALLBACK_PATTERNS = {
  NotoColorEmoji_400Regular:
    /(?![©®™])\p{Extended_Pictographic}|\p{Regional_Indicator}|\u20e3/u,
  NotoSans_400Regular: /[^\u0020-\u007e©À-ÿ]/u,
  NotoSansArabic_400Regular: /\p{Script=Arabic}/u,
  NotoSansHebrew_400Regular: /\p{Script=Hebrew}/u,
  NotoSansThai_400Regular: /\p{Script=Thai}/u,
  // Also covers kana, arrows, geometric shapes and full-width punctuation.
  NotoSansSC_400Regular:
    /[\p{Script=Han}\u2190-\u27bf\u3000-\u30ff\uff00-\uffef]/u,
  NotoSansKR_400Regular: /\p{Script=Hangul}/u,
};

/** Lists only the families that `text` needs, because the files are up to 25 MB each. */
export function listFallbackFamilies(text) {
  return Object.keys(FALLBACK_PATTERNS).filter((family) =>
    FALLBACK_PATTERNS[family].test(text),
  );
}

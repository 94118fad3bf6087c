const PLAIN_FAMILY = "InstrumentSans_500Medium";

/**
 * `family` is a key of FONT_ASSETS. `scale` evens out the typefaces' letter heights.
 * `secondLineFamily` differs where `family` is illegible at the second line's size.
 */
export const WATERMARK_FONTS = [
  {
    id: "sans",
    name: "Sans",
    family: "InstrumentSans_600SemiBold",
    secondLineFamily: PLAIN_FAMILY,
    scale: 1,
  },
  {
    id: "serif",
    name: "Serif",
    family: "DMSerifDisplay_400Regular",
    secondLineFamily: "DMSerifDisplay_400Regular",
    scale: 1.05,
  },
  {
    id: "mono",
    name: "Mono",
    family: "DMMono_500Medium",
    secondLineFamily: "DMMono_500Medium",
    scale: 1,
  },
  {
    id: "script",
    name: "Signature",
    family: "Allura_400Regular",
    secondLineFamily: PLAIN_FAMILY,
    scale: 1.4,
  },
];

export function findWatermarkFont(fontId) {
  "worklet";
  return WATERMARK_FONTS.find((font) => font.id === fontId);
}

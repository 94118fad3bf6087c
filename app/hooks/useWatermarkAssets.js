import { useFontSet } from "./useFontSet";
import { useLogoImage } from "./useLogoImage";

/** `picture` with the fonts and the logo that `watermark` and the caption need, as they load. */
export function useWatermarkAssets(picture, watermark) {
  const fontSet = useFontSet(watermark, picture?.metadata);
  const logoImage = useLogoImage(watermark.enabled ? watermark.logoPath : null);
  return picture && { ...picture, fontSet, logoImage };
}

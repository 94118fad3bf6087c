import { AppError, ErrorCode } from "../../utils/errors";
import { isWatermarkActive } from "../../utils/session";
import { loadFontFiles } from "../render/fontSet";

export async function readLogoBytes(files, logoPath) {
  try {
    return await files.readBytes(logoPath);
  } catch (cause) {
    throw new AppError(
      ErrorCode.LogoMissing,
      `Cannot read logoPath=${logoPath}`,
      { cause },
    );
  }
}

/** The files that the session's watermark and caption are drawn from. */
export async function loadOverlayAssets({ files, fonts }, session, metadata) {
  const { watermark } = session;
  const hasLogo = isWatermarkActive(watermark) && watermark.logoPath !== null;
  return {
    fontFiles: await loadFontFiles(fonts, session, metadata),
    logoBytes: hasLogo ? await readLogoBytes(files, watermark.logoPath) : null,
  };
}

import { buildIccProfile } from "./buildIccProfile";
import { getCicpColorSpace, isHdrCicp } from "./cicp";
import {
  exceedsSrgbGamut,
  getMatrixToLinearSrgb,
  isPlausibleGamut,
  isSrgbGamut,
} from "./gamuts";
import { parseIccProfile } from "./parseIccProfile";
import {
  isPlausibleTransfer,
  isSrgbTransfer,
  SRGB_TRANSFER,
} from "./transferCurves";

/** The container's ICC profile, unless it is for another color model, in which case viewers ignore it. */
function readApplicableIccProfile({ iccBytes, colorModel }) {
  const profile = iccBytes && parseIccProfile(iccBytes);
  if (!profile) return null;
  const isApplicable =
    profile.colorModel === colorModel ||
    (profile.colorModel === "rgb" && colorModel === "gray");
  return isApplicable ? profile : null;
}

function findColorSpace(container) {
  if (container.colorModel === "cmyk") return null;
  const iccProfile = readApplicableIccProfile(container);
  // An ICC curve cannot describe PQ or HLG, so for these the CICP codes decide.
  const hdrCicp = [container.cicp, iccProfile?.cicp].find(isHdrCicp);
  if (hdrCicp) return getCicpColorSpace(hdrCicp);
  if (!iccProfile) return container.cicp && getCicpColorSpace(container.cicp);

  const { transfer, toXyz, bytes } = iccProfile;
  const isUsable =
    transfer &&
    toXyz &&
    isPlausibleTransfer(transfer) &&
    isPlausibleGamut(getMatrixToLinearSrgb(toXyz));
  return isUsable ? { transfer, toXyz, iccBytes: bytes } : null;
}

function getIccBytes(colorSpace) {
  // A copy, so that the result does not hold on to the whole file's buffer.
  return colorSpace.iccBytes
    ? new Uint8Array(colorSpace.iccBytes)
    : buildIccProfile(colorSpace);
}

/**
 * Describes what the decoded values of a `readContainer` result mean. Null means sRGB: the image is
 * untagged, tagged sRGB, has a damaged profile, or is converted by the decoder. Otherwise:
 * - `transfer`, `hasSrgbTransfer`: the curve to linear light (see transferCurves.js)
 * - `toLinearSrgb`: a row-major 3×3 matrix for linear values
 * - `isWideGamut`, `iccBytes`: whether an Original export keeps the values, and the profile to embed if so
 */
export function readColorProfile(container) {
  const colorSpace = findColorSpace(container);
  if (!colorSpace) return null;
  const toLinearSrgb = getMatrixToLinearSrgb(colorSpace.toXyz);
  const hasSrgbTransfer = isSrgbTransfer(colorSpace.transfer);
  if (hasSrgbTransfer && isSrgbGamut(toLinearSrgb)) return null;
  // HDR values cannot be kept in an 8-bit export, so they are always converted.
  const isWideGamut = !colorSpace.isHdr && exceedsSrgbGamut(toLinearSrgb);
  return {
    transfer: hasSrgbTransfer ? SRGB_TRANSFER : colorSpace.transfer,
    hasSrgbTransfer,
    toLinearSrgb,
    isWideGamut,
    iccBytes: isWideGamut ? getIccBytes(colorSpace) : null,
  };
}

/** CMYK and lookup-table profiles have no matrix form. Decoders, Skia's included, convert these to sRGB. */
export function isConvertedByDecoder(container) {
  if (container.colorModel === "cmyk") return true;
  const hasLookupTable = readApplicableIccProfile(container)?.hasLookupTable;
  return Boolean(hasLookupTable) && !findColorSpace(container);
}

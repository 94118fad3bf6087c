// CICP (ITU-T H.273) names a color space by two codes. HEIF stores them as nclx, and PNG as cICP.
import { BT2020_TO_XYZ, DISPLAY_P3_TO_XYZ, SRGB_TO_XYZ } from "./gamuts";
import { createGammaTransfer, SRGB_TRANSFER } from "./transferCurves";

const SRGB_GAMUT = { name: "sRGB", toXyz: SRGB_TO_XYZ };
const GAMUTS = {
  9: { name: "BT.2020", toXyz: BT2020_TO_XYZ },
  12: { name: "Display P3", toXyz: DISPLAY_P3_TO_XYZ },
};

// The codes not listed are sRGB, unspecified, or a video curve that viewers show as sRGB.
const SDR_TRANSFERS = {
  4: createGammaTransfer(2.2),
  5: createGammaTransfer(2.8),
  8: createGammaTransfer(1),
};

// Tone curves from PQ (16) and HLG (18) to SDR. They put mid gray (signal 0.38) at about 0.15 and
// diffuse white (0.58 in PQ, 0.75 in HLG) at about 0.75. Much brighter highlights clip.
const HDR_TRANSFERS = {
  16: { ...createGammaTransfer(3.8), a: 1 / 0.62 },
  18: { ...createGammaTransfer(2.4), a: 1 / 0.85 },
};

export function isHdrCicp(cicp) {
  return HDR_TRANSFERS[cicp?.transferCode] !== undefined;
}

/** Returns `{ name, toXyz, transfer, isHdr }`. */
export function getCicpColorSpace(cicp) {
  const { primariesCode, transferCode } = cicp;
  const transfer = HDR_TRANSFERS[transferCode] ?? SDR_TRANSFERS[transferCode];
  return {
    ...(GAMUTS[primariesCode] ?? SRGB_GAMUT),
    transfer: transfer ?? SRGB_TRANSFER,
    isHdr: isHdrCicp(cicp),
  };
}

export const TIER_NAMES = {
  original: "Original full size",
  social: "Social optimized",
};

export const FORMAT_NAMES = { jpeg: "JPEG", png: "PNG" };

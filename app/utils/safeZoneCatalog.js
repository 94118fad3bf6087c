const STORIES = { margins: { top: 269, bottom: 384, left: 65, right: 65 } };

/**
 * What each platform covers or trims, in pixels of the preset's target size.
 * docs/presets.md gives the sources. Avatar presets need no entry: they are all cut to a circle.
 *
 * margins: the band along each edge that is under controls, or that some screens trim
 * avatar:  the circle drawn over a banner's bottom left
 * badge:   the duration drawn over a thumbnail's bottom right
 */
export const SAFE_ZONE_CATALOG = {
  "instagram-story": STORIES,
  "facebook-story": STORIES,
  "instagram-reel": { margins: { top: 269, bottom: 672, left: 65, right: 65 } },
  "youtube-shorts": {
    margins: { top: 576, bottom: 1344, left: 96, right: 384 },
  },
  "tiktok-post": { margins: { top: 130, bottom: 484, left: 44, right: 140 } },
  "pinterest-tall": {
    margins: { top: 270, bottom: 790, left: 65, right: 195 },
  },
  "snapchat-story": { margins: { top: 310, bottom: 310 } },
  "whatsapp-status": { margins: { top: 250, bottom: 250 } },

  "youtube-thumbnail": { badge: { x: 3348, y: 1884, width: 414, height: 198 } },

  "youtube-banner": {
    margins: { top: 508.5, bottom: 508.5, left: 507, right: 507 },
  },
  "x-header": {
    margins: { top: 60, bottom: 60 },
    avatar: { x: 52, y: 346, width: 358, height: 358 },
  },
  "linkedin-cover": {
    margins: { left: 192, right: 192 },
    avatar: { x: 60, y: 180, width: 390, height: 390 },
  },
  "facebook-cover": {
    margins: { left: 47.5, right: 47.5 },
    avatar: { x: 71, y: 219, width: 196, height: 196 },
  },
  "bluesky-banner": {
    margins: { left: 100, right: 100 },
    avatar: { x: 133, y: 347, width: 314, height: 314 },
  },
};

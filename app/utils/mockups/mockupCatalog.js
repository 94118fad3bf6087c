/**
 * The mockups of each Preview tab, in chip order. docs/presets.md gives the sources.
 *
 * template:   selects the layout function and the drawing
 * presetId:   the size that the platform recommends here; it also supplies the safe zones
 * ratioRange: the [min, max] width/height that a feed or board shows uncropped
 * Lengths are points on a screen 390 pt wide.
 */
export const MOCKUPS_BY_TAB = {
  Profile: [
    {
      id: "instagram-grid",
      label: "Instagram",
      template: "grid",
      presetId: "instagram-tall",
    },
    {
      id: "tiktok-grid",
      label: "TikTok",
      template: "centeredGrid",
      presetId: "tiktok-post",
    },
    {
      id: "x-header",
      label: "X",
      template: "header",
      presetId: "x-header",
      bannerHeight: 130,
    },
    {
      id: "linkedin-header",
      label: "LinkedIn",
      template: "header",
      presetId: "linkedin-cover",
      bannerHeight: 97.5,
    },
    {
      id: "facebook-header",
      label: "Facebook",
      template: "header",
      presetId: "facebook-cover",
      bannerHeight: 162.5,
    },
    {
      id: "bluesky-header",
      label: "Bluesky",
      template: "header",
      presetId: "bluesky-banner",
      bannerHeight: 150,
    },
    {
      id: "youtube-channel",
      label: "YouTube",
      template: "channel",
      presetId: "youtube-banner",
    },
  ],
  Feed: [
    {
      id: "instagram-feed",
      label: "Instagram",
      template: "fullWidthFeed",
      presetId: "instagram-portrait",
      ratioRange: [3 / 4, 1.91],
    },
    {
      id: "x-feed",
      label: "X",
      template: "gutterFeed",
      presetId: "x-post",
      ratioRange: [3 / 4, 2],
    },
    {
      id: "facebook-feed",
      label: "Facebook",
      template: "fullWidthFeed",
      presetId: "facebook-portrait",
      ratioRange: [4 / 5, 3],
    },
    {
      id: "linkedin-feed",
      label: "LinkedIn",
      template: "fullWidthFeed",
      presetId: "linkedin-portrait",
      ratioRange: [4 / 5, 3],
    },
    {
      id: "threads-feed",
      label: "Threads",
      template: "gutterFeed",
      presetId: "threads-portrait",
      ratioRange: [9 / 16, 10],
    },
    {
      id: "bluesky-feed",
      label: "Bluesky",
      template: "gutterFeed",
      presetId: "bluesky-post",
      ratioRange: [1 / 2, Infinity],
    },
  ],
  Immersive: [
    {
      id: "stories",
      label: "Stories",
      template: "story",
      presetId: "instagram-story",
    },
    {
      id: "reels",
      label: "Reels",
      template: "reel",
      presetId: "instagram-reel",
    },
    {
      id: "tiktok",
      label: "TikTok",
      template: "reel",
      presetId: "tiktok-post",
      isAvatarOnRail: true,
    },
    {
      id: "shorts",
      label: "Shorts",
      template: "reel",
      presetId: "youtube-shorts",
    },
  ],
  Masonry: [
    {
      id: "pinterest-masonry",
      label: "Pinterest",
      template: "masonry",
      presetId: "pinterest-pin",
      ratioRange: [2 / 3, Infinity],
    },
  ],
  Watch: [
    {
      id: "youtube-watch",
      label: "YouTube",
      template: "watch",
      presetId: "youtube-thumbnail",
    },
  ],
};

const MOCKUPS = Object.values(MOCKUPS_BY_TAB).flat();

export function findMockup(mockupId) {
  return MOCKUPS.find((mockup) => mockup.id === mockupId);
}

/**
 * The mockups of each Preview tab, in chip order. docs/presets.md gives the sources.
 *
 * template:   selects the layout function and the drawing
 * presetId:   the size that the platform recommends here; it also supplies the safe zones
 * ratioRange: the [min, max] width/height that a feed or board shows uncropped
 * actionRow:  the center x of each icon under a post
 * actionRail: the icons down the right edge, top first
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
      actionRow: { heart: 26, comment: 70, send: 114, bookmark: 365 },
      ratioRange: [3 / 4, 1.91],
    },
    {
      id: "x-feed",
      label: "X",
      template: "gutterFeed",
      presetId: "x-post",
      actionRow: {
        comment: 75,
        repost: 151,
        heart: 227,
        bookmark: 330,
        upload: 365,
      },
      ratioRange: [3 / 4, 2],
    },
    {
      id: "facebook-feed",
      label: "Facebook",
      template: "fullWidthFeed",
      presetId: "facebook-portrait",
      actionRow: { thumb: 65, comment: 195, forward: 325 },
      ratioRange: [4 / 5, 3],
    },
    {
      id: "linkedin-feed",
      label: "LinkedIn",
      template: "fullWidthFeed",
      presetId: "linkedin-portrait",
      actionRow: { thumb: 49, comment: 146, repost: 244, send: 341 },
      ratioRange: [4 / 5, 3],
    },
    {
      id: "threads-feed",
      label: "Threads",
      template: "gutterFeed",
      presetId: "threads-portrait",
      actionRow: { heart: 75, comment: 123, repost: 171, send: 219 },
      ratioRange: [9 / 16, 10],
    },
    {
      id: "bluesky-feed",
      label: "Bluesky",
      template: "gutterFeed",
      presetId: "bluesky-post",
      actionRow: {
        comment: 75,
        repost: 145,
        heart: 215,
        bookmark: 295,
        upload: 330,
        more: 365,
      },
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
      actionRail: ["heart", "comment", "repost", "send"],
    },
    {
      id: "tiktok",
      label: "TikTok",
      template: "reel",
      presetId: "tiktok-post",
      actionRail: ["heart", "comment", "bookmark", "forward"],
      isAvatarOnRail: true,
    },
    {
      id: "shorts",
      label: "Shorts",
      template: "reel",
      presetId: "youtube-shorts",
      actionRail: ["thumb", "comment", "forward", "repost"],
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

// Platforms do not say whether "MB" is decimal or binary; the decimal value is under both.
const MB = 1_000_000;

/**
 * The platforms' image sizes in display order. docs/presets.md gives the sources.
 * Row: [id, name, kind, targetWidth, targetHeight, maxBytes (null when none is published)].
 * Ids are stored on users' devices: never rename or remove one.
 */
export const PRESET_CATALOG = {
  Instagram: [
    ["instagram-portrait", "Portrait", "post", 1080, 1350, 8 * MB],
    ["instagram-tall", "Tall", "post", 1080, 1440, 8 * MB],
    ["instagram-square", "Square", "post", 1080, 1080, 8 * MB],
    ["instagram-landscape", "Landscape", "post", 1080, 566, 8 * MB],
    ["instagram-story", "Story", "story", 1080, 1920, null],
    ["instagram-reel", "Reel", "story", 1080, 1920, null],
    ["instagram-avatar", "Avatar", "avatar", 320, 320, null],
  ],
  YouTube: [
    ["youtube-thumbnail", "Thumbnail", "thumbnail", 3840, 2160, 2 * MB],
    ["youtube-shorts", "Shorts", "story", 2160, 3840, 50 * MB],
    ["youtube-banner", "Banner", "banner", 2560, 1440, 6 * MB],
    ["youtube-avatar", "Avatar", "avatar", 800, 800, 15 * MB],
  ],
  X: [
    ["x-post", "Post", "post", 1600, 900, 5 * MB],
    ["x-square", "Square", "post", 1080, 1080, 5 * MB],
    ["x-portrait", "Portrait", "post", 1080, 1350, 5 * MB],
    ["x-header", "Header", "banner", 1500, 500, 2 * MB],
    ["x-avatar", "Avatar", "avatar", 400, 400, 2 * MB],
  ],
  TikTok: [
    ["tiktok-post", "Post", "story", 1080, 1920, 20 * MB],
    ["tiktok-avatar", "Avatar", "avatar", 400, 400, null],
  ],
  Pinterest: [
    ["pinterest-pin", "Pin", "pin", 1000, 1500, 20 * MB],
    ["pinterest-square", "Square", "pin", 1000, 1000, 20 * MB],
    ["pinterest-tall", "Tall", "pin", 1080, 1920, 20 * MB],
  ],
  Facebook: [
    ["facebook-portrait", "Portrait", "post", 1080, 1350, null],
    ["facebook-square", "Square", "post", 1080, 1080, null],
    ["facebook-link", "Link", "post", 1200, 630, 8 * MB],
    ["facebook-story", "Story", "story", 1080, 1920, null],
    ["facebook-cover", "Cover", "banner", 851, 315, null],
    ["facebook-avatar", "Avatar", "avatar", 320, 320, null],
  ],
  LinkedIn: [
    ["linkedin-portrait", "Portrait", "post", 1080, 1350, 5 * MB],
    ["linkedin-square", "Square", "post", 1080, 1080, 5 * MB],
    ["linkedin-link", "Link", "post", 1200, 627, 5 * MB],
    ["linkedin-cover", "Cover", "banner", 1584, 396, 8 * MB],
    ["linkedin-page-cover", "Page cover", "banner", 1512, 256, 3 * MB],
    ["linkedin-avatar", "Avatar", "avatar", 400, 400, 8 * MB],
  ],
  Threads: [
    ["threads-portrait", "Portrait", "post", 1080, 1350, 8 * MB],
    ["threads-tall", "Tall", "post", 1080, 1440, 8 * MB],
  ],
  Bluesky: [
    ["bluesky-post", "Post", "post", 2000, 1500, 2 * MB],
    ["bluesky-portrait", "Portrait", "post", 1600, 2000, 2 * MB],
    ["bluesky-banner", "Banner", "banner", 1500, 500, 1 * MB],
    ["bluesky-avatar", "Avatar", "avatar", 1000, 1000, 1 * MB],
  ],
  Snapchat: [["snapchat-story", "Story", "story", 1080, 1920, 5 * MB]],
  Mastodon: [
    ["mastodon-post", "Post", "post", 1920, 1080, 16 * MB],
    ["mastodon-header", "Header", "banner", 1500, 500, 2 * MB],
    ["mastodon-avatar", "Avatar", "avatar", 400, 400, 2 * MB],
  ],
  Twitch: [
    ["twitch-offline", "Offline screen", "thumbnail", 1920, 1080, 10 * MB],
    ["twitch-banner", "Banner", "banner", 1200, 480, 10 * MB],
    ["twitch-avatar", "Avatar", "avatar", 256, 256, 10 * MB],
  ],
  WhatsApp: [
    ["whatsapp-status", "Status", "story", 1080, 1920, 5 * MB],
    ["whatsapp-avatar", "Avatar", "avatar", 640, 640, 5 * MB],
  ],
};

import {
  PRESETS,
  PRESET_GROUPS,
  findPreset,
  formatRatio,
  getPresetLabel,
  getPresetName,
} from "./presets";

// Stored sessions hold a preset id and a crop of its ratio, so neither may change once released.
const RELEASED_RATIOS = {
  "instagram-portrait": "4:5",
  "instagram-tall": "3:4",
  "instagram-square": "1:1",
  "instagram-landscape": "540:283",
  "instagram-story": "9:16",
  "instagram-reel": "9:16",
  "instagram-avatar": "1:1",
  "youtube-thumbnail": "16:9",
  "youtube-shorts": "9:16",
  "youtube-banner": "16:9",
  "youtube-avatar": "1:1",
  "x-post": "16:9",
  "x-square": "1:1",
  "x-portrait": "4:5",
  "x-header": "3:1",
  "x-avatar": "1:1",
  "tiktok-post": "9:16",
  "tiktok-avatar": "1:1",
  "pinterest-pin": "2:3",
  "pinterest-square": "1:1",
  "pinterest-tall": "9:16",
  "facebook-portrait": "4:5",
  "facebook-square": "1:1",
  "facebook-link": "40:21",
  "facebook-story": "9:16",
  "facebook-cover": "851:315",
  "facebook-avatar": "1:1",
  "linkedin-portrait": "4:5",
  "linkedin-square": "1:1",
  "linkedin-link": "400:209",
  "linkedin-cover": "4:1",
  "linkedin-page-cover": "189:32",
  "linkedin-avatar": "1:1",
  "threads-portrait": "4:5",
  "threads-tall": "3:4",
  "bluesky-post": "4:3",
  "bluesky-portrait": "4:5",
  "bluesky-banner": "3:1",
  "bluesky-avatar": "1:1",
  "snapchat-story": "9:16",
  "mastodon-post": "16:9",
  "mastodon-header": "3:1",
  "mastodon-avatar": "1:1",
  "twitch-offline": "16:9",
  "twitch-banner": "5:2",
  "twitch-avatar": "1:1",
  "whatsapp-status": "9:16",
  "whatsapp-avatar": "1:1",
};

describe("PRESETS", () => {
  test("keeps every released id at its released ratio", () => {
    const ratios = Object.fromEntries(
      PRESETS.map(({ id, ratioW, ratioH }) => [id, `${ratioW}:${ratioH}`]),
    );

    expect(ratios).toEqual(RELEASED_RATIOS);
  });

  test("has no duplicate id", () => {
    expect(new Set(PRESETS.map(({ id }) => id)).size).toBe(PRESETS.length);
  });

  test("has no duplicate name", () => {
    const names = PRESETS.map(({ id }) => getPresetName(id));

    expect(new Set(names).size).toBe(PRESETS.length);
  });

  test("is grouped by platform in display order", () => {
    expect(PRESET_GROUPS.map(({ platform }) => platform).join(" ")).toBe(
      "Instagram YouTube X TikTok Pinterest Facebook LinkedIn Threads Bluesky Snapchat Mastodon Twitch WhatsApp",
    );
  });

  test("requires Pro for banners, headers and covers only", () => {
    const banners = PRESETS.filter(({ name }) =>
      /banner|header|cover/i.test(name),
    );

    expect(PRESETS.filter(({ pro }) => pro)).toEqual(banners);
  });
});

describe("findPreset", () => {
  test("returns the preset with its size, ratio and byte limit", () => {
    expect(findPreset("bluesky-banner")).toEqual({
      id: "bluesky-banner",
      platform: "Bluesky",
      name: "Banner",
      kind: "banner",
      ratioW: 3,
      ratioH: 1,
      targetWidth: 1500,
      targetHeight: 500,
      maxBytes: 1_000_000,
      pro: true,
    });
  });

  test.each(["original", "free", "custom"])(
    "returns undefined for %s",
    (presetId) => {
      expect(findPreset(presetId)).toBeUndefined();
    },
  );
});

describe("getPresetName", () => {
  test.each([
    ["instagram-portrait", "Instagram Portrait"],
    ["original", "Original"],
    ["free", "Free"],
    ["custom", "Custom"],
  ])("names %s %s", (presetId, expected) => {
    expect(getPresetName(presetId)).toBe(expected);
  });
});

describe("getPresetLabel", () => {
  test.each([
    ["instagram-portrait", "Instagram Portrait 4:5 1080×1350"],
    ["instagram-story", "Instagram Story 9:16 1080×1920"],
    ["instagram-landscape", "Instagram Landscape 1.91:1 1080×566"],
    ["facebook-link", "Facebook Link 1.91:1 1200×630"],
    ["linkedin-link", "LinkedIn Link 1.91:1 1200×627"],
    ["facebook-cover", "Facebook Cover 2.7:1 851×315"],
  ])("labels %s %s", (presetId, expected) => {
    expect(getPresetLabel(findPreset(presetId))).toBe(expected);
  });
});

describe("formatRatio", () => {
  test("puts the 1 first in a portrait ratio with large terms", () => {
    expect(formatRatio({ ratioW: 70, ratioH: 109 })).toBe("1:1.56");
  });
});

import { PRESETS, findPreset } from "./presets";
import { SAFE_ZONE_CATALOG } from "./safeZoneCatalog";
import { getSafeArea, getSafeZones, hasSafeZones } from "./safeZones";

function getSafeAreaPixels(presetId) {
  const { targetWidth, targetHeight } = findPreset(presetId);
  const { x, y, w, h } = getSafeArea(presetId);
  return {
    x: Math.round(x * targetWidth),
    y: Math.floor(y * targetHeight + 0.01),
    width: Math.round(w * targetWidth),
    height: Math.round(h * targetHeight),
  };
}

function getOverlapArea(a, b) {
  const width = Math.min(a.x + a.w, b.x + b.w) - Math.max(a.x, b.x);
  const height = Math.min(a.y + a.h, b.y + b.h) - Math.max(a.y, b.y);
  return Math.max(width, 0) * Math.max(height, 0);
}

describe("getSafeArea", () => {
  test.each([
    ["instagram-story", { x: 65, y: 269, width: 950, height: 1267 }],
    ["instagram-reel", { x: 65, y: 269, width: 950, height: 979 }],
    ["tiktok-post", { x: 44, y: 130, width: 896, height: 1306 }],
    ["youtube-shorts", { x: 96, y: 576, width: 1680, height: 1920 }],
    ["youtube-banner", { x: 507, y: 508, width: 1546, height: 423 }],
    ["x-header", { x: 410, y: 60, width: 1090, height: 380 }],
  ])("of %s is %o in target pixels", (presetId, expected) => {
    expect(getSafeAreaPixels(presetId)).toEqual(expected);
  });

  test("of an avatar has its corners on the circle", () => {
    const { x, y } = getSafeArea("instagram-avatar");

    expect(Math.hypot(x - 0.5, y - 0.5)).toBeCloseTo(0.5);
  });

  test.each([
    "x-header",
    "linkedin-cover",
    "facebook-cover",
    "bluesky-banner",
    "youtube-thumbnail",
  ])("of %s does not overlap its obstacle", (presetId) => {
    const { safeArea, obstacles } = getSafeZones(presetId);

    expect(getOverlapArea(safeArea, obstacles[0].rect)).toBeCloseTo(0, 9);
  });

  test.each(["instagram-portrait", "original", "free", "custom"])(
    "of %s is null",
    (presetId) => {
      expect(getSafeArea(presetId)).toBeNull();
    },
  );
});

describe("hasSafeZones", () => {
  test("is true for every story and avatar preset", () => {
    const presetsWithoutZones = PRESETS.filter(
      ({ id, kind }) => ["story", "avatar"].includes(kind) && !hasSafeZones(id),
    );

    expect(presetsWithoutZones).toEqual([]);
  });

  test.each(Object.keys(SAFE_ZONE_CATALOG))(
    "is true for the catalog entry %s",
    (presetId) => {
      expect(hasSafeZones(presetId)).toBe(true);
    },
  );

  test("is false for a feed post", () => {
    expect(hasSafeZones("x-post")).toBe(false);
  });
});

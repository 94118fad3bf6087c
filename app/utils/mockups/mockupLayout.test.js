import fc from "fast-check";
import { getPresetRatio } from "../presets";
import { getSafeZones } from "../safeZones";
import { findMockup } from "../../../test/helpers/findMockup";
import { MOCKUPS_BY_TAB } from "./mockupCatalog";
import { computeMockupLayout } from "./mockupLayout";
import { SCREEN_WIDTH } from "./mockupScreen";
import { getBottom, getCenter, getRight } from "./rects";
import { normalizeRect } from "../normalizedRect";

function computeOwnLayout(mockupId) {
  const mockup = findMockup(mockupId);
  return computeMockupLayout(mockup, getPresetRatio(mockup.presetId));
}

describe("the avatar", () => {
  test("is above the left column of Instagram's grid", () => {
    const { avatarRect, mediaRect } = computeOwnLayout("instagram-grid");

    expect(getBottom(avatarRect)).toBeLessThan(mediaRect.y);
    expect(getRight(avatarRect)).toBeLessThan(getRight(mediaRect));
  });

  test("is centered above TikTok's grid", () => {
    const { avatarRect, mediaRect } = computeOwnLayout("tiktok-grid");

    expect(getBottom(avatarRect)).toBeLessThan(mediaRect.y);
    expect(getCenter(avatarRect).x).toBe(SCREEN_WIDTH / 2);
  });

  test.each([
    "x-header",
    "linkedin-header",
    "facebook-header",
    "bluesky-header",
  ])("straddles the banner's bottom edge at the left in %s", (mockupId) => {
    const { avatarRect, mediaRect } = computeOwnLayout(mockupId);

    expect(avatarRect.y).toBeLessThan(getBottom(mediaRect));
    expect(getBottom(avatarRect)).toBeGreaterThan(getBottom(mediaRect));
    expect(getRight(avatarRect)).toBeLessThan(SCREEN_WIDTH / 3);
  });

  test("is 94 pt wide, 10 pt from the left and 104 pt down Bluesky's banner", () => {
    const { avatarRect, mediaRect } = computeOwnLayout("bluesky-header");

    expect(avatarRect.width).toBeCloseTo(94, 0);
    expect(avatarRect.x).toBeCloseTo(10, 0);
    expect(avatarRect.y - mediaRect.y).toBeCloseTo(104, 0);
  });

  test("covers the part of a header that its safe zones mark", () => {
    const { avatarRect, pictureRect } = computeOwnLayout("x-header");
    const [{ rect: expected }] = getSafeZones("x-header").obstacles;

    expect(normalizeRect(avatarRect, pictureRect)).toEqual({
      x: expect.closeTo(expected.x),
      y: expect.closeTo(expected.y),
      w: expect.closeTo(expected.w),
      h: expect.closeTo(expected.h),
    });
  });

  test.each(["youtube-channel", "youtube-watch", "pinterest-masonry"])(
    "is below the picture at the left in %s",
    (mockupId) => {
      const { avatarRect, mediaRect } = computeOwnLayout(mockupId);

      expect(avatarRect.y).toBeGreaterThan(getBottom(mediaRect));
      expect(getRight(avatarRect)).toBeLessThan(getCenter(mediaRect).x);
    },
  );

  test.each(["instagram-feed", "facebook-feed", "linkedin-feed"])(
    "is above a full-width picture in %s",
    (mockupId) => {
      const { avatarRect, mediaRect } = computeOwnLayout(mockupId);

      expect(getBottom(avatarRect)).toBeLessThan(mediaRect.y);
      expect(mediaRect.width).toBe(SCREEN_WIDTH);
    },
  );

  test.each(["x-feed", "threads-feed", "bluesky-feed"])(
    "is in a gutter left of the picture in %s",
    (mockupId) => {
      const { avatarRect, mediaRect } = computeOwnLayout(mockupId);

      expect(getRight(avatarRect)).toBeLessThan(mediaRect.x);
    },
  );

  test.each([
    ["top left", "stories"],
    ["bottom left", "reels"],
    ["bottom left", "shorts"],
    ["middle right", "tiktok"],
  ])("is over the picture's %s in %s", (expected, mockupId) => {
    const { avatarRect, mediaRect } = computeOwnLayout(mockupId);
    const { x, y } = normalizeRect(avatarRect, mediaRect);
    const row = ["top", "middle", "bottom"][Math.floor(y * 3)];
    const column = ["left", "center", "right"][Math.floor(x * 3)];

    expect(`${row} ${column}`).toBe(expected);
  });
});

test("no mockup stretches a picture of any ratio", () => {
  const mockups = fc.constantFrom(...Object.values(MOCKUPS_BY_TAB).flat());
  const ratios = fc.double({ min: 0.02, max: 50, noNaN: true });

  fc.assert(
    fc.property(mockups, ratios, (mockup, ratio) => {
      const { width, height } = computeMockupLayout(mockup, ratio).pictureRect;

      expect(width / height).toBeCloseTo(ratio, 6);
    }),
  );
});

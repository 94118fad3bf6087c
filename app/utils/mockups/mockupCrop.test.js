import { findMockup } from "../../../test/helpers/findMockup";
import { MOCKUPS_BY_TAB } from "./mockupCatalog";
import { describeMockupLoss, getMockupCrop, getStripRect } from "./mockupCrop";
import { computeMockupLayout } from "./mockupLayout";

// [mockupId, picture size, visible [x, y, width, height] in the picture's pixels]
const CROP_CASES = [
  ["instagram-grid", [1080, 1350], [33.75, 0, 1012.5, 1350]],
  ["instagram-grid", [1080, 1080], [135, 0, 810, 1080]],
  ["tiktok-grid", [1080, 1920], [0, 240, 1080, 1440]],
  ["x-header", [1500, 500], [0, 0, 1500, 500]],
  ["x-header", [1500, 1500], [0, 500, 1500, 500]],
  ["linkedin-header", [1600, 900], [0, 250, 1600, 400]],
  ["facebook-header", [851, 315], [47.5, 0, 756, 315]],
  ["bluesky-header", [1500, 500], [100, 0, 1300, 500]],
  ["bluesky-header", [1500, 1500], [100, 500, 1300, 500]],
  ["youtube-channel", [2560, 1440], [507, 508.5, 1546, 423]],
  ["instagram-feed", [1080, 1350], [0, 0, 1080, 1350]],
  ["instagram-feed", [1080, 1920], [0, 240, 1080, 1440]],
  ["instagram-feed", [3000, 1000], [545, 0, 1910, 1000]],
  ["x-feed", [1500, 500], [250, 0, 1000, 500]],
  ["facebook-feed", [1080, 1920], [0, 285, 1080, 1350]],
  ["linkedin-feed", [1600, 400], [200, 0, 1200, 400]],
  ["threads-feed", [1080, 1920], [0, 0, 1080, 1920]],
  ["bluesky-feed", [1000, 3000], [0, 500, 1000, 2000]],
  ["stories", [1080, 1350], [0, 0, 1080, 1350]],
  ["reels", [1080, 1920], [0, 0, 1080, 1920]],
  ["tiktok", [1600, 900], [0, 0, 1600, 900]],
  ["shorts", [1080, 2400], [0, 240, 1080, 1920]],
  ["pinterest-masonry", [1080, 1920], [0, 0, 1080, 1620]],
  ["youtube-watch", [1080, 1350], [0, 0, 1080, 1350]],
];

describe("getMockupCrop", () => {
  test.each(CROP_CASES)(
    "%s crops a %j picture to %j",
    (mockupId, [width, height], expected) => {
      const layout = computeMockupLayout(findMockup(mockupId), width / height);

      const { x, y, w, h } = getMockupCrop(layout);

      expect([x * width, y * height, w * width, h * height]).toEqual(
        expected.map((value) => expect.closeTo(value)),
      );
    },
  );

  test("has a test case for every mockup", () => {
    const mockups = Object.values(MOCKUPS_BY_TAB).flat();

    expect(new Set(CROP_CASES.map(([mockupId]) => mockupId))).toEqual(
      new Set(mockups.map(({ id }) => id)),
    );
  });
});

describe("describeMockupLoss", () => {
  test.each([
    ["instagram-grid", 4 / 5, "Loses 3% each side."],
    ["instagram-grid", 3 / 4, "Nothing is cut off."],
    ["instagram-feed", 1080 / 566, "Nothing is cut off."],
    ["instagram-feed", 9 / 16, "Loses 13% top and bottom."],
    ["x-feed", 9 / 16, "Loses 13% top and bottom."],
    ["pinterest-masonry", 9 / 16, "Loses the bottom 16%."],
    ["youtube-channel", 16 / 9, "Loses 20% each side, 35% top and bottom."],
    [
      "bluesky-header",
      3,
      "Loses 7% each side.\nThe avatar covers the bottom left.",
    ],
    [
      "reels",
      9 / 16,
      "Nothing is cut off.\nButtons can cover the top 14%, bottom 35%.",
    ],
    [
      "reels",
      1,
      "Shown whole, between bars.\nButtons can cover the bottom 23%.",
    ],
    [
      "tiktok",
      3,
      "Shown whole, between bars.\nButtons can cover the right edge.",
    ],
    ["stories", 1, "Shown whole, between bars."],
    [
      "youtube-watch",
      16 / 9,
      "Nothing is cut off.\nThe duration covers the bottom right.",
    ],
    ["youtube-watch", 1, "Shown whole, between bars."],
  ])("in %s at ratio %d says %j", (mockupId, ratio, expected) => {
    const mockup = findMockup(mockupId);
    const layout = computeMockupLayout(mockup, ratio);

    expect(describeMockupLoss(mockup, layout)).toBe(expected);
  });
});

describe("getStripRect", () => {
  test("moves a crop into the given slide of the strip", () => {
    const crop = { x: 0.25, y: 0.1, w: 0.5, h: 0.8 };

    expect(getStripRect(crop, 2, 4)).toEqual({
      x: 0.5625,
      y: 0.1,
      w: 0.125,
      h: 0.8,
    });
  });
});

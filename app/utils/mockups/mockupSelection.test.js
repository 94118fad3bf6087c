import { createSession } from "../session";
import { findMockup } from "../../../test/helpers/findMockup";
import { MOCKUPS_BY_TAB } from "./mockupCatalog";
import {
  orderMockups,
  getSlideRatio,
  selectMockupSessions,
} from "./mockupSelection";

function createPresetSession(presetId, slideCount = 1) {
  const photo = { path: "photos/a.jpg", width: 4000, height: 3000 };
  return { ...createSession(photo), presetId, slideCount };
}

describe("orderMockups", () => {
  test.each([
    ["Immersive", "instagram-reel", "reels"],
    ["Immersive", "tiktok-post", "tiktok"],
    ["Immersive", "youtube-thumbnail", "shorts"],
    ["Immersive", "whatsapp-status", "stories"],
    ["Feed", "x-square", "x-feed"],
    ["Feed", "original", "instagram-feed"],
    ["Profile", "instagram-portrait", "instagram-grid"],
    ["Profile", "linkedin-avatar", "linkedin-header"],
    ["Profile", "youtube-banner", "youtube-channel"],
    ["Profile", "mastodon-header", "x-header"],
  ])("in %s with %s starts on %s", (tabName, presetId, expected) => {
    const session = createPresetSession(presetId);

    expect(orderMockups(MOCKUPS_BY_TAB[tabName], session)[0].id).toBe(expected);
  });
});

describe("selectMockupSessions", () => {
  const sizeSet = [
    "instagram-portrait",
    "instagram-story",
    "x-post",
    "x-header",
    "pinterest-pin",
    "x-avatar",
    "youtube-avatar",
  ].map((presetId) => createPresetSession(presetId));

  test.each([
    ["instagram-grid", "instagram-portrait"],
    ["x-feed", "x-post"],
    ["linkedin-feed", "instagram-portrait"],
    ["tiktok", "instagram-story"],
    ["bluesky-header", "x-header"],
    ["pinterest-masonry", "pinterest-pin"],
    ["youtube-watch", "x-post"],
  ])("gives %s the %s size of a set", (mockupId, expected) => {
    const sessions = selectMockupSessions(findMockup(mockupId), sizeSet);

    expect(sessions.mediaSession.presetId).toBe(expected);
  });

  test("prefers the platform's own avatar size", () => {
    const sessions = selectMockupSessions(findMockup("youtube-watch"), sizeSet);

    expect(sessions.avatarSession.presetId).toBe("youtube-avatar");
  });

  test("uses an avatar preset as the avatar only", () => {
    const session = createPresetSession("instagram-avatar");

    expect(selectMockupSessions(findMockup("x-feed"), [session])).toEqual({
      mediaSession: undefined,
      avatarSession: session,
    });
  });

  test("prefers a carousel to another post size of its platform", () => {
    const carousel = createPresetSession("instagram-square", 3);

    const sessions = selectMockupSessions(findMockup("instagram-feed"), [
      carousel,
      createPresetSession("instagram-portrait"),
    ]);

    expect(sessions.mediaSession).toBe(carousel);
  });
});

describe("getSlideRatio", () => {
  test("is the preset's ratio for a carousel", () => {
    const carousel = createPresetSession("instagram-portrait", 3);

    expect(getSlideRatio(carousel)).toBeCloseTo(4 / 5);
  });
});

import { describeEnlargement, describeSavedFiles } from "./exportSummary";
import { createSession } from "./session";
import { selectPreset } from "./sessionEdits";
import { applySizeSet } from "./sizeSets";

function createSocialSession(width, height) {
  return {
    ...selectPreset(createSession({ width, height }), "instagram-portrait"),
    exportTier: "social",
  };
}

test("a crop smaller than its preset is reported as enlarged", () => {
  expect(describeEnlargement(createSocialSession(800, 600))).toContain(
    "480×600",
  );
});

test("a crop of exactly the preset's size is not reported as enlarged", () => {
  expect(describeEnlargement(createSocialSession(1080, 1350))).toBeNull();
});

test.each([
  [["x-post"], "Instagram Portrait and X Post"],
  [["x-post", "pinterest-pin"], "3 sizes"],
])(
  "with %j also enlarged, the warning is about %s",
  (presetIds, expectedSubject) => {
    const session = applySizeSet(createSocialSession(800, 600), presetIds);
    expect(describeEnlargement(session)).toBe(
      `${expectedSubject} will be enlarged and may look soft.`,
    );
  },
);

test("the confirmation names the platform whose byte limit a file exceeds", () => {
  expect(
    describeSavedFiles([
      { presetId: "youtube-thumbnail", isOverByteLimit: true },
    ]),
  ).toBe("Saved, but the file for YouTube is over its 2 MB upload limit.");
});

import { rotateSession } from "./orientationEdits";
import { formatOutputSize } from "./outputSize";
import { createSession } from "./session";
import {
  selectCustomRatio,
  selectPadMode,
  selectPreset,
  selectSlideCount,
} from "./sessionEdits";

function createFramedSession(width, height, presetId) {
  return selectPreset(createSession({ width, height }), presetId);
}

test.each([
  [4000, 3000, "instagram-portrait", "original", "2400×3000"],
  [4032, 3024, "instagram-portrait", "original", "2416×3020"],
  [4032, 3024, "original", "original", "4032×3024"],
  [1, 1, "instagram-story", "original", "1×1"],
  [4000, 3000, "instagram-portrait", "social", "1080×1350"],
  [400, 300, "instagram-portrait", "social", "1080×1350"],
  [4000, 3000, "original", "social", "2048×1536"],
  [400, 300, "free", "social", "400×300"],
])(
  "%i×%i as %s in the %s tier saves at %s",
  (width, height, presetId, exportTier, expectedSize) => {
    expect(
      formatOutputSize({
        ...createFramedSession(width, height, presetId),
        exportTier,
      }),
    ).toBe(expectedSize);
  },
);

test("rotating the photo does not turn a locked frame", () => {
  expect(
    formatOutputSize(
      rotateSession(createFramedSession(4000, 3000, "instagram-portrait")),
    ),
  ).toBe("3000×3750");
});

test("rotating an uncropped photo swaps its sides", () => {
  expect(
    formatOutputSize(
      rotateSession(createFramedSession(4000, 3000, "original")),
    ),
  ).toBe("3000×4000");
});

test("fit uses the smallest canvas of the ratio that holds the photo", () => {
  expect(
    formatOutputSize(
      selectPadMode(
        createFramedSession(4001, 3000, "instagram-portrait"),
        "blur",
      ),
    ),
  ).toBe("4004×5005");
});

test("a custom ratio stays exact in Social", () => {
  const session = selectCustomRatio(
    createFramedSession(4000, 3000, "original"),
    { ratioW: 7, ratioH: 5 },
  );
  expect(formatOutputSize({ ...session, exportTier: "social" })).toBe(
    "2044×1460",
  );
});

test("a carousel of an unframed photo has 4:5 slides", () => {
  expect(
    formatOutputSize(
      selectSlideCount(createFramedSession(3240, 1350, "original"), 3),
    ),
  ).toBe("3 slides of 1080×1350");
});

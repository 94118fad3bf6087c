import { ErrorCode } from "./errors";
import { createSession } from "./session";
import { selectPadMode, selectPreset } from "./sessionEdits";
import { toggleExtraSize } from "./sizeSets";
import {
  assertExportAllowed,
  findProLock,
  selectAllowedTier,
} from "./tierLimits";

const phoneSession = createSession({ width: 4096, height: 3072 });
const largeSession = createSession({ width: 5472, height: 3648 });

test.each([
  ["a phone's 12 MP photo", phoneSession, null],
  ["a 20 MP photo in Social", { ...largeSession, exportTier: "social" }, null],
  [
    "a small crop of a 20 MP photo in Original",
    selectPreset(largeSession, "instagram-story"),
    "resolution",
  ],
  ["a header preset", selectPreset(phoneSession, "x-header"), "preset"],
  [
    "a header among the extra sizes",
    toggleExtraSize(phoneSession, "x-header"),
    "preset",
  ],
  ["Strip all", { ...phoneSession, metadataMode: "stripAll" }, "stripAll"],
])("finds the Pro lock of %s", (_description, session, expectedLock) => {
  expect(findProLock(session)).toBe(expectedLock);
});

test("a locked export is refused without Pro", () => {
  expect(() => assertExportAllowed(largeSession, false)).toThrow(
    expect.objectContaining({ code: ErrorCode.ProRequired }),
  );
});

test("a canvas over 120 MP is refused even with Pro", () => {
  const padded = selectPadMode(
    selectPreset(
      createSession({ width: 12000, height: 9000 }),
      "instagram-story",
    ),
    "blur",
  );
  expect(() => assertExportAllowed(padded, true)).toThrow(
    expect.objectContaining({ code: ErrorCode.CanvasTooLarge }),
  );
});

test.each([
  [false, "social"],
  [true, "original"],
])(
  "with isPro=%s a 20 MP photo starts in the %s tier",
  (isPro, expectedTier) => {
    expect(selectAllowedTier(largeSession, isPro).exportTier).toBe(
      expectedTier,
    );
  },
);

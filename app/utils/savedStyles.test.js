import {
  applyStyle,
  BUILT_IN_STYLES,
  findStyleNameError,
  getStyleSettings,
  isStyleApplied,
} from "./savedStyles";
import { createSession, DEFAULT_WATERMARK } from "./session";
import { selectPreset } from "./sessionEdits";
import { toggleExtraSize } from "./sizeSets";

const watermark = { ...DEFAULT_WATERMARK, enabled: true, text: "© Zoë" };
const session = selectPreset(
  createSession({ path: "photos/a.jpg", width: 400, height: 300 }),
  "instagram-square",
);

describe("applyStyle", () => {
  test("sets the watermark of a saved style and keeps the crop", () => {
    const style = {
      id: "a",
      name: "Signed",
      ...getStyleSettings({ ...session, watermark }),
    };
    expect(applyStyle(session, style)).toEqual({ ...session, watermark });
  });

  test("shows the whole photo when the style fits it on padding", () => {
    const style = getStyleSettings({ ...session, padMode: "blur" });
    expect(applyStyle(session, style).cropRect).toEqual({
      x: 0,
      y: 0,
      w: 1,
      h: 1,
    });
  });

  test("pads every size of a set", () => {
    const style = getStyleSettings({ ...session, padMode: "blur" });
    const { extraSizes } = applyStyle(
      toggleExtraSize(session, "x-post"),
      style,
    );
    expect(extraSizes).toMatchObject([
      { padMode: "blur", cropRect: { w: 1, h: 1 } },
    ]);
  });

  test.each(BUILT_IN_STYLES)(
    "keeps the user's watermark under $name",
    (style) => {
      expect(applyStyle({ ...session, watermark }, style).watermark).toEqual(
        watermark,
      );
    },
  );
});

test.each(BUILT_IN_STYLES)(
  "isStyleApplied recognizes $name and no other style",
  (style) => {
    const styledSession = applyStyle(session, style);
    expect(
      BUILT_IN_STYLES.filter((candidate) =>
        isStyleApplied(styledSession, candidate),
      ),
    ).toEqual([style]);
  },
);

test.each([
  ["", "Give the style a name."],
  ["studio", "There is already a style with this name."],
  ["Gallery", "There is already a style with this name."],
  ["Prints", null],
])("findStyleNameError(%j) is %j", (name, expectedError) => {
  expect(findStyleNameError(name, [{ name: "Studio" }])).toBe(expectedError);
});

import { parseDocument } from "./parseDocument";

describe("parseDocument", () => {
  test("splits the text under the title into an introduction and sections", () => {
    expect(parseDocument("# Title\n\nIntro.\n\n## First\n\nBody.\n")).toEqual({
      introduction: [{ text: "Intro.", isListItem: false }],
      sections: [
        { heading: "First", blocks: [{ text: "Body.", isListItem: false }] },
      ],
    });
  });

  test("joins the lines of a hard-wrapped paragraph", () => {
    const { introduction } = parseDocument("One\r\n  two.\r\n\r\nThree.");

    expect(introduction.map(({ text }) => text)).toEqual([
      "One two.",
      "Three.",
    ]);
  });

  test("makes a block of each list item", () => {
    expect(parseDocument("- One\n- Two").introduction).toEqual([
      { text: "One", isListItem: true },
      { text: "Two", isListItem: true },
    ]);
  });
});

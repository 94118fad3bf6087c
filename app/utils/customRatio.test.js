import { parseCustomRatio } from "./customRatio";

test.each([
  ["10", "14", { ratioW: 5, ratioH: 7 }],
  ["2.35", "1", { ratioW: 47, ratioH: 20 }],
  ["8,5", " 11 ", { ratioW: 17, ratioH: 22 }],
  ["0", "1", null],
  ["", "1", null],
  ["-3", "2", null],
  ["21", "1", null],
])("parses %j by %j as %j", (widthText, heightText, expectedRatio) => {
  expect(parseCustomRatio(widthText, heightText)).toEqual(expectedRatio);
});

import { limitWatermarkText } from "./watermarkText";

test("a joined emoji counts as one of the 80 characters", () => {
  expect(limitWatermarkText("👩‍👩‍👧".repeat(81))).toBe("👩‍👩‍👧".repeat(80));
});

test("pasted line breaks become spaces", () => {
  expect(limitWatermarkText("one\r\ntwo")).toBe("one two");
});

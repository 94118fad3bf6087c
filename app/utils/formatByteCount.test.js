import { formatByteCount } from "./formatByteCount";

test.each([
  [0, "0 KB"],
  [120, "1 KB"],
  [999_999, "1 MB"],
  [12_340_000, "12.3 MB"],
  [1_460_000_000, "1.5 GB"],
])("formatByteCount(%d) is %s", (byteCount, expected) => {
  expect(formatByteCount(byteCount)).toBe(expected);
});

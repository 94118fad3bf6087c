import { describeTags } from "./describeTags";

it.each([
  ["NIKON CORPORATION", "NIKON Z 30", "NIKON Z 30"],
  ["OLYMPUS IMAGING CORP.", "E-P3", "OLYMPUS E-P3"],
  ["samsung", "SM-S9080", "Samsung SM-S9080"],
  [undefined, "X100V", "X100V"],
  ["Sony", undefined, "Sony"],
  [undefined, undefined, null],
])("names make %s and model %s as %s", (Make, Model, expected) => {
  expect(describeTags({ Make, Model }).camera).toBe(expected);
});

it.each([
  [376, 1_000_000, "1/2660 s"],
  [4, 10, "0.4 s"],
  [30, 1, "30 s"],
])("writes an exposure of %i/%i as %s", (numerator, denominator, expected) => {
  expect(describeTags({ ExposureTime: [numerator, denominator] }).shutter).toBe(
    expected,
  );
});

it("omits the zero aperture of a manual lens", () => {
  expect(describeTags({ FNumber: [0, 1] }).aperture).toBeNull();
});

import { findSubjectCenter } from "./subjectCrop";

function createRowMap(values) {
  return { width: values.length, height: 1, values };
}

it("gives the picture's center without a map", () => {
  expect(findSubjectCenter(null, { w: 0.3, h: 0.3 })).toEqual({
    x: 0.5,
    y: 0.5,
  });
});

it("gives the picture's center for an even map", () => {
  const map = createRowMap([1, 1, 1, 1, 1]);
  expect(findSubjectCenter(map, { w: 0.3, h: 1 })).toEqual({ x: 0.5, y: 0.5 });
});

it("keeps the window inside the picture", () => {
  const map = createRowMap([1, 1, 1, 1, 9]);
  expect(findSubjectCenter(map, { w: 0.6, h: 1 }).x).toBeCloseTo(0.7);
});

it("takes the stronger of two distant subjects, not the gap between them", () => {
  const map = createRowMap([8, 1, 1, 1, 7]);
  expect(findSubjectCenter(map, { w: 0.2, h: 1 }).x).toBeCloseTo(0.1);
});

it("moves on both axes", () => {
  const map = { width: 2, height: 2, values: [1, 1, 9, 1] };
  expect(findSubjectCenter(map, { w: 0.5, h: 0.5 })).toEqual({
    x: 0.25,
    y: 0.75,
  });
});

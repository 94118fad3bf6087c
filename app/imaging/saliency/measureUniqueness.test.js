import { measureUniqueness } from "./measureUniqueness";
import { createPlane } from "./planes";

it("scores only the cell that breaks a repeating pattern", () => {
  const plane = createPlane({ width: 32, height: 24 });
  plane.values.set(plane.values.map((_, index) => index % 2));
  plane.values[300] = 5;
  const { values } = measureUniqueness([plane]);
  expect([...values.keys()].filter((index) => values[index] > 0)).toEqual([
    300,
  ]);
});

import * as fc from "fast-check";
import { range } from "es-toolkit";
import { recordEdit, redoEdit, undoEdit } from "./editHistory";

function createHistory(editCount) {
  return range(1, editCount + 1).reduce(recordEdit, {
    session: 0,
    undoStack: [],
    redoStack: [],
  });
}

function repeatStep(history, step, count) {
  return range(count).reduce(step, history);
}

test("redo is the inverse of undo", () => {
  const property = fc.property(
    fc.nat(70),
    fc.nat(70),
    (editCount, requestedCount) => {
      const history = createHistory(editCount);
      const count = Math.min(requestedCount, history.undoStack.length);
      expect(
        repeatStep(repeatStep(history, undoEdit, count), redoEdit, count),
      ).toEqual(history);
    },
  );
  fc.assert(property, { seed: 50 });
});

test("undo goes back 50 steps at most", () => {
  expect(repeatStep(createHistory(60), undoEdit, 60).session).toBe(10);
});

test("an edit after an undo leaves nothing to redo", () => {
  expect(redoEdit(recordEdit(undoEdit(createHistory(2)), 9)).session).toBe(9);
});

import { getCropBox } from "./cropGeometry";
import { createSession } from "./session";
import { selectPreset } from "./sessionEdits";
import {
  applySizeSet,
  listOutputSessions,
  listPresetIds,
  toggleExtraSize,
  updateSize,
} from "./sizeSets";

const untouched = createSession({ width: 6000, height: 2000 });
const sizeSet = toggleExtraSize(
  selectPreset(untouched, "instagram-square"),
  "instagram-portrait",
);

function positionCrop(session, x) {
  return {
    ...session,
    isCropPlaced: true,
    cropRect: { ...session.cropRect, x },
  };
}

function getExtraCenterX(session) {
  return getCropBox(listOutputSessions(session)[1]).centerX;
}

test("an extra size follows the center of the crop that the user positioned", () => {
  expect(getExtraCenterX(positionCrop(sizeSet, 0.5))).toBe(4000);
});

test("an extra size that the user adjusted keeps its own crop", () => {
  const adjusted = updateSize(
    sizeSet,
    positionCrop(listOutputSessions(sizeSet)[1], 0),
  );
  expect(getExtraCenterX(positionCrop(adjusted, 0.5))).toBe(800);
});

test("choosing an extra size as the main preset does not save it twice", () => {
  expect(listPresetIds(selectPreset(sizeSet, "instagram-portrait"))).toEqual([
    "instagram-portrait",
  ]);
});

test("removing the main size promotes the first extra one", () => {
  expect(listPresetIds(toggleExtraSize(sizeSet, "instagram-square"))).toEqual([
    "instagram-portrait",
  ]);
});

test("a repeated set replaces the Original frame of an untouched photo", () => {
  expect(
    listPresetIds(applySizeSet(untouched, ["x-post", "pinterest-pin"])),
  ).toEqual(["x-post", "pinterest-pin"]);
});

test("a repeated set keeps a preset that the user chose", () => {
  const session = applySizeSet(selectPreset(untouched, "pinterest-pin"), [
    "x-post",
    "pinterest-pin",
  ]);
  expect(listPresetIds(session)).toEqual(["pinterest-pin", "x-post"]);
});

import { findSubjectCenter } from "../../utils/subjectCrop";
import { computeSaliencyMap } from "./computeSaliencyMap";

const RED = [200, 40, 30, 255];
const SKY = [150, 190, 240, 255];
const GRASS = [60, 130, 50, 255];
const SUBJECT_RADIUS = 9;
const WINDOW_LENGTH = 0.4;

function computeMap(width, height, getColor) {
  const rgbaBytes = new Uint8Array(width * height * 4);
  for (let index = 0; index < width * height; index += 1) {
    rgbaBytes.set(
      getColor(index % width, Math.floor(index / width)),
      index * 4,
    );
  }
  return computeSaliencyMap(rgbaBytes, width, height);
}

function drawSubject(centerX, centerY, getBackground) {
  return (x, y) =>
    Math.hypot(x - centerX, y - centerY) < SUBJECT_RADIUS
      ? RED
      : getBackground(x, y);
}

/** `windowCenter` is normalized, and `subjectCenter` is in pixels along an axis of 128. */
function expectSubjectInWindow(windowCenter, subjectCenter) {
  expect(Math.abs(windowCenter * 128 - subjectCenter)).toBeLessThan(
    (WINDOW_LENGTH * 128) / 2 - SUBJECT_RADIUS,
  );
}

function findCenterX(saliencyMap) {
  return findSubjectCenter(saliencyMap, { w: WINDOW_LENGTH, h: 1 }).x;
}

it.each([22, 104])(
  "keeps a subject at x=%i in front of a horizon",
  (centerX) => {
    const getColor = drawSubject(centerX, 60, (x, y) => (y < 40 ? SKY : GRASS));
    expectSubjectInWindow(findCenterX(computeMap(128, 96, getColor)), centerX);
  },
);

it.each([22, 104])(
  "keeps a subject at y=%i of a portrait picture",
  (centerY) => {
    const map = computeMap(
      96,
      128,
      drawSubject(48, centerY, () => GRASS),
    );
    expectSubjectInWindow(
      findSubjectCenter(map, { w: 1, h: WINDOW_LENGTH }).y,
      centerY,
    );
  },
);

it("stays horizontally centered on a featureless picture", () => {
  expect(findCenterX(computeMap(128, 96, () => SKY))).toBe(0.5);
});

it("ignores colors under transparent pixels", () => {
  const getColor = drawSubject(22, 48, () => SKY);
  const map = computeMap(128, 96, (x, y) => [...getColor(x, y).slice(0, 3), 0]);
  expect(findCenterX(map)).toBe(0.5);
});

it.each([
  [1, 1],
  [128, 1],
  [5, 128],
  [15, 10],
])("gives positive values for a %i×%i thumbnail", (width, height) => {
  const { values } = computeMap(
    width,
    height,
    drawSubject(0, 0, () => SKY),
  );
  expect(Math.min(...values)).toBeGreaterThan(0);
});

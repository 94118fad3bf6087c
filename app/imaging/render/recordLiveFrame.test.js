import {
  getMeanDifference,
  getPixel,
} from "../../../test/helpers/inspectImage";
import {
  listLiveObjects,
  loadNativeLikeSkia,
} from "../../../test/helpers/nativeLikeSkia";
import {
  createScene,
  drawPixels,
  EVERY_FEATURE_OPTIONS,
  expectWithin,
} from "../../../test/helpers/renderFixtures";
import { recordLiveFrame } from "./recordLiveFrame";
import { renderSession } from "./renderSession";

const FULL_VIEW = {
  frameRect: { x: 0, y: 0, width: 100, height: 125 },
  pixelRatio: 3,
  showsUncropped: false,
};
const CROP_VIEW = {
  frameRect: { x: 50, y: 50, width: 100, height: 100 },
  pixelRatio: 1,
  showsUncropped: true,
};

let Skia;
beforeEach(async () => {
  Skia = await loadNativeLikeSkia();
});

function drawFrame({ picture, session, size }, view) {
  return drawPixels(Skia, size, (canvas) => {
    canvas.scale(view.pixelRatio, view.pixelRatio);
    canvas.drawPicture(recordLiveFrame(Skia, picture, session, view));
  });
}

test("a frame shows what an export of the same pixel size holds", async () => {
  const scene = await createScene(Skia, EVERY_FEATURE_OPTIONS);
  const exported = drawPixels(Skia, scene.size, (canvas) =>
    renderSession(Skia, canvas, scene.picture, scene.session, scene.size),
  );
  expect(getMeanDifference(drawFrame(scene, FULL_VIEW), exported)).toBeLessThan(
    0.1,
  );
});

test("recording a frame leaves no other Skia object undisposed", async () => {
  const { picture, session } = await createScene(Skia, EVERY_FEATURE_OPTIONS);
  const objectsBefore = listLiveObjects(Skia);
  recordLiveFrame(Skia, picture, session, FULL_VIEW);
  expect(listLiveObjects(Skia)).toEqual([...objectsBefore, "Picture"]);
});

test("the photo outside the crop frame is dimmed", async () => {
  const scene = await createScene(Skia, {
    cropRect: { x: 0.25, y: 0.25, w: 0.5, h: 0.5 },
  });
  const pixels = drawFrame(scene, CROP_VIEW);
  expect(getPixel(pixels, 50, 100)[3]).toBe(255);
  expectWithin(getPixel(pixels, 49, 100)[3], 82, 1);
});

test("nothing is drawn outside the frame in fit mode", async () => {
  const scene = await createScene(Skia, {
    padMode: "blur",
    cropRect: { x: 0.25, y: 0.4, w: 0.5, h: 0.2 },
  });
  expect(getPixel(drawFrame(scene, CROP_VIEW), 49, 100)[3]).toBe(0);
});

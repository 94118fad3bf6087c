import * as fc from "fast-check";
import { getLockedRatio } from "./aspectRatio";
import { getSourceMatrix } from "./canvasLayout";
import { panCrop, twistCrop, zoomCrop } from "./cropGestures";
import { dragHandle } from "./cropHandles";
import { DIALS, setDialValue } from "./dialCatalog";
import { fitRectInside, roundRect } from "./math";
import {
  finishCropGesture,
  flipSession,
  rotateSession,
} from "./orientationEdits";
import { getCanvasRatio, getOutputSize, getSlideSize } from "./outputSize";
import { getPixelCrop, snapCropToPixels } from "./pixelCrop";
import { PRESETS } from "./presets";
import { createSession } from "./session";
import {
  resetCrop,
  selectPadMode,
  selectPreset,
  selectSlideCount,
} from "./sessionEdits";
import { listOutputSessions, toggleExtraSize } from "./sizeSets";

const RUN_OPTIONS = { seed: 20270108, numRuns: 400 };
const PRESET_IDS = PRESETS.map((preset) => preset.id);

function getFrameRect(session) {
  return roundRect(
    fitRectInside(getCanvasRatio(session), {
      x: 12,
      y: 12,
      width: 366,
      height: 500,
    }),
  );
}

function applyGesture(session, move) {
  return finishCropGesture(session, move(getFrameRect(session)), null);
}

function createEditArbitrary(argumentArbitrary, applyEdit) {
  return argumentArbitrary.map((argument) => ({ argument, applyEdit }));
}

const coordinate = fc.integer({ min: -600, max: 600 });
const point = fc.record({ x: coordinate, y: coordinate });
const edge = fc.constantFrom(-1, 0, 1);

const edit = fc.oneof(
  createEditArbitrary(fc.constantFrom(...PRESET_IDS), selectPreset),
  createEditArbitrary(
    fc.constantFrom("original", "free", "custom"),
    selectPreset,
  ),
  createEditArbitrary(fc.constantFrom(...PRESET_IDS), toggleExtraSize),
  createEditArbitrary(fc.constantFrom("none", "blur", "solid"), selectPadMode),
  createEditArbitrary(fc.integer({ min: 1, max: 10 }), selectSlideCount),
  createEditArbitrary(fc.integer({ min: -5, max: 5 }), rotateSession),
  createEditArbitrary(fc.constantFrom("flipH", "flipV"), flipSession),
  createEditArbitrary(fc.constant(null), resetCrop),
  createEditArbitrary(fc.integer({ min: -45, max: 45 }), (session, degrees) =>
    setDialValue(DIALS.straighten, session, degrees),
  ),
  createEditArbitrary(point, (session, offset) =>
    applyGesture(session, (frame) => panCrop(session, frame, offset)),
  ),
  createEditArbitrary(edge, (session, turns) =>
    applyGesture(session, () => twistCrop(session, turns)),
  ),
  createEditArbitrary(
    fc.tuple(point, fc.integer({ min: 1, max: 80 })),
    (session, [focalPoint, tenths]) =>
      applyGesture(session, (frame) =>
        zoomCrop(session, frame, focalPoint, tenths / 10),
      ),
  ),
  createEditArbitrary(
    fc.tuple(edge, edge, point),
    (session, [x, y, offset]) => {
      const free = selectPreset(session, "free");
      return applyGesture(
        free,
        (frame) => dragHandle(free, frame, { x, y }, offset).session,
      );
    },
  ),
);

const side = fc.oneof(
  fc.integer({ min: 1, max: 40 }),
  fc.integer({ min: 500, max: 9000 }),
);
const photo = fc.record({
  width: side,
  height: side,
  blockGrid: fc.constantFrom(
    null,
    { stepX: 16, stepY: 16, offsetX: 0, offsetY: 0 },
    { stepX: 8, stepY: 16, offsetX: 3, offsetY: 0 },
  ),
});

/** Checks `assertOutput` on every size of sessions made by random sequences of edits. */
function assertForAllOutputs(assertOutput) {
  const property = fc.property(
    photo,
    fc.array(edit, { maxLength: 14, size: "max" }),
    (source, edits) => {
      const session = edits.reduce(
        (current, { applyEdit, argument }) => applyEdit(current, argument),
        createSession(source),
      );
      listOutputSessions(session).forEach((output) => assertOutput(output));
    },
  );
  fc.assert(property, RUN_OPTIONS);
}

describe("after any sequence of gestures, turns, flips and presets", () => {
  test("all four corners of the crop lie inside the photo", () => {
    assertForAllOutputs(
      ({ cropRect: { x, y, w, h }, sourceWidth, sourceHeight, straighten }) => {
        const angle = (straighten * Math.PI) / 180;
        for (const [signX, signY] of [
          [-1, -1],
          [-1, 1],
          [1, -1],
          [1, 1],
        ]) {
          const offsetX = (signX * w * sourceWidth) / 2;
          const offsetY = (signY * h * sourceHeight) / 2;
          const cornerX =
            x +
            w / 2 +
            (offsetX * Math.cos(angle) + offsetY * Math.sin(angle)) /
              sourceWidth;
          const cornerY =
            y +
            h / 2 +
            (offsetY * Math.cos(angle) - offsetX * Math.sin(angle)) /
              sourceHeight;
          expect(
            Math.max(Math.abs(cornerX - 0.5), Math.abs(cornerY - 0.5)),
          ).toBeLessThan(0.5 + 1e-6);
        }
      },
    );
  });

  test("each saved file is within a pixel of its ratio", () => {
    assertForAllOutputs((session) => {
      const { width, height } = getSlideSize(session);
      const { ratioW, ratioH } = getLockedRatio(session) ?? {
        ratioW: width,
        ratioH: height,
      };
      const pixelError =
        Math.abs(width * ratioH - height * ratioW) / Math.max(ratioW, ratioH);
      expect(pixelError).toBeLessThanOrEqual(1);
    });
  });

  test("each saved file is a whole number of pixels, at least 1×1", () => {
    assertForAllOutputs((session) => {
      const { width, height } = getSlideSize(session);
      expect([width % 1, height % 1]).toEqual([0, 0]);
      expect(Math.min(width, height)).toBeGreaterThanOrEqual(1);
    });
  });

  test("snapping to pixels again does not move the crop", () => {
    assertForAllOutputs((session) => {
      expect(getPixelCrop(snapCropToPixels(session))).toEqual(
        getPixelCrop(session),
      );
    });
  });

  test("an unstraightened Original maps source pixels to output pixels one to one", () => {
    assertForAllOutputs((session) => {
      if (
        session.straighten !== 0 ||
        session.padMode !== "none" ||
        session.slideCount > 1
      )
        return;
      const matrix = getSourceMatrix(session, {
        x: 0,
        y: 0,
        ...getOutputSize(session),
      });
      expect(matrix.filter((value) => !Number.isInteger(value))).toEqual([]);
    });
  });
});

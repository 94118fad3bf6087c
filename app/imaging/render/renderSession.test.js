import { getMeanDifference } from "../../../test/helpers/inspectImage";
import {
  createScene,
  drawPixels,
  EVERY_FEATURE_OPTIONS,
  SKIA_VARIANTS,
} from "../../../test/helpers/renderFixtures";
import { renderSession } from "./renderSession";

test.each(SKIA_VARIANTS)(
  "on %s, dirtyRect changes no pixel inside it",
  async (_, loadSkia) => {
    const Skia = await loadSkia();
    const { picture, session, size } = await createScene(
      Skia,
      EVERY_FEATURE_OPTIONS,
    );
    const partRect = { x: 90, y: 120, width: 130, height: 110 };
    const renderPart = (dirtyRect) =>
      drawPixels(Skia, partRect, (canvas) => {
        canvas.translate(-partRect.x, -partRect.y);
        renderSession(Skia, canvas, picture, session, size, dirtyRect);
      });
    expect(getMeanDifference(renderPart(partRect), renderPart())).toBe(0);
  },
);

import { normalizeRect } from "../../utils/normalizedRect";
import { getOutputSize, getSlideSize } from "../../utils/outputSize";
import { getRelativeRect, getSizeRect } from "../rects";
import { mapOnRunner } from "../runner/mapConcurrently";
import { getTileRegion, splitIntoTiles } from "./planTiles";

/** Draws one file of `session` into `encoder`, tile by tile. Slides are rects of one canvas, so they join exactly. */
export async function renderSlide({
  runner,
  scene,
  session,
  slideIndex,
  encoder,
}) {
  const slideSize = getSlideSize(session);
  const sourceRect = getSizeRect({
    width: session.sourceWidth,
    height: session.sourceHeight,
  });
  const slideRect = { ...slideSize, x: slideIndex * slideSize.width, y: 0 };

  async function drawTile(tileRect) {
    const region = getTileRegion(session, tileRect);
    const tile = await runner.run("renderTile", {
      image: await scene.source.readRegion(region),
      picture: {
        ...scene.picture,
        region: normalizeRect(region.rect, sourceRect),
      },
      assets: scene.assets,
      session,
      size: getOutputSize(session),
      tileRect,
    });
    await encoder.writeTile(tile, getRelativeRect(tileRect, slideRect));
  }

  await mapOnRunner(
    runner,
    splitIntoTiles(slideRect, runner.runtimeCount),
    drawTile,
  );
}

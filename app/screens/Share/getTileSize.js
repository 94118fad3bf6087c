import { fitRectInside } from "../../utils/math";
import { TILE_GAP } from "./SharedPhotoGrid.styles";

const MIN_TILE_SIDE = 88;

/** A single photo is shown whole. Several are the largest squares that fit `bounds`, or scroll at the smallest size. */
export function getTileSize(bounds, photos, tileCount) {
  if (tileCount === 1) {
    const ratio = photos[0] ? photos[0].width / photos[0].height : 1;
    const { width, height } = fitRectInside(ratio, bounds);
    return { width: Math.floor(width), height: Math.floor(height) };
  }

  const getTileSide = (columnCount) =>
    Math.floor((bounds.width + TILE_GAP) / columnCount) - TILE_GAP;
  const getGridHeight = (columnCount) =>
    Math.ceil(tileCount / columnCount) * (getTileSide(columnCount) + TILE_GAP) -
    TILE_GAP;

  let columnCount = 2;
  while (
    getGridHeight(columnCount) > bounds.height &&
    getTileSide(columnCount + 1) >= MIN_TILE_SIDE
  ) {
    columnCount += 1;
  }
  return { width: getTileSide(columnCount), height: getTileSide(columnCount) };
}

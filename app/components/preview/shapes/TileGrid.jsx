import { range } from "es-toolkit";
import { G } from "react-native-svg";
import { GRID_GAP } from "../../../utils/mockups/mockupLayout";
import { getBottom } from "../../../utils/mockups/rects";
import Glyph from "./Glyph";
import PhotoPlaceholder from "./PhotoPlaceholder";
import Pill from "./Pill";

const COLUMN_COUNT = 3;
const TILE_COUNT = 9;

/** A profile's grid. `firstTile` is left open for the user's picture. */
export default function TileGrid({ firstTile, hasViewCounts = false }) {
  return range(TILE_COUNT).map((index) => {
    const column = index % COLUMN_COUNT;
    const row = Math.floor(index / COLUMN_COUNT);
    const tile = {
      ...firstTile,
      x: firstTile.x + column * (firstTile.width + GRID_GAP),
      y: firstTile.y + row * (firstTile.height + GRID_GAP),
    };
    const countY = getBottom(tile) - 14;
    const countTone = index === 0 ? "text" : "outlineStrong";
    return (
      <G key={index}>
        {index > 0 && <PhotoPlaceholder rect={tile} sceneIndex={index} />}
        {hasViewCounts && (
          <>
            <Glyph
              name="play"
              x={tile.x + 13}
              y={countY}
              size={15}
              tone={countTone}
            />
            <Pill
              x={tile.x + 24}
              y={countY}
              width={26}
              height={7}
              tone={countTone}
            />
          </>
        )}
      </G>
    );
  });
}

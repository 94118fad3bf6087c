import { sum } from "es-toolkit";
import { G } from "react-native-svg";
import { MASONRY_GAP } from "../../../utils/mockups/mockupLayout";
import { getBottom, getCenter, getRight } from "../../../utils/mockups/rects";
import Glyph from "../shapes/Glyph";
import MockTopBar from "../shapes/MockTopBar";
import PhotoPlaceholder from "../shapes/PhotoPlaceholder";
import Pill from "../shapes/Pill";

const FOOTER_HEIGHT = 40;
const LEFT_TILE_HEIGHTS = [190, 250, 200];
const RIGHT_TILE_HEIGHTS = [170, 264, 200];

function stackTiles({ x, y, width }, heights) {
  return heights.map((height, index) => ({
    x,
    y: y + sum(heights.slice(0, index)) + index * FOOTER_HEIGHT,
    width,
    height,
  }));
}

export default function MasonryTemplate({ layout }) {
  const { avatarRect, mediaRect, mediaRadius } = layout;
  const authorY = getCenter(avatarRect).y;
  const leftColumn = { ...mediaRect, y: getBottom(mediaRect) + FOOTER_HEIGHT };
  const rightColumn = { ...mediaRect, x: getRight(mediaRect) + MASONRY_GAP };
  const tiles = [
    ...stackTiles(leftColumn, LEFT_TILE_HEIGHTS),
    ...stackTiles(rightColumn, RIGHT_TILE_HEIGHTS),
  ];
  return (
    <>
      <MockTopBar icons={["plus", "comment"]} />
      <Pill
        x={getRight(avatarRect) + 7}
        y={authorY}
        width={78}
        tone="outlineStrong"
      />
      <Glyph name="more" x={getRight(mediaRect) - 14} y={authorY} size={20} />
      {tiles.map((tile, index) => (
        <G key={index}>
          <PhotoPlaceholder
            rect={tile}
            radius={mediaRadius}
            sceneIndex={index + 2}
          />
          <Pill x={tile.x + 4} y={getBottom(tile) + 17} width={92} />
          <Glyph
            name="more"
            x={getRight(tile) - 14}
            y={getBottom(tile) + 17}
            size={20}
            tone="outlineStrong"
          />
        </G>
      ))}
    </>
  );
}

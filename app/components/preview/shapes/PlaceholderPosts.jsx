import { range } from "es-toolkit";
import { G } from "react-native-svg";
import { createSquare } from "../../../utils/mockups/rects";
import AvatarPlaceholder from "./AvatarPlaceholder";
import NameBars from "./NameBars";
import PhotoPlaceholder from "./PhotoPlaceholder";

const POST_COUNT = 2;
const POST_HEIGHT = 280;
const PHOTO_HEIGHT = 210;

/** Other people's posts from `top` down. `x`, `width` and `radius` shape their photos. */
export default function PlaceholderPosts({ top, x, width, radius }) {
  return range(POST_COUNT).map((index) => (
    <G key={index} transform={`translate(0 ${top + index * POST_HEIGHT})`}>
      <AvatarPlaceholder rect={createSquare(12, 12, 40)} />
      <NameBars x={64} y={32} width={132} />
      <PhotoPlaceholder
        rect={{ x, y: 62, width, height: PHOTO_HEIGHT }}
        radius={radius}
        sceneIndex={index + 1}
      />
    </G>
  ));
}

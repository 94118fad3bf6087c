import { Rect } from "react-native-svg";
import { colors } from "../../../theme";
import {
  SCREEN_WIDTH,
  TAB_BAR_HEIGHT,
} from "../../../utils/mockups/mockupScreen";
import Divider from "./Divider";
import GlyphRow from "./GlyphRow";
import Pill from "./Pill";

const TAB_ICONS = { home: 47, search: 121, plus: 195, bell: 269, person: 343 };
const REPLY_ICONS = { heart: 312, send: 354 };

/** The platform's tab bar or, under a story, its reply field. */
export default function MockBottomBar({ top, hasReplyField }) {
  const centerY = top + 25;
  return (
    <>
      <Rect
        y={top}
        width={SCREEN_WIDTH}
        height={TAB_BAR_HEIGHT}
        fill={colors.surface}
      />
      {hasReplyField ? (
        <>
          <Pill
            x={20}
            y={centerY}
            width={264}
            height={34}
            tone="surface"
            stroke={colors.outlineStrong}
          />
          <Pill x={38} y={centerY} width={96} />
          <GlyphRow positions={REPLY_ICONS} y={centerY} />
        </>
      ) : (
        <>
          <Divider y={top} />
          <GlyphRow
            positions={TAB_ICONS}
            y={centerY}
            size={23}
            tone="outlineStrong"
          />
        </>
      )}
      <Pill x={135} y={top + 50} width={120} height={4} />
    </>
  );
}

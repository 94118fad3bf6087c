import {
  CONTENT_TOP,
  STATUS_BAR_HEIGHT,
} from "../../../utils/mockups/mockupScreen";
import Glyph from "./Glyph";
import Pill from "./Pill";

const CENTER_Y = (STATUS_BAR_HEIGHT + CONTENT_TOP) / 2;

/** `icons` names the two glyphs at the right. */
export default function MockTopBar({ icons, hasBackButton = false }) {
  return (
    <>
      {hasBackButton ? (
        <Glyph name="back" x={22} y={CENTER_Y} size={22} />
      ) : (
        <Pill x={14} y={CENTER_Y} width={92} height={14} />
      )}
      <Glyph name={icons[0]} x={323} y={CENTER_Y} size={22} />
      <Glyph name={icons[1]} x={365} y={CENTER_Y} size={22} />
    </>
  );
}

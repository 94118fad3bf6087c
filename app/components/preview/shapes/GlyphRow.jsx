import Glyph from "./Glyph";

/** `positions` maps each icon's name to its center x. Other props go to every Glyph. */
export default function GlyphRow({ positions, ...props }) {
  return Object.entries(positions).map(([name, x]) => (
    <Glyph key={name} name={name} x={x} {...props} />
  ));
}

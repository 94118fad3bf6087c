import Pill from "./Pill";

/** A placeholder name over a second, dimmer line. The pair starts at x and is centered on y. */
export default function NameBars({ x, y, width = 104 }) {
  return (
    <>
      <Pill x={x} y={y - 8} width={width} height={10} tone="outlineStrong" />
      <Pill x={x} y={y + 9} width={width * 0.62} />
    </>
  );
}

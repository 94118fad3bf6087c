import Divider from "./Divider";
import Pill from "./Pill";

const INACTIVE_TAB_LEFTS = [116, 212, 308];

/** A profile's row of text tabs, with the first one selected. */
export default function ProfileTabs({ bottom }) {
  const labelY = bottom - 19;
  return (
    <>
      <Divider y={bottom} />
      <Pill x={20} y={labelY} width={54} height={9} tone="outlineStrong" />
      <Pill x={14} y={bottom - 1} width={66} height={2.5} tone="textMuted" />
      {INACTIVE_TAB_LEFTS.map((x) => (
        <Pill key={x} x={x} y={labelY} width={54} height={9} />
      ))}
    </>
  );
}

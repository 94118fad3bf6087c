import { G } from "react-native-svg";
import Pill from "./Pill";

const COLUMN_OFFSETS = [-86, 0, 86];

/** A profile's three counts over their labels, centered on (x, y). */
export default function ProfileCounts({ x, y }) {
  return COLUMN_OFFSETS.map((offset) => (
    <G key={offset}>
      <Pill
        x={x + offset - 15}
        y={y - 9}
        width={30}
        height={12}
        tone="outlineStrong"
      />
      <Pill x={x + offset - 26} y={y + 10} width={52} />
    </G>
  ));
}

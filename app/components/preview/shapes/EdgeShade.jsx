import { useId } from "react";
import { Defs, LinearGradient, Rect, Stop } from "react-native-svg";
import { colors } from "../../../theme";

/** The darkening that full-screen viewers put behind their white controls. */
export default function EdgeShade({ rect, bottomOpacity }) {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0} stopColor={colors.background} stopOpacity={0.42} />
          <Stop offset={0.18} stopColor={colors.background} stopOpacity={0} />
          <Stop offset={0.45} stopColor={colors.background} stopOpacity={0} />
          <Stop
            offset={1}
            stopColor={colors.background}
            stopOpacity={bottomOpacity}
          />
        </LinearGradient>
      </Defs>
      <Rect {...rect} fill={`url(#${gradientId})`} />
    </>
  );
}

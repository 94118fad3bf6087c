import Svg, { Circle, Path } from "react-native-svg";
import { colors } from "../../theme";
import DuskScene from "../../components/DuskScene";

/** A whole photo, dimmed around the profile header that is being cropped from it. */
export default function ProIllustration() {
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      preserveAspectRatio="xMidYMax meet"
      viewBox="0 0 342 240"
    >
      <DuskScene id="pro" x={7} y={0} width={328} height={240} radius={14} />
      <Path d="M7 0h328v62H7zM7 172h328v68H7z" fill={colors.scrim} />
      <Path
        d="M116.3 62v110M225.7 62v110M7 98.7h328M7 135.3h328"
        stroke={colors.text}
        strokeWidth={0.5}
        opacity={0.35}
      />
      <Path
        d="M1 74V56h18M323 56h18v18M341 160v18h-18M19 178H1v-18"
        fill="none"
        stroke={colors.accent}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx={62} cy={172} r={31} fill={colors.background} />
      <DuskScene
        id="pro-avatar"
        x={35}
        y={145}
        width={54}
        height={54}
        radius={27}
      />
    </Svg>
  );
}

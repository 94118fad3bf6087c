import { Circle, G, Path } from "react-native-svg";
import { colors } from "../../../theme";

const GRID_SIZE = 40;

export default function AvatarPlaceholder({ rect }) {
  return (
    <G
      transform={`translate(${rect.x} ${rect.y}) scale(${rect.width / GRID_SIZE})`}
    >
      <Circle cx={20} cy={20} r={20} fill={colors.outline} />
      <Circle cx={20} cy={16} r={6.8} fill={colors.outlineStrong} />
      <Path
        d="M6.3 34.57C9 28.5 14 26 20 26s11 2.5 13.7 8.57a20 20 0 0 1-27.4 0z"
        fill={colors.outlineStrong}
      />
    </G>
  );
}

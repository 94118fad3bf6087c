import { Rect } from "react-native-svg";
import { colors } from "../../../theme";
import { SCREEN_WIDTH } from "../../../utils/mockups/mockupScreen";

export default function Divider({ y }) {
  return (
    <Rect y={y} width={SCREEN_WIDTH} height={0.75} fill={colors.outline} />
  );
}

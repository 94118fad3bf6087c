import { useWindowDimensions } from "react-native";

// Up to this scale, the standard layouts fit a 320 pt phone.
const MAX_STANDARD_FONT_SCALE = 1.3;

export default function useIsLargeText() {
  return useWindowDimensions().fontScale > MAX_STANDARD_FONT_SCALE;
}

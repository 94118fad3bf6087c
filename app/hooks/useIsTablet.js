import { useWindowDimensions } from "react-native";

const MIN_TABLET_SIDE = 700;

/** Goes by the window, so a tablet's narrow split view gets the phone's layout. */
export default function useIsTablet() {
  const { width, height } = useWindowDimensions();
  return Math.min(width, height) >= MIN_TABLET_SIDE;
}

import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export const THUMBNAIL_BOUNDS = { x: 0, y: 0, width: 76, height: 52 };

export default StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  thumbnail: { height: THUMBNAIL_BOUNDS.height, justifyContent: "center" },
  switch: { flex: 1 },
});

import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export const SHEET_PADDING = spacing.lg;
export const TILE_GAP = 6;

export default StyleSheet.create({
  sheet: { flex: 1 },
  tabs: { paddingHorizontal: SHEET_PADDING, paddingBottom: spacing.xs },
  content: { paddingHorizontal: SHEET_PADDING, paddingBottom: spacing.sm },
  hint: { paddingTop: spacing.xs, textAlign: "center" },
  tileRow: { gap: TILE_GAP, paddingBottom: TILE_GAP },
});

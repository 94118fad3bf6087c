import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export default StyleSheet.create({
  stack: {
    flex: 1,
    width: "100%",
    maxWidth: 480,
    maxHeight: 820,
    margin: "auto",
  },
  columns: { flex: 1, flexDirection: "row", paddingHorizontal: spacing.xl },
  scroller: { flex: 1 },
  content: {
    flexGrow: 1,
    justifyContent: "center",
    gap: spacing.xl,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
  },
  illustration: { flexGrow: 1, minHeight: 120, maxHeight: 304 },
  illustrationFill: StyleSheet.absoluteFill,
  introduction: { gap: spacing.xs },
  sidebar: { width: "44%", justifyContent: "center" },
});

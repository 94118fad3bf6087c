import { StyleSheet } from "react-native";
import { radii, sizes, spacing } from "../../theme";

export default StyleSheet.create({
  container: {
    width: "100%",
    maxWidth: sizes.contentMaxWidth,
    alignSelf: "center",
    gap: spacing.lg,
    padding: spacing.lg,
    paddingBottom: spacing.md,
  },
  header: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  count: { flex: 1, fontVariant: ["tabular-nums"] },
  bar: { height: 4, borderRadius: radii.pill },
});

import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export default StyleSheet.create({
  body: {
    flex: 1,
    justifyContent: "center",
    gap: spacing.lg,
    padding: spacing.lg,
    paddingTop: spacing.xs,
  },
  landscapeBody: { flexDirection: "row", gap: spacing.xl },
  summary: {
    width: "100%",
    maxWidth: 400,
    alignSelf: "center",
    gap: spacing.xs,
  },
  landscapeSummary: { width: "32%" },
  centeredText: { textAlign: "center" },
  action: { marginTop: spacing.md },
});

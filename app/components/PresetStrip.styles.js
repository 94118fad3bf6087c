import { StyleSheet } from "react-native";
import { spacing } from "../theme";

export default StyleSheet.create({
  fullBleed: { marginHorizontal: -spacing.lg },
  index: { gap: 0, paddingHorizontal: spacing.sm },
  indexEntry: {
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.sm,
  },
  strip: { paddingHorizontal: spacing.lg, paddingBottom: 6 },
});

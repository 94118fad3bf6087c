import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export default StyleSheet.create({
  pane: { flex: 1 },
  chips: { justifyContent: "center", paddingHorizontal: spacing.lg },
  stage: { flex: 1, marginHorizontal: spacing.lg, marginVertical: spacing.sm },
  // Out of the flow, so that the content cannot change the size that it is measured from.
  stageContent: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    justifyContent: "center",
  },
  // Tall enough for a two-line summary, so that the mockup holds still between chips.
  caption: {
    minHeight: 64,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.sm,
  },
  centeredText: { textAlign: "center" },

  widePane: {
    flex: 1,
    flexDirection: "row",
    alignSelf: "center",
    width: "100%",
    maxWidth: 920,
    paddingBottom: spacing.xs,
  },
  side: { flexGrow: 0, width: "38%", minWidth: 184, maxWidth: 320 },
  sideContent: {
    flexGrow: 1,
    justifyContent: "center",
    gap: spacing.md,
    paddingRight: spacing.md,
  },
  wrappedChips: { flexDirection: "row", flexWrap: "wrap", columnGap: 6 },
  sideCaption: { minHeight: 80, gap: spacing.xs },
});

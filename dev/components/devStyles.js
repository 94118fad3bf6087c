import { StyleSheet } from "react-native";

// Light and plain on purpose: nothing here should be mistaken for the app.
const INK = "#1C1C1E";
const BLUE = "#0A58CA";
const PAPER = "#F2F2F7";
const WHITE = "#FFFFFF";

export default StyleSheet.create({
  handle: {
    position: "absolute",
    left: "50%",
    marginLeft: -32,
    width: 64,
    height: 4,
    borderBottomLeftRadius: 4,
    borderBottomRightRadius: 4,
    backgroundColor: "#3A3A3C",
  },
  backdrop: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    padding: 16,
    backgroundColor: "rgba(0, 0, 0, 0.6)",
  },
  dialog: {
    flexGrow: 0,
    width: "100%",
    maxWidth: 420,
    borderRadius: 14,
    backgroundColor: PAPER,
  },
  dialogContent: { gap: 12, padding: 16 },
  title: { color: INK, fontSize: 18, fontWeight: "600" },
  groupTitle: { color: INK, fontSize: 14, fontWeight: "600" },
  text: { color: INK, fontSize: 14 },
  error: { color: "#B3261E", fontSize: 14 },
  row: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  button: {
    minHeight: 44,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 14,
    borderRadius: 8,
    backgroundColor: WHITE,
  },
  buttonHighlighted: { backgroundColor: BLUE },
  buttonPressed: { opacity: 0.6 },
  buttonLabel: { color: BLUE, fontSize: 14 },
  buttonLabelHighlighted: { color: WHITE },
  input: {
    minHeight: 44,
    paddingHorizontal: 12,
    borderRadius: 8,
    backgroundColor: WHITE,
    color: INK,
    fontSize: 18,
  },
  savedPhoto: { width: "100%", height: 240 },
});

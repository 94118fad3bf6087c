import { StyleSheet } from "react-native";

export default StyleSheet.create({
  tiers: { gap: 6 },
  formats: { flexDirection: "row", gap: 6 },
  format: { flex: 1 },
});

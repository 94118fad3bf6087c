import { StyleSheet } from "react-native";

export default StyleSheet.create({
  image: { flex: 1, pointerEvents: "none" },
  dimmedImage: { opacity: 0.2 },
});

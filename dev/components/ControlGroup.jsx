import { Text, View } from "react-native";
import styles from "./devStyles";

export default function ControlGroup({ title, children }) {
  return (
    <>
      <Text style={styles.groupTitle}>{title}</Text>
      <View style={styles.row}>{children}</View>
    </>
  );
}

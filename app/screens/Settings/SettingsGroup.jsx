import { View } from "react-native";
import Section from "../../components/Section";
import styles from "./SettingsGroup.styles";

export default function SettingsGroup({ title, children }) {
  return (
    <Section title={title}>
      <View style={styles.card}>{children}</View>
    </Section>
  );
}

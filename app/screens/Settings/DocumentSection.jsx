import { View } from "react-native";
import AppText from "../../components/AppText";
import styles from "./DocumentSection.styles";

export default function DocumentSection({ heading, blocks }) {
  return (
    <View style={styles.section}>
      {heading && (
        <AppText role="heading" aria-level={2} variant="heading">
          {heading}
        </AppText>
      )}
      {blocks.map(({ text, isListItem }, index) => (
        <View key={index} style={styles.block}>
          {isListItem && (
            <AppText aria-hidden tone="textMuted">
              •
            </AppText>
          )}
          <AppText selectable tone="textMuted" style={styles.text}>
            {text}
          </AppText>
        </View>
      ))}
    </View>
  );
}

import { View } from "react-native";
import AppText from "./AppText";
import styles from "./RowText.styles";

export default function RowText({ label, description, tone }) {
  return (
    <View style={styles.column}>
      <AppText variant="label" tone={tone}>
        {label}
      </AppText>
      {Boolean(description) && (
        <AppText variant="caption" tone="textMuted">
          {description}
        </AppText>
      )}
    </View>
  );
}

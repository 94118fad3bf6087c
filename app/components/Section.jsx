import { View } from "react-native";
import AppText from "./AppText";
import styles from "./Section.styles";

export default function Section({ title, style, children, ...props }) {
  return (
    <View style={[styles.section, style]} {...props}>
      <AppText
        role="heading"
        aria-level={2}
        variant="micro"
        tone="textMuted"
        style={styles.title}
      >
        {title}
      </AppText>
      {children}
    </View>
  );
}

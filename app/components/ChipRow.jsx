import { ScrollView, View } from "react-native";
import styles from "./ChipRow.styles";

/** One horizontally scrolling line of choices. `label` names the group for screen readers. */
export default function ChipRow({
  label,
  role = "radiogroup",
  style,
  contentStyle,
  children,
}) {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={[styles.scroller, style]}
      contentContainerStyle={styles.content}
    >
      <View role={role} aria-label={label} style={[styles.row, contentStyle]}>
        {children}
      </View>
    </ScrollView>
  );
}

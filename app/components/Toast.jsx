import { useEffect } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import AppText from "./AppText";
import Button from "./Button";
import styles from "./Toast.styles";

const BASE_DURATION_MS = 5000;
const DURATION_PER_CHARACTER_MS = 60;

export default function Toast({ toast, onDismiss }) {
  const insets = useSafeAreaInsets();

  useEffect(() => {
    const timeoutId = setTimeout(
      onDismiss,
      BASE_DURATION_MS + toast.message.length * DURATION_PER_CHARACTER_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [toast, onDismiss]);

  return (
    <View style={[styles.layer, { top: insets.top }]}>
      <View role="status" style={styles.toast}>
        <AppText variant="label" style={styles.message}>
          {toast.message}
        </AppText>
        <View style={styles.actions}>
          {toast.actions.map((action) => (
            <Button
              key={action.label}
              variant="link"
              isCompact
              contentStyle={styles.actionContent}
              {...action}
            />
          ))}
        </View>
      </View>
    </View>
  );
}

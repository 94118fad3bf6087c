import { ScrollView, View } from "react-native";
import { Dialog, Portal } from "react-native-paper";
import AppText from "./AppText";
import Button from "./Button";
import styles from "./Prompt.styles";

/** A dialog, shown for as long as it is mounted. Each of `actions` holds the props of one Button. */
export default function Prompt({
  title,
  message,
  actions,
  onDismiss,
  children,
}) {
  return (
    <Portal>
      <Dialog visible onDismiss={onDismiss} style={styles.dialog}>
        <ScrollView
          role="alertdialog"
          aria-label={title ?? message}
          bounces={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {title && (
            <AppText role="heading" variant="title">
              {title}
            </AppText>
          )}
          {message && (
            <AppText tone={title ? "textMuted" : "text"}>{message}</AppText>
          )}
          {children}
          <View style={styles.actions}>
            {actions.map((action) => (
              <Button
                key={action.label}
                isCompact
                style={styles.action}
                {...action}
              />
            ))}
          </View>
        </ScrollView>
      </Dialog>
    </Portal>
  );
}

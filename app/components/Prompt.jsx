import { ScrollView, useWindowDimensions, View } from "react-native";
import { Dialog, Portal } from "react-native-paper";
import AppText from "./AppText";
import Button from "./Button";
import styles from "./Prompt.styles";

const WIDTH_FRACTION = 0.88;
const MAX_WIDTH = 380;

/**
 * A dialog, shown for as long as it is mounted. Each of `actions` holds the props of one Button.
 * A text field among `children` takes `defaultValue`: the portal delivers `value` one render late,
 * so a phone would revert each keystroke and move the cursor.
 */
export default function Prompt({
  title,
  message,
  actions,
  onDismiss,
  children,
}) {
  // Not `maxWidth`: on iOS, Paper's surface is two views, and only the inner one would get it.
  const width = Math.min(
    useWindowDimensions().width * WIDTH_FRACTION,
    MAX_WIDTH,
  );

  return (
    <Portal>
      {/* A tap outside is often a double tap, or meant for the keyboard, so it does not dismiss. */}
      <Dialog
        visible
        dismissable={false}
        dismissableBackButton
        onDismiss={onDismiss}
        style={[styles.dialog, { width }]}
      >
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

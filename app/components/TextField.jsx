import { useState } from "react";
import { TextInput, View } from "react-native";
import { colors } from "../theme";
import AppText from "./AppText";
import styles from "./TextField.styles";

/** A labelled input. `hint` stands at the end of the label's line, and `error` below the input. */
export default function TextField({
  label,
  hint,
  error,
  style,
  onFocus,
  onBlur,
  ...props
}) {
  const [isFocused, setIsFocused] = useState(false);

  function handleFocus() {
    setIsFocused(true);
    onFocus?.();
  }

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <View style={[styles.field, style]}>
      <View aria-hidden style={styles.labelRow}>
        <AppText variant="caption" tone="textMuted">
          {label}
        </AppText>
        <AppText variant="caption" tone="textMuted">
          {hint}
        </AppText>
      </View>
      <TextInput
        aria-label={label}
        keyboardAppearance="dark"
        returnKeyType="done"
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.accent}
        onFocus={handleFocus}
        onBlur={handleBlur}
        style={[styles.input, isFocused && styles.focusedInput]}
        {...props}
      />
      {Boolean(error) && (
        <AppText role="alert" variant="caption" tone="danger">
          {error}
        </AppText>
      )}
    </View>
  );
}

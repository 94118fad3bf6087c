import { useState } from "react";
import { useAppStore } from "../../context/AppContext";
import {
  findStyleNameError,
  MAX_STYLE_NAME_LENGTH,
} from "../../utils/savedStyles";
import Prompt from "../Prompt";
import TextField from "../TextField";

/** Asks for a style's name. It stays open, with the typed text, until `onConfirm(name)` resolves to true. */
export default function StyleNamePrompt({
  currentName = "",
  confirmLabel,
  onConfirm,
  onDismiss,
  ...promptProps
}) {
  const savedStyles = useAppStore("styles", (state) => state.styles);
  const [text, setText] = useState(currentName);
  const [error, setError] = useState(null);

  function changeText(typedText) {
    setText(typedText);
    setError(null);
  }

  async function submitName() {
    const name = text.trim();
    const otherStyles = savedStyles.filter(
      (style) => style.name !== currentName,
    );
    const nameError = findStyleNameError(name, otherStyles);
    setError(nameError);
    if (!nameError && (await onConfirm(name))) onDismiss();
  }

  return (
    <Prompt
      actions={[
        { label: "Cancel", variant: "secondary", onPress: onDismiss },
        { label: confirmLabel, onPress: submitName },
      ]}
      onDismiss={onDismiss}
      {...promptProps}
    >
      <TextField
        autoFocus
        label="Style name"
        maxLength={MAX_STYLE_NAME_LENGTH}
        defaultValue={currentName}
        error={error}
        onChangeText={changeText}
        onSubmitEditing={submitName}
      />
    </Prompt>
  );
}

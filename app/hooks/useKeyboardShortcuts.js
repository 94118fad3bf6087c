import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { useServices, useStores } from "../context/AppContext";

/** Handles ⌘S, ⌘P, ⌘Z and ⇧⌘Z while `isEnabled`, the screen is focused and no dialog is open. */
export default function useKeyboardShortcuts({
  isEnabled,
  onSave,
  onPreview,
  onUndo,
  onRedo,
}) {
  const { keyboard } = useServices();
  const { notices } = useStores();
  const isFocused = useIsFocused();

  const handleShortcut = useEffectEvent((shortcutId) => {
    if (!isEnabled || notices.getState().dialogs.length > 0) return;
    const handlers = {
      save: onSave,
      preview: onPreview,
      undo: onUndo,
      redo: onRedo,
    };
    handlers[shortcutId]?.();
  });

  useEffect(() => {
    if (!isFocused) return undefined;
    return keyboard.subscribe((shortcutId) => handleShortcut(shortcutId));
  }, [isFocused, keyboard]);
}

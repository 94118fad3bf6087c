import { SHORTCUTS } from "../../app/utils/shortcuts";

function findShortcut(event) {
  if (!(event.metaKey || event.ctrlKey) || event.altKey) return undefined;
  const isTyping = document.activeElement.matches("input:read-write, textarea");
  return SHORTCUTS.find(
    ({ key, hasShift, yieldsToTextInput }) =>
      key === event.key.toLowerCase() &&
      hasShift === event.shiftKey &&
      !(yieldsToTextInput && isTyping),
  );
}

export function createBrowserKeyboard() {
  return {
    subscribe(listener) {
      function handleKeyDown(event) {
        const shortcut = findShortcut(event);
        if (!shortcut) return;
        event.preventDefault();
        if (!event.repeat) listener(shortcut.id);
      }

      // The capture phase, because react-native-web's TextInput stops keydown from bubbling.
      window.addEventListener("keydown", handleKeyDown, true);
      return () => window.removeEventListener("keydown", handleKeyDown, true);
    },
  };
}

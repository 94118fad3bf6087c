import { useStores } from "../context/AppContext";
import { hasUnsavedEdits } from "../stores/editorStore";

/** Returns a function that resolves to whether the open edit, if any, may be closed. */
export default function useDiscardConfirmation() {
  const { editor, notices } = useStores();

  return async function confirmDiscard() {
    if (editor.getState().saveProgress) {
      notices
        .getState()
        .showToast({ message: "Still saving. Try again in a moment." });
      return false;
    }
    if (!hasUnsavedEdits(editor.getState())) return true;
    return notices.getState().requestConfirmation({
      title: "Discard your edits?",
      message: "The changes to this photo haven't been saved.",
      confirmLabel: "Discard",
      cancelLabel: "Keep editing",
    });
  };
}

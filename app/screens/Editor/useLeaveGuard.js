import { useAppStore } from "../../context/AppContext";
import useDiscardConfirmation from "../../hooks/useDiscardConfirmation";
import useRemovalGuard from "../../hooks/useRemovalGuard";
import { hasUnsavedEdits } from "../../stores/editorStore";

/** Makes Close and Android's Back ask before they drop unsaved edits. */
export default function useLeaveGuard() {
  const confirmDiscard = useDiscardConfirmation();
  const isGuarded = useAppStore(
    "editor",
    (state) => hasUnsavedEdits(state) || state.saveProgress !== null,
  );

  useRemovalGuard(isGuarded, confirmDiscard);
}

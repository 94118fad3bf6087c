import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useAppStore } from "../../context/AppContext";
import useDiscardConfirmation from "../../hooks/useDiscardConfirmation";
import { hasUnsavedEdits } from "../../stores/editorStore";

/** Makes Close and Android's Back ask before they drop unsaved edits. */
export default function useLeaveGuard() {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();
  const isGuarded = useAppStore(
    "editor",
    (state) => hasUnsavedEdits(state) || state.saveProgress !== null,
  );

  usePreventRemove(isGuarded, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });
}

import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useAppStore, useServices, useStores } from "../context/AppContext";
import { countInboxItems } from "../stores/inboxStore";

/** Puts shared photos in the inbox and opens the Share screen above the current one, once nothing is being saved. */
export default function useIncomingShares() {
  const navigation = useNavigation();
  const { share } = useServices();
  const { inbox, notices } = useStores();
  const hasItems = useAppStore("inbox", (state) => countInboxItems(state) > 0);
  const isBatchRunning = useAppStore("batch", (state) => state.isRunning);
  const isEditorSaving = useAppStore(
    "editor",
    (state) => state.saveProgress !== null,
  );
  const isSaving = isBatchRunning || isEditorSaving;

  useEffect(
    () => share.subscribe(inbox.getState().receiveFiles),
    [share, inbox],
  );

  useEffect(() => {
    if (!hasItems) return;
    if (isSaving) {
      notices.getState().showToast({
        message: "Shared photos will open when saving finishes.",
      });
    } else {
      navigation.navigate("Share");
    }
  }, [hasItems, isSaving, navigation, notices]);
}

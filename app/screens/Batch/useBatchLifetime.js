import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useAppStore, useStores } from "../../context/AppContext";
import useRemovalGuard from "../../hooks/useRemovalGuard";
import { hasUnsavedBatchWork } from "../../stores/batchStore";

const STOP_QUESTION = {
  title: "Stop this batch?",
  message:
    "Photos that are already saved stay in your library. The rest won't be saved.",
  confirmLabel: "Stop",
  cancelLabel: "Keep saving",
};

const DISCARD_QUESTION = {
  title: "Discard this batch?",
  message: "Its crops and settings haven't been saved.",
  confirmLabel: "Discard",
  cancelLabel: "Keep editing",
};

/** Ties the batch to its screen: leaving asks about unsaved work and closes it, and an empty batch leaves. */
export default function useBatchLifetime() {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { batch, notices } = useStores();
  const hasUnsavedWork = useAppStore("batch", hasUnsavedBatchWork);
  const isEmpty = useAppStore("batch", (state) => state.items.length === 0);

  // The Share screen, which can replace a batch under it, asks its own question.
  useRemovalGuard(hasUnsavedWork && isFocused, () => {
    const question = batch.getState().isRunning
      ? STOP_QUESTION
      : DISCARD_QUESTION;
    return notices.getState().requestConfirmation(question);
  });

  useEffect(() => {
    if (isEmpty && isFocused) navigation.goBack();
  }, [isEmpty, isFocused, navigation]);

  useEffect(() => {
    return () => {
      // Android also unmounts every screen when it recreates the activity, and Home then offers the draft.
      // A run is stopped even so, because no screen would show it.
      const { routes } = navigation.getState();
      const isRouteRemoved = !routes.some(({ name }) => name === "Batch");
      const { isRunning, closeBatch } = batch.getState();
      if (isRouteRemoved || isRunning) closeBatch();
    };
  }, [batch, navigation]);
}

import { CommonActions, useNavigation } from "@react-navigation/native";
import { useStores } from "../../context/AppContext";
import useOpenEditor from "../../hooks/useOpenEditor";
import { hasUnsavedBatchWork } from "../../stores/batchStore";

// An open Editor stays under the batch, so its edits are there again when the batch closes.
function resetToBatch(state) {
  const keptRoutes = state.routes.filter(
    ({ name }) => name === "Home" || name === "Editor",
  );
  const batchRoute = state.routes.find(({ name }) => name === "Batch") ?? {
    name: "Batch",
  };
  return CommonActions.reset({
    ...state,
    index: keptRoutes.length,
    routes: [...keptRoutes, batchRoute],
  });
}

export default function useShareActions() {
  const navigation = useNavigation();
  const { batch, inbox, notices } = useStores();
  const { isOpening, openPhoto } = useOpenEditor();

  async function confirmDiscardBatch() {
    if (!hasUnsavedBatchWork(batch.getState())) return true;
    return notices.getState().requestConfirmation({
      title: "Discard the open batch?",
      message: "Its crops and settings haven't been saved.",
      confirmLabel: "Discard",
      cancelLabel: "Keep batch",
    });
  }

  async function openEditor() {
    if (!(await confirmDiscardBatch())) return;
    await batch.getState().closeBatch();
    await openPhoto(inbox.getState().photos[0]);
  }

  async function openBatch() {
    if (!(await confirmDiscardBatch())) return;
    const { photos, failures } = inbox.getState();
    batch.getState().openPhotos(photos, failures);
    navigation.dispatch(resetToBatch);
  }

  return { isOpening, openEditor, openBatch };
}

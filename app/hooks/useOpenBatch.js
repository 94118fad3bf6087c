import { useNavigation } from "@react-navigation/native";
import { useServices, useStores } from "../context/AppContext";
import { findIncomingCountError } from "../utils/incomingCount";
import { MAX_BATCH_SIZE } from "../utils/tierLimits";

export default function useOpenBatch() {
  const navigation = useNavigation();
  const services = useServices();
  const { batch, notices } = useStores();

  async function openFiles(files) {
    // Android's older document picker ignores the selection limit.
    const countError = findIncomingCountError(files.length);
    if (countError) {
      notices.getState().showError(countError);
      await Promise.allSettled(
        files.map(({ uri }) => services.files.discardFile(uri)),
      );
      return;
    }
    batch.getState().openFiles(files);
    navigation.navigate("Batch");
  }

  async function pickAndOpenFiles() {
    try {
      const files = await services.picker.pickPhotos({ limit: MAX_BATCH_SIZE });
      if (files.length > 0) await openFiles(files);
    } catch (error) {
      notices.getState().showError(error);
    }
  }

  function openDraft(draft) {
    batch.getState().openDraft(draft);
    navigation.navigate("Batch");
  }

  return { openFiles, pickAndOpenFiles, openDraft };
}

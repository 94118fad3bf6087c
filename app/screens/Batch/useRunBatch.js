import { useServices, useStores } from "../../context/AppContext";

/** Returns a function that saves the given items and then offers the shortcut to the photo library. */
export default function useRunBatch() {
  const { photoLibrary } = useServices();
  const { batch, notices } = useStores();

  return async function runBatch(items) {
    const { showError, showToast } = notices.getState();
    const [savedItem] = await batch.getState().runBatch(items);
    if (!savedItem) return;
    const openLibrary = () =>
      photoLibrary.openLibrary(savedItem.assetId).catch(showError);
    showToast({
      message: "Added to your library",
      actions: [{ label: "Open Photos", onPress: openLibrary }],
    });
  };
}

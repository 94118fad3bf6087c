import { useNavigation } from "@react-navigation/native";
import { useServices, useStores } from "../../../context/AppContext";
import { ErrorCode } from "../../../utils/errors";
import { describeSavedFiles } from "../../../utils/exportSummary";

/** Returns a function that saves the open edit and reports the outcome. */
export default function useSave({ onSaved }) {
  const navigation = useNavigation();
  const { photoLibrary, share } = useServices();
  const { editor, notices } = useStores();

  function reportSuccess(savedFiles) {
    const { showToast, showError } = notices.getState();
    const [{ assetId, path }] = savedFiles;
    const openAction = {
      label: "Open Photos",
      onPress: () => photoLibrary.openLibrary(assetId).catch(showError),
    };
    // The system's share sheet takes one file, so several are shared from the library.
    const shareAction = {
      label: "Share",
      onPress: () => share.shareFile(path).catch(showError),
    };
    onSaved();
    showToast({
      message: describeSavedFiles(savedFiles),
      actions:
        savedFiles.length === 1 ? [openAction, shareAction] : [openAction],
    });
  }

  function reportFailure(error) {
    if (error.code === ErrorCode.ProRequired) navigation.navigate("Unlock");
    else
      notices
        .getState()
        .showError(
          error,
          error.savedCount
            ? `Stopped after saving ${error.savedCount}`
            : "Couldn't save",
        );
  }

  return function savePhoto() {
    notices.getState().dismissToast();
    editor
      .getState()
      .saveSession()
      .then(
        (savedFiles) => savedFiles && reportSuccess(savedFiles),
        reportFailure,
      );
  };
}

import { CommonActions, useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useImaging, useServices, useStores } from "../context/AppContext";
import useDiscardConfirmation from "./useDiscardConfirmation";

function resetToEditor(state) {
  const editorRoute = state.routes.find((route) => route.name === "Editor") ?? {
    name: "Editor",
  };
  return CommonActions.reset({
    ...state,
    index: 1,
    routes: [state.routes[0], editorRoute],
  });
}

/** Every way into the Editor. Each function shows its own errors and resolves to whether the Editor opened. */
export default function useOpenEditor() {
  const navigation = useNavigation();
  const { picker } = useServices();
  const imaging = useImaging();
  const stores = useStores();
  const confirmDiscard = useDiscardConfirmation();
  const [isOpening, setIsOpening] = useState(false);

  async function showEditor(loadEdit) {
    if (!(await confirmDiscard())) return false;
    await loadEdit(stores.editor.getState());
    navigation.dispatch(resetToEditor);
    return true;
  }

  function showPhoto(photo) {
    return showEditor((editor) => editor.openPhoto(photo));
  }

  async function showFile(incomingFile) {
    const photo = await imaging.importPhoto(incomingFile);
    return showPhoto(photo).finally(() =>
      stores.deleteUnreferencedFiles([photo.path]),
    );
  }

  function reportFailure(error) {
    stores.notices.getState().showError(error);
    return false;
  }

  function trackOpening(opening) {
    setIsOpening(true);
    return opening.catch(reportFailure).finally(() => setIsOpening(false));
  }

  function openFile(incomingFile) {
    return trackOpening(showFile(incomingFile));
  }

  return {
    isOpening,
    openFile,
    openPhoto: (photo) => trackOpening(showPhoto(photo)),
    openStoredSession: (session, options) =>
      trackOpening(
        showEditor((editor) => editor.openStoredSession(session, options)),
      ),
    pickAndOpenPhoto: () =>
      picker
        .pickPhotos({ limit: 1 })
        .then((files) => files.length > 0 && openFile(files[0]), reportFailure),
  };
}

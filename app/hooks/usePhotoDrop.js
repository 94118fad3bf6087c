import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState } from "react";
import { useServices, useStores } from "../context/AppContext";
import { findIncomingCountError } from "../utils/incomingCount";
import useOpenEditor from "./useOpenEditor";

/** Opens one dropped photo in the Editor and several in Batch, while the screen is focused. */
export default function usePhotoDrop() {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { drop } = useServices();
  const { batch, editor, inbox } = useStores();
  const { isOpening, openFile } = useOpenEditor();
  const [isHovering, setIsHovering] = useState(false);

  const handleDrop = useEffectEvent((files) => {
    const isSaving = editor.getState().saveProgress !== null;
    if (isSaving || findIncomingCountError(files.length)) {
      // The inbox holds photos until a save ends, and explains a count that cannot be opened.
      inbox.getState().receiveFiles(files);
    } else if (files.length === 1) {
      openFile(files[0]);
    } else {
      batch.getState().openFiles(files);
      navigation.navigate("Batch");
    }
  });

  useEffect(() => {
    if (!isFocused) return undefined;
    const unsubscribe = drop.subscribe({
      onHoverChange: setIsHovering,
      onDrop: (files) => handleDrop(files),
    });
    return () => {
      unsubscribe();
      setIsHovering(false);
    };
  }, [isFocused, drop]);

  return { isHovering, isOpening };
}

import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState } from "react";
import { useServices, useStores } from "../context/AppContext";
import useOpenBatch from "./useOpenBatch";
import useOpenEditor from "./useOpenEditor";

/** Opens one dropped photo in the Editor and several in Batch, while the screen is focused. */
export default function usePhotoDrop() {
  const isFocused = useIsFocused();
  const { drop } = useServices();
  const { editor, inbox } = useStores();
  const { isOpening, openFile } = useOpenEditor();
  const { openFiles } = useOpenBatch();
  const [isHovering, setIsHovering] = useState(false);

  const handleDrop = useEffectEvent((files) => {
    const isSaving = editor.getState().saveProgress !== null;
    if (isSaving) {
      // The inbox holds the photos until the save ends.
      inbox.getState().receiveFiles(files);
    } else if (files.length === 1) {
      openFile(files[0]);
    } else {
      openFiles(files);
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

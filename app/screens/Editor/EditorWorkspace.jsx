import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { Keyboard, useWindowDimensions, View } from "react-native";
import DropTarget from "../../components/DropTarget";
import Screen from "../../components/Screen";
import { useStores } from "../../context/AppContext";
import useEdit from "../../hooks/useEdit";
import useIsTablet from "../../hooks/useIsTablet";
import useKeyboardShortcuts from "../../hooks/useKeyboardShortcuts";
import EditorHeader from "./EditorHeader";
import styles from "./EditorWorkspace.styles";
import ExportSheet from "./export/ExportSheet";
import SaveProgress from "./export/SaveProgress";
import useSave from "./export/useSave";
import PhoneLayout from "./PhoneLayout";
import TabletLayout from "./TabletLayout";

export default function EditorWorkspace(editProps) {
  const navigation = useNavigation();
  const { editor, notices } = useStores();
  const edit = useEdit(editProps);
  const { width, height } = useWindowDimensions();
  const isTablet = useIsTablet();
  const [isExportOpen, setIsExportOpen] = useState(false);
  const [adjustedOutput, setAdjustedOutput] = useState(null);

  function openExport() {
    Keyboard.dismiss();
    setIsExportOpen(true);
  }

  function closeExport() {
    setIsExportOpen(false);
    setAdjustedOutput(null);
  }

  function openPreview() {
    // A toast would cover Preview's chips.
    notices.getState().dismissToast();
    navigation.navigate("Preview");
  }

  const savePhoto = useSave({ onSaved: closeExport });

  useKeyboardShortcuts({
    // An adjustment joins the session only on Done, so a save before that would omit it.
    isEnabled: adjustedOutput === null,
    onSave: savePhoto,
    onPreview: openPreview,
    onUndo: () => editor.getState().undo(),
    onRedo: () => editor.getState().redo(),
  });

  return (
    <Screen>
      {/* On a flattened view, a change of aria-hidden would detach the canvas and reattach it. */}
      <View
        collapsable={false}
        aria-hidden={isExportOpen}
        style={styles.workspace}
      >
        <EditorHeader
          hasExportMode={isTablet}
          onExport={openExport}
          onPreview={openPreview}
        />
        <View style={styles.progressSlot}>
          {!isExportOpen && <SaveProgress />}
        </View>
        {isTablet ? (
          <TabletLayout edit={edit} />
        ) : (
          <PhoneLayout
            edit={edit}
            isLandscape={width > height}
            onExport={openExport}
          />
        )}
      </View>
      {isExportOpen && (
        <ExportSheet
          edit={edit}
          adjustedOutput={adjustedOutput}
          onAdjust={setAdjustedOutput}
          onSave={savePhoto}
          onDismiss={closeExport}
        />
      )}
      <DropTarget />
    </Screen>
  );
}

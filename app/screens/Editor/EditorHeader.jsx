import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import Button from "../../components/Button";
import IconButton from "../../components/IconButton";
import { useAppStore } from "../../context/AppContext";
import styles from "./EditorHeader.styles";
import { EXPORT_TOOL } from "./toolCatalog";

export default function EditorHeader({ hasExportMode, onExport, onPreview }) {
  const navigation = useNavigation();
  const { undoStack, redoStack, undo, redo } = useAppStore("editor");

  return (
    <View style={styles.header}>
      <IconButton
        icon="close-outline"
        label="Close"
        onPress={() => navigation.goBack()}
        style={styles.closeButton}
      />
      <IconButton
        icon="arrow-undo-outline"
        label="Undo"
        disabled={undoStack.length === 0}
        onPress={undo}
      />
      <IconButton
        icon="arrow-redo-outline"
        label="Redo"
        disabled={redoStack.length === 0}
        onPress={redo}
      />
      {hasExportMode && (
        <IconButton
          icon={EXPORT_TOOL.icon}
          label={EXPORT_TOOL.label}
          onPress={onExport}
        />
      )}
      <IconButton icon="eye-outline" label="Preview" onPress={onPreview} />
      <Button
        label="Save"
        onPress={onExport}
        contentStyle={styles.saveContent}
      />
    </View>
  );
}

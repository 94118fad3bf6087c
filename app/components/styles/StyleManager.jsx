import { useState } from "react";
import { View } from "react-native";
import { useAppStore } from "../../context/AppContext";
import { isWatermarkActive } from "../../utils/session";
import IconButton from "../IconButton";
import RowText from "../RowText";
import Sheet from "../Sheet";
import styles from "./StyleManager.styles";
import StyleNamePrompt from "./StyleNamePrompt";
import StyleSwatch from "./StyleSwatch";

/** Renames and deletes the user's own styles. */
export default function StyleManager({ onDismiss }) {
  const {
    styles: savedStyles,
    renameStyle,
    deleteStyle,
  } = useAppStore("styles");
  const requestConfirmation = useAppStore(
    "notices",
    (state) => state.requestConfirmation,
  );
  const [renamedStyle, setRenamedStyle] = useState(null);

  async function confirmDeleteStyle({ id, name }) {
    const isConfirmed = await requestConfirmation({
      title: `Delete “${name}”?`,
      message: "Edits that use this style stay as they are.",
      confirmLabel: "Delete",
    });
    const isDeleted = isConfirmed && (await deleteStyle(id));
    if (isDeleted && savedStyles.length === 1) onDismiss();
  }

  return (
    <>
      <Sheet title="Your styles" onDismiss={onDismiss}>
        <View style={styles.list}>
          {savedStyles.map((style) => (
            <View key={style.id} style={styles.row}>
              <View style={styles.swatch}>
                <StyleSwatch border={style.border} />
              </View>
              <RowText
                label={style.name}
                description={
                  isWatermarkActive(style.watermark) && style.watermark.text
                }
              />
              <IconButton
                icon="pencil-outline"
                label={`Rename ${style.name}`}
                onPress={() => setRenamedStyle(style)}
              />
              <IconButton
                icon="trash-outline"
                label={`Delete ${style.name}`}
                onPress={() => confirmDeleteStyle(style)}
              />
            </View>
          ))}
        </View>
      </Sheet>
      {renamedStyle && (
        <StyleNamePrompt
          title="Rename style"
          currentName={renamedStyle.name}
          confirmLabel="Rename"
          onConfirm={(name) => renameStyle(renamedStyle.id, name)}
          onDismiss={() => setRenamedStyle(null)}
        />
      )}
    </>
  );
}

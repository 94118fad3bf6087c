import { useState } from "react";
import { View } from "react-native";
import { useAppStore } from "../context/AppContext";
import useEdit from "../hooks/useEdit";
import Button from "./Button";
import CropCanvas from "./crop/CropCanvas";
import styles from "./CropSheet.styles";
import PaddingPanel from "./panels/PaddingPanel";
import Sheet from "./Sheet";

/** Adjusts the crop of one size or one batch photo. Nothing changes until Done. `footer` stands beside Done. */
export default function CropSheet({
  photo,
  picture,
  session,
  title,
  hasPadding = false,
  onDone,
  onDismiss,
  footer,
}) {
  const [adjustedSession, setAdjustedSession] = useState(session);
  const edit = useEdit({
    photo,
    picture,
    session: adjustedSession,
    onChange: (changed) => setAdjustedSession(changed),
  });
  const showSafeZones = useAppStore(
    "preferences",
    (state) => state.showSafeZones,
  );

  return (
    <Sheet title={title} onDismiss={onDismiss} isScrollable={false}>
      {/* Rotation belongs to all of a photo's sizes, so one size cannot change it. */}
      <CropCanvas
        edit={edit}
        allowsTwist={false}
        showsSafeZones={showSafeZones}
      />
      <View style={styles.controls}>
        {hasPadding && <PaddingPanel edit={edit} />}
        <View style={styles.buttons}>
          {footer}
          <Button
            label="Done"
            onPress={() => onDone(adjustedSession)}
            style={styles.doneButton}
          />
        </View>
      </View>
    </Sheet>
  );
}

import { useRef } from "react";
import Button from "../../../components/Button";
import CropSheet from "../../../components/CropSheet";
import Sheet from "../../../components/Sheet";
import { useAppStore } from "../../../context/AppContext";
import { getPresetName } from "../../../utils/presets";
import { updateSize } from "../../../utils/sizeSets";
import ExportOptions from "./ExportOptions";
import ExportSummary from "./ExportSummary";
import SaveProgress from "./SaveProgress";
import SizeSet from "./SizeSet";

/** `adjustedOutput` is the size whose crop sheet is open, or null; `onAdjust` sets it. */
export default function ExportSheet({
  edit,
  adjustedOutput,
  onAdjust,
  onSave,
  onDismiss,
}) {
  const { photo, picture, session, commitSession } = edit;
  const isSaving = useAppStore(
    "editor",
    (state) => state.saveProgress !== null,
  );
  const scrollViewRef = useRef(null);

  function finishAdjusting(output) {
    commitSession(updateSize(session, output));
    onAdjust(null);
  }

  const footer = (
    <>
      <ExportSummary photo={photo} session={session} />
      <SaveProgress />
      <Button label="Save to Photos" loading={isSaving} onPress={onSave} />
    </>
  );

  return (
    <>
      <Sheet
        title="Export"
        onDismiss={onDismiss}
        footer={footer}
        scrollViewRef={scrollViewRef}
      >
        <ExportOptions session={session} onChange={commitSession} />
        <SizeSet
          edit={edit}
          onAdjust={onAdjust}
          onListOpen={(y) => scrollViewRef.current.scrollTo({ y })}
        />
      </Sheet>
      {adjustedOutput && (
        <CropSheet
          hasPadding
          title={getPresetName(adjustedOutput.presetId)}
          photo={photo}
          picture={picture}
          session={adjustedOutput}
          onDone={finishAdjusting}
          onDismiss={() => onAdjust(null)}
        />
      )}
    </>
  );
}

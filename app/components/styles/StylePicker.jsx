import { useState } from "react";
import { useAppStore } from "../../context/AppContext";
import {
  applyStyle,
  BUILT_IN_STYLES,
  isStyleApplied,
} from "../../utils/savedStyles";
import Chip from "../Chip";
import ChipRow from "../ChipRow";
import Section from "../Section";
import StyleManager from "./StyleManager";
import StyleNamePrompt from "./StyleNamePrompt";
import StyleSwatch from "./StyleSwatch";

/** Applies a style in one tap, and saves the current border, watermark, color and padding as a new one. */
export default function StylePicker({ edit }) {
  const { picture, session, commitSession } = edit;
  const { styles: savedStyles, saveStyle } = useAppStore("styles");
  const [openDialog, setOpenDialog] = useState(null);
  const closeDialog = () => setOpenDialog(null);

  return (
    <Section title="Styles">
      <ChipRow role="group" label="Styles">
        <Chip
          role="button"
          icon="add-outline"
          label="New style"
          onPress={() => setOpenDialog("name")}
        />
        {[...savedStyles, ...BUILT_IN_STYLES].map((style) => (
          <Chip
            key={style.id}
            label={style.name}
            isSelected={isStyleApplied(session, style)}
            onPress={() =>
              commitSession(applyStyle(session, style, picture.saliencyMap))
            }
          >
            <StyleSwatch border={style.border} />
          </Chip>
        ))}
        {savedStyles.length > 0 && (
          <Chip
            role="button"
            icon="pencil-outline"
            label="Manage styles"
            onPress={() => setOpenDialog("manager")}
          />
        )}
      </ChipRow>
      {openDialog === "name" && (
        <StyleNamePrompt
          title="New style"
          message="Keeps this border, watermark, colour and padding, to apply in one tap."
          confirmLabel="Save style"
          onConfirm={(name) => saveStyle(name, session)}
          onDismiss={closeDialog}
        />
      )}
      {openDialog === "manager" && <StyleManager onDismiss={closeDialog} />}
    </Section>
  );
}

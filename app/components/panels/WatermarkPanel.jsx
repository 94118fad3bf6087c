import { useRef } from "react";
import { View } from "react-native";
import useLogoPicker from "../../hooks/useLogoPicker";
import { DIALS } from "../../utils/dialCatalog";
import { isWatermarkActive } from "../../utils/session";
import { WATERMARK_FONTS } from "../../utils/watermarkFonts";
import Chip from "../Chip";
import ChipRow from "../ChipRow";
import Dial from "../Dial";
import FeatureSwitch from "./FeatureSwitch";
import styles from "./Panel.styles";
import SettingsColorField from "./SettingsColorField";
import WatermarkPosition from "./WatermarkPosition";
import WatermarkTextField from "./WatermarkTextField";

export default function WatermarkPanel({ edit }) {
  const { watermark } = edit.session;
  const textFieldRef = useRef(null);

  function changeWatermark(changes) {
    edit.commitSettings("watermark", changes);
  }

  function toggleWatermark(enabled) {
    const isEmpty = !isWatermarkActive({ ...watermark, enabled: true });
    if (isEmpty) textFieldRef.current.focus();
    else changeWatermark({ enabled });
  }

  const pickLogo = useLogoPicker((logoPath) =>
    changeWatermark({ logoPath, enabled: true }),
  );

  return (
    <View style={styles.panel}>
      <FeatureSwitch
        edit={edit}
        label="Show watermark"
        value={isWatermarkActive(watermark)}
        onValueChange={toggleWatermark}
      />
      <WatermarkTextField
        ref={textFieldRef}
        edit={edit}
        field="text"
        label="Watermark text"
        placeholder="© Your name"
      />
      <Dial dial={DIALS.opacity} edit={edit} />
      <Dial dial={DIALS.size} edit={edit} />
      <WatermarkPosition edit={edit} />
      <SettingsColorField label="Text colour" group="watermark" edit={edit} />
      <ChipRow label="Typeface">
        {WATERMARK_FONTS.map((font) => (
          <Chip
            key={font.id}
            label={font.name}
            labelStyle={{ fontFamily: font.family, fontSize: 14 * font.scale }}
            isSelected={font.id === watermark.fontId}
            onPress={() => changeWatermark({ fontId: font.id })}
          />
        ))}
      </ChipRow>
      <WatermarkTextField
        edit={edit}
        field="secondLine"
        label="Second line"
        placeholder="Website or handle"
      />
      <ChipRow role="group" label="Logo">
        <Chip
          role="button"
          icon="image-outline"
          label={watermark.logoPath ? "Change logo" : "Add logo"}
          onPress={pickLogo}
        />
        {watermark.logoPath && (
          <Chip
            role="button"
            icon="trash-outline"
            label="Remove logo"
            onPress={() => changeWatermark({ logoPath: null })}
          />
        )}
      </ChipRow>
    </View>
  );
}

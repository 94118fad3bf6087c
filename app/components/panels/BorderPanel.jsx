import { View } from "react-native";
import { DIALS } from "../../utils/dialCatalog";
import { isBorderActive } from "../../utils/session";
import Dial from "../Dial";
import StylePicker from "../styles/StylePicker";
import SwitchRow from "../SwitchRow";
import BorderShapeChooser from "./BorderShapeChooser";
import FeatureSwitch from "./FeatureSwitch";
import styles from "./Panel.styles";
import SettingsColorField from "./SettingsColorField";

const INITIAL_THICKNESS_PCT = 4;

export default function BorderPanel({ edit }) {
  const { border, hasCameraData } = edit.session;

  function changeBorder(changes) {
    edit.commitSettings("border", changes);
  }

  function toggleBorder(enabled) {
    const isInvisible = enabled && !isBorderActive({ ...border, enabled });
    changeBorder({
      enabled,
      thicknessPct: isInvisible ? INITIAL_THICKNESS_PCT : border.thicknessPct,
    });
  }

  return (
    <View style={styles.panel}>
      <FeatureSwitch
        edit={edit}
        label="Show border"
        value={isBorderActive(border)}
        onValueChange={toggleBorder}
      />
      <Dial dial={DIALS.thickness} edit={edit} />
      <Dial dial={DIALS.cornerRadius} edit={edit} />
      <SettingsColorField label="Stroke colour" group="border" edit={edit} />
      <BorderShapeChooser border={border} onChange={changeBorder} />
      <SwitchRow
        label="Camera caption"
        description={
          hasCameraData
            ? "Camera, lens and exposure under the photo"
            : "Only for photos that hold camera details"
        }
        value={border.enabled && border.showCaption}
        onValueChange={(showCaption) =>
          changeBorder({ showCaption, enabled: true })
        }
      />
      <StylePicker edit={edit} />
    </View>
  );
}

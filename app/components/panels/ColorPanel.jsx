import { View } from "react-native";
import { DIALS } from "../../utils/dialCatalog";
import { isColorActive, NEUTRAL_COLOR } from "../../utils/session";
import AppText from "../AppText";
import Chip from "../Chip";
import Dial from "../Dial";
import styles from "./ColorPanel.styles";
import panelStyles from "./Panel.styles";

export default function ColorPanel({ edit }) {
  return (
    <View style={panelStyles.panel}>
      <Dial dial={DIALS.brightness} edit={edit} />
      <Dial dial={DIALS.contrast} edit={edit} />
      <Dial dial={DIALS.saturation} edit={edit} />
      <View style={styles.footer}>
        <AppText variant="caption" tone="textMuted" style={styles.hint}>
          Double-tap a dial to reset it.
        </AppText>
        <Chip
          role="button"
          label="Reset all"
          disabled={!isColorActive(edit.session.color)}
          onPress={() => edit.commitSettings("color", NEUTRAL_COLOR)}
        />
      </View>
    </View>
  );
}

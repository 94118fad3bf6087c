import { View } from "react-native";
import Icon from "../../components/Icon";
import RowText from "../../components/RowText";
import { PRESETS } from "../../utils/presets";
import styles from "./ProFeatureList.styles";

const PRO_PRESET_COUNT = PRESETS.filter((preset) => preset.pro).length;

const PRO_FEATURES = [
  {
    icon: "expand-outline",
    label: "Full size above 12 MP",
    description: "Keep every pixel, up to 120 MP.",
  },
  {
    icon: "tablet-landscape-outline",
    label: "Banners, headers and covers",
    description: `${PRO_PRESET_COUNT} more presets for your profiles.`,
  },
  {
    icon: "eye-off-outline",
    label: "Strip all metadata",
    description: "No camera or date, at any size.",
  },
];

export default function ProFeatureList() {
  return (
    <View role="list" style={styles.list}>
      {PRO_FEATURES.map(({ icon, label, description }) => (
        <View key={label} role="listitem" style={styles.row}>
          <View style={styles.iconTile}>
            <Icon name={icon} />
          </View>
          <RowText label={label} description={description} />
        </View>
      ))}
    </View>
  );
}

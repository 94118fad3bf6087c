import { View } from "react-native";
import Choice from "./Choice";
import RowText from "./RowText";
import styles from "./SwitchRow.styles";

/** The whole row is the switch, which makes it one large target and one screen-reader stop. */
export default function SwitchRow({
  label,
  description,
  value,
  onValueChange,
  style,
  ...props
}) {
  return (
    <Choice
      role="switch"
      label={label}
      accessibilityHint={description}
      isSelected={value}
      onPress={() => onValueChange(!value)}
      style={[styles.row, style]}
      {...props}
    >
      <RowText label={label} description={description} />
      <View style={[styles.track, value && styles.activeTrack]}>
        <View style={[styles.thumb, value && styles.activeThumb]} />
      </View>
    </Choice>
  );
}

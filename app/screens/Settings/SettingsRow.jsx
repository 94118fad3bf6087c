import { ActivityIndicator, View } from "react-native";
import Icon from "../../components/Icon";
import RowText from "../../components/RowText";
import Touchable from "../../components/Touchable";
import { colors } from "../../theme";
import styles from "./SettingsRow.styles";

/** A button when it has `onPress`; otherwise a line of information. */
export default function SettingsRow({
  label,
  description,
  tone,
  icon,
  isBusy = false,
  onPress,
}) {
  const content = (
    <>
      <RowText label={label} description={description} tone={tone} />
      {isBusy && <ActivityIndicator aria-hidden color={colors.accent} />}
      {icon && <Icon name={icon} size={18} tone={tone ?? "textMuted"} />}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      label={description ? `${label}, ${description}` : label}
      aria-busy={isBusy}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

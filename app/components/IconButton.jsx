import Icon from "./Icon";
import styles from "./IconButton.styles";
import Touchable from "./Touchable";

export default function IconButton({ icon, label, tone, style, ...props }) {
  return (
    <Touchable label={label} style={[styles.button, style]} {...props}>
      <Icon name={icon} tone={tone} />
    </Touchable>
  );
}

import { Button as PaperButton } from "react-native-paper";
import { colors } from "../theme";
import styles from "./Button.styles";
import Icon from "./Icon";

const VARIANT_PROPS = {
  primary: { mode: "contained" },
  secondary: { mode: "contained-tonal" },
  text: { mode: "text", textColor: colors.text },
  link: { mode: "text" },
  danger: { mode: "contained-tonal", textColor: colors.danger },
};

/** Other props, such as `loading` and `disabled`, go to Paper's button. */
export default function Button({
  label,
  variant = "primary",
  icon,
  isCompact = false,
  style,
  ...props
}) {
  return (
    <PaperButton
      accessibilityLabel={label}
      icon={
        icon && (({ color }) => <Icon name={icon} size={19} color={color} />)
      }
      compact={isCompact}
      maxFontSizeMultiplier={1.5}
      style={[styles.button, style]}
      contentStyle={isCompact ? styles.compactContent : styles.content}
      labelStyle={styles.label}
      {...VARIANT_PROPS[variant]}
      {...props}
    >
      {label}
    </PaperButton>
  );
}

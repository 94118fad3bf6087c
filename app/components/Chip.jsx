import { View } from "react-native";
import AppText from "./AppText";
import styles from "./Chip.styles";
import Choice from "./Choice";
import Icon from "./Icon";

/** A pill. `role` is "radio" (default), "checkbox", "tab" or "button". `children` are drawn before the label. */
export default function Chip({
  label,
  icon,
  isSelected,
  labelStyle,
  children,
  ...props
}) {
  const tone = isSelected ? "accent" : "text";
  return (
    <Choice
      label={label}
      isSelected={isSelected}
      style={styles.target}
      {...props}
    >
      <View style={[styles.pill, isSelected && styles.selectedPill]}>
        {icon && <Icon name={icon} size={16} tone={tone} />}
        {children}
        <AppText
          variant="label"
          tone={tone}
          numberOfLines={1}
          style={labelStyle}
        >
          {label}
        </AppText>
      </View>
    </Choice>
  );
}

import Choice from "./Choice";
import Icon from "./Icon";
import styles from "./OptionRow.styles";
import RowText from "./RowText";

const ICONS_BY_ROLE = {
  radio: { selected: "radio-button-on", unselected: "radio-button-off" },
  checkbox: { selected: "checkbox", unselected: "square-outline" },
};

export default function OptionRow({
  role = "radio",
  label,
  description,
  isSelected,
  isLocked,
  style,
  ...props
}) {
  const stateIcon = ICONS_BY_ROLE[role][isSelected ? "selected" : "unselected"];
  return (
    <Choice
      role={role}
      label={description ? `${label}, ${description}` : label}
      isSelected={isSelected}
      isLocked={isLocked}
      style={[styles.row, isSelected && styles.selectedRow, style]}
      {...props}
    >
      <RowText
        label={label}
        description={description}
        tone={isSelected ? "accent" : "text"}
      />
      <Icon
        name={isLocked ? "lock-closed-outline" : stateIcon}
        size={20}
        tone={isSelected ? "accent" : "textMuted"}
      />
    </Choice>
  );
}
